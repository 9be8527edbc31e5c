import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openEditor, openEntry } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { Icon } from '@/components/Icon';
import { Touch } from '@/components/Touch';
import { INTENTION_PROMPT_ID } from '@/content/intentions';
import { reviewId } from '@/helpers/inspiration/carriables';
import { intentionStatus } from '@/helpers/inspiration/intention';
import { lookBackFrom } from '@/helpers/journal/lookBack';
import { formatDayFrom } from '@/helpers/time/format';
import { dayOf } from '@/helpers/time/wallTime';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry, Moment } from '@/types/entry';

interface JournalLinkProps {
  icon: IconName;
  label: string;
  date?: string;
  onPress: () => void;
}

const JournalLink = ({
  icon,
  label,
  date,
  onPress,
}: JournalLinkProps): ReactElement => (
  <Touch
    onPress={onPress}
    className="flex-row items-center gap-3 rounded-lg px-3.5 py-2"
  >
    <Icon name={icon} size={20} tone="link" />
    <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
      <AppText className="shrink">{label}</AppText>
      {date && (
        <AppText variant="caption" tone="muted" className="shrink">
          {date}
        </AppText>
      )}
    </View>
    <Icon name="chevron-right" size={20} />
  </Touch>
);

interface JournalLinksProps {
  moment: Moment;
}

/** Dates and links only: Home is the screen that gets shown to a friend. */
export const JournalLinks = ({
  moment,
}: JournalLinksProps): ReactElement | null => {
  const entries = useJournalStore((state) => state.entries);
  const isLoaded = useJournalStore(({ status }) => status === 'ready');
  const { intention, isWaxing, isReviewDue } = intentionStatus(entries, moment);
  const lookBack = lookBackFrom(entries, moment);
  const canSet = isLoaded && isWaxing && !intention;
  const dateOf = ({ entryAt }: Entry): string =>
    formatDayFrom(entryAt, moment.entryAt);
  // An intention belongs by its entry's date, so it never joins another day's draft.
  const writeAbout = (carry: string): void =>
    openEditor({ carry, day: dayOf(moment.entryAt) });
  if (!canSet && !intention && !lookBack) return null;

  return (
    <View className="rounded-lg bg-panel py-1">
      {canSet && (
        <JournalLink
          icon="sprout-outline"
          label="Set an intention"
          onPress={() => writeAbout(INTENTION_PROMPT_ID)}
        />
      )}
      {intention && (
        <JournalLink
          icon="sprout-outline"
          label={isReviewDue ? 'Review your intention' : 'Your intention'}
          date={dateOf(intention.entry)}
          onPress={() =>
            isReviewDue
              ? writeAbout(reviewId(intention))
              : openEntry(intention.entry.id)
          }
        />
      )}
      {lookBack && (
        <JournalLink
          icon="history"
          label={lookBack.label}
          date={dateOf(lookBack.entry)}
          onPress={() => openEntry(lookBack.entry.id)}
        />
      )}
    </View>
  );
};
