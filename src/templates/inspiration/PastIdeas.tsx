import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { Loading } from '@/components/Loading';
import { cycleOn } from '@/helpers/journal/cycles';
import { lastTimeAtPhase } from '@/helpers/journal/lookBack';
import { entriesDated } from '@/helpers/journal/order';
import { useDraft } from '@/hooks/useDraft';
import { useJournalStore } from '@/stores/journal.store';
import { JournalNotice } from '@/templates/journal/JournalNotice';
import type { Moment } from '@/types/entry';

import { PastEntries } from './PastEntries';

interface PastIdeasProps {
  moment: Moment;
}

export const PastIdeas = ({ moment }: PastIdeasProps): ReactElement => {
  const entries = useJournalStore((state) => state.entries);
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const ownId = useDraft(({ id }) => id);
  const promptId = useDraft((draft) => draft.promptId);
  const { from, to } = cycleOn(moment.entryAt);
  const ofCycle = entriesDated(entries, from, to).filter(
    ({ id }) => id !== ownId,
  );
  const lastTime = lastTimeAtPhase(entries, moment, promptId ? [promptId] : []);
  return (
    <>
      <JournalNotice />
      <PastEntries title="This cycle" entries={ofCycle} />
      {!ofCycle.length && !isLoading && (
        <AppText variant="small" tone="muted">
          Nothing yet. What you save in this cycle will be here to read and
          quote.
        </AppText>
      )}
      {lastTime && (
        <PastEntries
          title="Last time at this phase"
          entries={[lastTime]}
          datePattern="D MMM YYYY"
        />
      )}
      {isLoading && <Loading label="Reading your journal" />}
    </>
  );
};
