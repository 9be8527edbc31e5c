import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { useSignCard } from '@/hooks/useSignCard';
import { WriteAbout } from '@/templates/sky/WriteAbout';
import type { ZodiacSign } from '@/types/sky';

interface SignCardProps {
  moonSign: ZodiacSign;
  day: string;
}

export const SignCard = ({ moonSign, day }: SignCardProps): ReactElement => {
  const { heading, prompt, line } = useSignCard(moonSign, day);
  return (
    <View
      role="group"
      aria-label="Today’s prompt"
      className="rounded-lg bg-panel px-4 pt-3"
    >
      <View className="gap-1">
        <AppText variant="caption" tone="muted">
          {heading}
        </AppText>
        <AppText>{prompt.text}</AppText>
        {line ? (
          <AppText variant="caption" tone="muted">
            {line}
          </AppText>
        ) : null}
      </View>
      <WriteAbout id={prompt.id} />
    </View>
  );
};
