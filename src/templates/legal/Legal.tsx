import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { goBack } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { ScrollScreen } from '@/components/ScrollScreen';
import { Section } from '@/components/Section';
import type { LegalText } from '@/content/legal';
import { PRIVACY, TERMS } from '@/content/legal';
import { usePreferencesStore } from '@/stores/preferences.store';

const Legal = ({ title, summary, sections }: LegalText): ReactElement => {
  const isOnboarded = usePreferencesStore(({ profile }) => profile.onboarded);
  // Until then, Back would have no screen to lead to.
  if (!isOnboarded) return <Redirect href="/onboarding" />;
  return (
    <ScrollScreen title={title} onBack={goBack}>
      <AppText variant="entry">{summary}</AppText>
      {sections.map(({ heading, paragraphs }) => (
        <Section key={heading} title={heading}>
          <View className="gap-3 py-2">
            {paragraphs.map((paragraph) => (
              <AppText key={paragraph} tone="soft">
                {paragraph}
              </AppText>
            ))}
          </View>
        </Section>
      ))}
    </ScrollScreen>
  );
};

export const Privacy = (): ReactElement => <Legal {...PRIVACY} />;

export const Terms = (): ReactElement => <Legal {...TERMS} />;
