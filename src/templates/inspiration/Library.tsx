import type { ReactElement } from 'react';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Column } from '@/components/Column';
import { Segments } from '@/components/Segments';
import { PHASE_PROMPTS } from '@/content/prompts';
import { REFLECTIONS } from '@/content/reflections';
import { useDraftMoment } from '@/hooks/useDraft';

import { NewMoonIdeas } from './NewMoonIdeas';
import { PhaseGroups } from './PhaseGroups';
import { SkyIdeas } from './SkyIdeas';

const SEGMENTS = ['Prompts', 'Reflections', 'Sky'] as const;

export const Library = memo(function Library(): ReactElement {
  const moment = useDraftMoment();
  const [segment, setSegment] = useState<(typeof SEGMENTS)[number]>('Prompts');
  return (
    <>
      <View className="px-4 pb-2">
        <Segments names={SEGMENTS} chosen={segment} onChoose={setSegment} />
      </View>
      <Column key={segment + moment.phaseName} className="gap-2 px-4 pb-4">
        {segment === 'Prompts' && <NewMoonIdeas moment={moment} />}
        {segment === 'Sky' ? (
          <SkyIdeas moment={moment} />
        ) : (
          <PhaseGroups
            prompts={segment === 'Prompts' ? PHASE_PROMPTS : REFLECTIONS}
            ownPhase={moment.phaseName}
          />
        )}
      </Column>
    </>
  );
});
