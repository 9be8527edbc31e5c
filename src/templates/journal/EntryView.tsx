import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Column } from '@/components/Column';
import { Heading } from '@/components/Heading';
import { EntryText } from '@/components/journal/EntryText';
import { LunarDetailsPanel } from '@/components/journal/LunarDetailsPanel';
import { RecordedEmotions } from '@/components/journal/RecordedEmotions';
import { MoonLine } from '@/components/moon/MoonLine';
import { Touch } from '@/components/Touch';
import { excerptOf } from '@/helpers/journal/excerpt';
import { lastTimeAtPhase } from '@/helpers/journal/order';
import { shorten } from '@/helpers/text/cut';
import { formatDayFrom, formatMoment } from '@/helpers/time/format';
import { useHour12 } from '@/hooks/usePreferences';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

import { EntryActions } from './EntryActions';

interface EntryViewProps {
  entry: Entry;
  /** Beside a list, rather than in a sheet. */
  isPane?: boolean;
  /** The list that it was opened from, newest first. Without one, the whole journal. */
  ids?: readonly string[];
  onOpen: (id: string) => void;
}

export const EntryView = ({
  entry,
  isPane,
  onOpen,
}: EntryViewProps): ReactElement => {
  const hour12 = useHour12();
  const earlier = useJournalStore(({ entries }) =>
    lastTimeAtPhase(entries, entry),
  );
  const margin = isPane ? 'px-[5%]' : 'px-4';
  return (
    <View key={entry.id} className="shrink">
      <Column className={`gap-4 pb-1 ${margin} ${isPane ? 'pt-6' : ''}`}>
        <LunarDetailsPanel moment={entry} />
        <View className="gap-0.5">
          {entry.title.trim() ? (
            <Heading selectable variant="title">
              {entry.title}
            </Heading>
          ) : null}
          <AppText variant="small" tone="muted">
            {formatMoment(entry.entryAt, 'dddd D MMMM YYYY', hour12)}
          </AppText>
        </View>
        <RecordedEmotions emotions={entry.emotions} />
        <EntryText body={entry.body} />
        {earlier && (
          <Touch
            onPress={() => onOpen(earlier.id)}
            className="rounded-lg border border-line px-3.5 py-2.5"
          >
            <MoonLine
              phaseAngle={earlier.phaseAngle}
              label="Last time at this phase"
              detail={[
                formatDayFrom(earlier.entryAt, entry.entryAt),
                earlier.title.trim() ||
                  shorten(excerptOf(earlier.body, []), 60),
              ]
                .filter(Boolean)
                .join(' · ')}
              icon="chevron-right"
            />
          </Touch>
        )}
      </Column>
      <View className={`w-full max-w-reading self-center ${margin}`}>
        <EntryActions entry={entry} />
      </View>
    </View>
  );
};
