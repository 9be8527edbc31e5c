import type { ReactElement } from 'react';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Column';
import { Segments } from '@/components/Segments';
import { PHASE_PROMPTS } from '@/content/prompts';
import { REFLECTIONS } from '@/content/reflections';
import { useDraftMoment } from '@/hooks/useDraft';

import { IntentionIdea } from './IntentionIdea';
import { PastIdeas } from './PastIdeas';
import { PromptGroups } from './PromptGroups';
import { SkyIdeas } from './SkyIdeas';

const SEGMENTS = ['Prompts', 'Reflections', 'Sky', 'Past'] as const;

export const Library = memo(function Library(): ReactElement {
  const moment = useDraftMoment();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Prompts');
  return (
    <>
      <View className="px-4 pb-2">
        <Segments names={SEGMENTS} chosen={segment} onChoose={setSegment} />
      </View>
      <Column key={segment + moment.phaseName} className="gap-2 px-4 pb-4">
        {(segment === 'Prompts' || segment === 'Past') && (
          <IntentionIdea
            moment={moment}
            offersNewMoon={segment === 'Prompts'}
          />
        )}
        {segment === 'Prompts' && (
          <PromptGroups
            hasThemes
            prompts={PHASE_PROMPTS}
            ownPhase={moment.phaseName}
          />
        )}
        {segment === 'Reflections' && (
          <PromptGroups prompts={REFLECTIONS} ownPhase={moment.phaseName} />
        )}
        {segment === 'Sky' && <SkyIdeas moment={moment} />}
        {segment === 'Past' && <PastIdeas moment={moment} />}
      </Column>
    </>
  );
});
