import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import { createContext, use, useId, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

import { useExitDuration } from '@/hooks/usePanelMotion';

import { Covered } from './Covered';
import { Exiting } from './Exiting';

type Layers = Record<string, { content: ReactNode; isExiting: boolean }>;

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
  const top = Object.keys(layers).findLast((id) => !layers[id].isExiting);

  return (
    <SetLayers value={setLayers}>
      <Covered when={top !== undefined}>{children}</Covered>
      {Object.entries(layers).map(([id, { content, isExiting }]) => (
        <View
          key={id}
          className={`absolute inset-0 ${isExiting ? 'pointer-events-none' : ''}`}
        >
          <Exiting when={isExiting}>
            <Covered when={id !== top}>{content}</Covered>
          </Exiting>
        </View>
      ))}
    </SetLayers>
  );
};

/** Shows its children in the nearest host for as long as it is mounted. */
export const Overlay = ({ children }: OverlayProps): null => {
  const id = useId();
  const exitDuration = useExitDuration();
  const setLayers = use(SetLayers);
  useLayoutEffect(
    () =>
      setLayers((layers) => ({
        ...layers,
        [id]: { content: children, isExiting: false },
      })),
    [id, children, setLayers],
  );
  useLayoutEffect(
    () => () => {
      setLayers((layers) => ({
        ...layers,
        [id]: { ...layers[id], isExiting: true },
      }));
      setTimeout(
        () =>
          setLayers((layers) => {
            const { [id]: layer, ...rest } = layers;
            return layer?.isExiting ? rest : layers;
          }),
        exitDuration,
      );
    },
    [id, exitDuration, setLayers],
  );
  return null;
};
