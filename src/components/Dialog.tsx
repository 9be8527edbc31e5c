import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';

import { useDialog } from '@/hooks/useDialog';
import { usePanelMotion } from '@/hooks/usePanelMotion';
import { DIALOG_WIDTH } from '@/theme/sizes';

import { AppText } from './AppText';
import { Backdrop } from './Backdrop';
import type { ButtonProps } from './Button';
import { Button } from './Button';
import { Column } from './Column';
import { Heading } from './Heading';
import { Overlay } from './Overlay';
import { SafeFrame } from './SafeFrame';
import { Scrim } from './Scrim';

const BOX = { width: '100%', maxWidth: DIALOG_WIDTH, flexShrink: 1 } as const;

interface DialogProps {
  title: string;
  message?: string;
  actions: ButtonProps[];
  /** Back, Escape or a tap beside the dialog. */
  onClose: () => void;
  children?: ReactNode;
}

const DialogPanel = ({
  title,
  message,
  actions,
  onClose,
  children,
}: DialogProps): ReactElement => {
  const panel = useDialog(title, onClose);
  const { panelStyle, scrimStyle } = usePanelMotion(false, onClose);
  return (
    <Scrim style={scrimStyle}>
      <SafeFrame>
        <View className="flex-1 items-center justify-center p-4">
          <Backdrop onPress={onClose} />
          <Animated.View style={[BOX, panelStyle]}>
            <View
              {...panel}
              aria-modal
              className="shrink rounded-2xl border border-line bg-panel web:outline-none"
            >
              <Column className="gap-3 p-5">
                <Heading variant="title">{title}</Heading>
                {message ? <AppText tone="soft">{message}</AppText> : null}
                {children}
                <View className="mt-2 flex-row flex-wrap gap-2">
                  {actions.map((action) => (
                    <Button key={action.label} className="grow" {...action} />
                  ))}
                </View>
              </Column>
            </View>
          </Animated.View>
        </View>
      </SafeFrame>
    </Scrim>
  );
};

/** A question over the current screen, open for as long as it is mounted. */
export const Dialog = (props: DialogProps): ReactElement => (
  <Overlay>
    <DialogPanel {...props} />
  </Overlay>
);
