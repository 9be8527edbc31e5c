import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { PanGesture } from 'react-native-gesture-handler';
import { GestureDetector } from 'react-native-gesture-handler';

import { Heading } from './Heading';
import { IconButton } from './IconButton';

interface SheetHeaderProps {
  title?: string;
  closeLabel: string;
  onClose: () => void;
  swipe: PanGesture;
  hasHandle: boolean;
  /** Controls in place of a title. */
  children?: ReactNode;
}

export const SheetHeader = ({
  title,
  closeLabel,
  onClose,
  swipe,
  hasHandle,
  children,
}: SheetHeaderProps): ReactElement => (
  <GestureDetector gesture={swipe}>
    <View collapsable={false}>
      {hasHandle && (
        <View className="absolute top-2 h-1 w-9 self-center rounded-full bg-handle" />
      )}
      <View
        className={`flex-row items-center justify-end pl-4 pr-2 ${title || children ? 'pb-1 pt-3' : ''}`}
      >
        {title ? (
          <Heading variant="title" className="flex-1">
            {title}
          </Heading>
        ) : (
          children
        )}
        <IconButton icon="close" label={closeLabel} onPress={onClose} />
      </View>
    </View>
  </GestureDetector>
);
