import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Touch } from '@/components/Touch';

export interface IdeaCardProps {
  text: string;
  steps?: readonly string[];
  /** What an event asks. */
  question?: string;
  /** Small print. Empty ones are left out. */
  notes?: (string | null | undefined)[];
  glyph?: ReactNode;
  copyLabel: string;
  onChoose: () => void;
  onCopy: () => void;
}

export const IdeaCard = ({
  text,
  steps,
  question,
  notes = [],
  glyph,
  copyLabel,
  onChoose,
  onCopy,
}: IdeaCardProps): ReactElement => (
  <View className="flex-row rounded-lg bg-page">
    <Touch
      onPress={onChoose}
      className="flex-1 flex-row items-center gap-3 rounded-lg py-3 pl-3.5"
    >
      {glyph}
      <View className="flex-1 gap-1">
        <AppText variant={steps ? 'label' : 'body'}>{text}</AppText>
        {question && (
          <AppText variant="small" tone="soft">
            {question}
          </AppText>
        )}
        {steps?.map((step, index) => (
          <AppText key={step} variant="small" tone="soft">
            {`${index + 1}. ${step}`}
          </AppText>
        ))}
        {notes.filter(Boolean).map((note) => (
          <AppText key={note} variant="caption" tone="muted">
            {note}
          </AppText>
        ))}
      </View>
    </Touch>
    <IconButton
      icon="content-copy"
      size={20}
      label={copyLabel}
      onPress={onCopy}
    />
  </View>
);
