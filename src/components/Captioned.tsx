import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { TouchProps } from './Touch';
import { Touch } from './Touch';

interface CaptionedProps extends Omit<TouchProps, 'children'> {
  children: ReactNode;
}

/** A control with a fixed name, over text that says how things stand. Screen readers get both. */
export const Captioned = ({
  className,
  children,
  ...touch
}: CaptionedProps): ReactElement => (
  <View className={`min-h-11 flex-row items-center ${className}`}>
    {children}
    <Touch
      {...touch}
      className="absolute inset-0 rounded-lg active:bg-page/40"
    />
  </View>
);
