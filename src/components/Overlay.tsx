import type { Dispatch, ReactElement, ReactNode, SetStateAction } from 'react';
import {
  createContext,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';

import { useBack } from '@/hooks/useBack';

import { Covered } from './Covered';

type Layers = Record<string, ReactNode>;

interface Host {
  isActive: boolean;
  setLayers: Dispatch<SetStateAction<Layers>>;
}

const HostContext = createContext<Host>({
  isActive: false,
  setLayers: () => undefined,
});

interface OverlayHostProps {
  /** False while another screen is on top. */
  isActive: boolean;
  children: ReactNode;
}

/**
 * Draws a screen's sheets and dialogs over it. They are plain views, because a
 * native Modal is a window of its own and would lie above the Lock.
 */
export const OverlayHost = ({
  isActive,
  children,
}: OverlayHostProps): ReactElement => {
  const [layers, setLayers] = useState<Layers>({});
  const host = useMemo(() => ({ isActive, setLayers }), [isActive]);
  const ids = Object.keys(layers);
  return (
    <HostContext value={host}>
      <Covered when={!isActive || ids.length > 0}>{children}</Covered>
      {ids.map((id) => (
        <View key={id} className="absolute inset-0">
          <Covered when={!isActive || id !== ids.at(-1)}>{layers[id]}</Covered>
        </View>
      ))}
    </HostContext>
  );
};

interface OverlayProps {
  onBack: () => void;
  children: ReactNode;
}

/** Shows its children in the nearest host for as long as it is mounted. */
export const Overlay = ({ onBack, children }: OverlayProps): null => {
  const id = useId();
  const { isActive, setLayers } = use(HostContext);
  useBack(isActive, onBack);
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
