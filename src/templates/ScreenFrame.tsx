import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Covered } from '@/components/Covered';
import { OverlayHost } from '@/components/Overlay';
import { NoRoomDialog } from '@/templates/journal/NoRoomDialog';

import { TapGuard } from './TapGuard';
import { ToastOutlet } from './ToastOutlet';

const ABOVE_TABS_AND_WRITE = 148;

interface ScreenFrameProps {
  route: string;
  children: ReactNode;
}

/** What every screen has: room for its sheets, dialogs and toasts. */
export const ScreenFrame = ({
  route,
  children,
}: ScreenFrameProps): ReactElement => {
  const isFocused = useIsFocused();
  const { bottom } = useSafeAreaInsets();
  return (
    <Covered when={!isFocused}>
      <OverlayHost>
        {children}
        {isFocused && <NoRoomDialog />}
      </OverlayHost>
      {/* The Editor has an outlet of its own, which rides above the keyboard. */}
      {route !== 'editor' && (
        <ToastOutlet
          bottom={bottom + (route === '(tabs)' ? ABOVE_TABS_AND_WRITE : 80)}
        />
      )}
      {isFocused && <TapGuard />}
    </Covered>
  );
};
