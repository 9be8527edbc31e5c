import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialog } from '@/hooks/useDialog';
import { useIsWide } from '@/hooks/useLayout';
import { usePanelMotion } from '@/hooks/usePanelMotion';

import { Backdrop } from './Backdrop';
import { SafeFrame } from './SafeFrame';
import { Scrim } from './Scrim';
import { SheetHeader } from './SheetHeader';

export interface SheetProps {
  title: string;
  /** For content that starts with a heading of its own. */
  hideTitle?: boolean;
  /** Controls beside Close, where the title is hidden. */
  header?: ReactNode;
  closeLabel?: string;
  /** A fixed height, which a virtualised list needs. Otherwise the sheet fits its content. */
  tall?: boolean;
  onClose: () => void;
  /** A Column or a list. */
  children: ReactNode;
}

/** A sheet's backdrop and panel: from the bottom edge on a phone, centred on wide screens. */
export const SheetPanel = ({
  title,
  hideTitle,
  header,
  closeLabel = 'Close',
  tall,
  onClose,
  children,
}: SheetProps): ReactElement => {
  const isWide = useIsWide();
  const { bottom } = useSafeAreaInsets();
  const panel = useDialog(title, onClose);
  const { swipe, panelStyle, scrimStyle } = usePanelMotion(!isWide, onClose);
  return (
    <Scrim style={scrimStyle}>
      <SafeFrame toBottomEdge={!isWide}>
        <View
          className={`flex-1 items-center ${isWide ? 'justify-center p-4' : 'justify-end pt-12'}`}
        >
          <Backdrop onPress={onClose} />
          <Animated.View
            style={[
              {
                width: isWide ? 580 : '100%',
                flexShrink: 1,
                flexBasis: tall ? 720 : 'auto',
              },
              panelStyle,
            ]}
          >
            <View
              {...panel}
              aria-modal
              className={`shrink grow bg-panel web:outline-none ${isWide ? 'rounded-2xl' : 'rounded-t-2xl'}`}
              style={{ paddingBottom: isWide ? 0 : bottom }}
            >
              <SheetHeader
                title={hideTitle ? undefined : title}
                closeLabel={closeLabel}
                onClose={onClose}
                swipe={swipe}
                hasHandle={!isWide}
              >
                {header}
              </SheetHeader>
              {children}
            </View>
          </Animated.View>
        </View>
      </SafeFrame>
    </Scrim>
  );
};
