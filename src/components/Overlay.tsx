import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { Covered } from './Covered';

type Layers = Record<string, ReactNode>;

const SetLayers = createContext<Dispatch<SetStateAction<Layers>>>(
  () => undefined,
);

interface OverlayProps {
  children: ReactNode;
}

/**
 * Draws a screen's sheets and dialogs over it. They are plain views, because a
 * native Modal is a window of its own and would lie above the Lock.
 */
export const OverlayHost = ({ children }: OverlayProps): ReactElement => {
  const [layers, setLayers] = useState<Layers>({});
  const ids = Object.keys(layers);
  return (
    <SetLayers value={setLayers}>
      <Covered when={ids.length > 0}>{children}</Covered>
      {ids.map((id) => (
        <View key={id} className="absolute inset-0">
          <Covered when={id !== ids.at(-1)}>{layers[id]}</Covered>
        </View>
      ))}
    </SetLayers>
  );
};

/** Shows its children in the nearest host for as long as it is mounted. */
export const Overlay = ({ children }: OverlayProps): null => {
  const id = useId();
  const setLayers = use(SetLayers);
  useLayoutEffect(
    () => setLayers((layers) => ({ ...layers, [id]: children })),
    [id, children, setLayers],
  );
  useLayoutEffect(
    () => () => setLayers(({ [id]: _closed, ...rest }) => rest),
    [id, setLayers],
  );
  return null;
};
