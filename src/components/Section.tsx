import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Heading } from './Heading';

interface SectionProps {
  title: string;
  /** A line of small print below the panel. */
  note?: string;
  children: ReactNode;
}

export const Section = ({
  title,
  note,
  children,
}: SectionProps): ReactElement => (
  <View className="gap-2">
    <Heading variant="small" tone="muted">
      {title}
    </Heading>
    <View className="gap-1 rounded-lg bg-panel px-4 py-2">{children}</View>
    {note ? (
      <AppText variant="caption" tone="muted">
        {note}
      </AppText>
    ) : null}
  </View>
);
