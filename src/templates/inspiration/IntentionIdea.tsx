import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fromIntention } from '@/helpers/inspiration/carriables';
import {
  intentionStatus,
  newMoonEntries,
} from '@/helpers/inspiration/intention';
import { cycleOn } from '@/helpers/journal/cycles';
import { formatDayFrom } from '@/helpers/time/format';
import { useJournalStore } from '@/stores/journal.store';
import type { Moment } from '@/types/entry';

import { OwnWords } from './OwnWords';
import { PastEntries } from './PastEntries';

interface IntentionIdeaProps {
  moment: Moment;
  /** With no intention, offers the New Moon's entries from the Full Moon on. */
  offersNewMoon: boolean;
}

export const IntentionIdea = ({
  moment,
  offersNewMoon,
}: IntentionIdeaProps): ReactElement | null => {
  const entries = useJournalStore((state) => state.entries);
  const { intention, isWaxing, isReviewDue } = intentionStatus(entries, moment);
  if (intention) {
    return (
      <View className="rounded-lg bg-page px-3.5">
        <OwnWords
          text={intention.text}
          caption={`Your intention · ${formatDayFrom(intention.entry.entryAt, moment.entryAt)}`}
          numberOfLines={2}
          carried={fromIntention(intention, isReviewDue)}
        />
      </View>
    );
  }
  const written =
    offersNewMoon && !isWaxing
      ? newMoonEntries(entries, cycleOn(moment.entryAt))
      : [];
  return written.length ? (
    <PastEntries
      title="What you wrote at the New Moon"
      entries={written}
      first={2}
    />
  ) : null;
};
