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

const SHELVES = ['Prompts', 'Reflections', 'Sky'] as const;

export const Library = memo(function Library(): ReactElement {
  const moment = useDraftMoment();
  const [shelf, setShelf] = useState<(typeof SHELVES)[number]>('Prompts');
  return (
    <>
      <View className="px-4 pb-2">
        <Segments names={SHELVES} chosen={shelf} onChoose={setShelf} />
      </View>
      <Column key={shelf + moment.phaseName} className="gap-2 px-4 pb-4">
        {shelf === 'Prompts' && <NewMoonIdeas moment={moment} />}
        {shelf === 'Sky' ? (
          <SkyIdeas moment={moment} />
        ) : (
          <PhaseGroups
            prompts={shelf === 'Prompts' ? PHASE_PROMPTS : REFLECTIONS}
            ownPhase={moment.phaseName}
          />
        )}
      </Column>
    </>
  );
});
