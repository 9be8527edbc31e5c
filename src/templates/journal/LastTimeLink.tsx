import type { ReactElement } from 'react';
import { useMemo } from 'react';

import { MoonLine } from '@/components/moon/MoonLine';
import { Touch } from '@/components/Touch';
import { promptsIn } from '@/helpers/inspiration/quoted';
import { shortNameOf } from '@/helpers/journal/excerpt';
import { lastTimeAtPhase } from '@/helpers/journal/lookBack';
import { formatDayFrom } from '@/helpers/time/format';
import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

interface LastTimeLinkProps {
  entry: Entry;
  onOpen: (id: string) => void;
}

export const LastTimeLink = ({
  entry,
  onOpen,
}: LastTimeLinkProps): ReactElement | undefined => {
  const entries = useJournalStore((state) => state.entries);
  const earlier = useMemo(
    () => lastTimeAtPhase(entries, entry, promptsIn(entry).answered),
    [entries, entry],
  );
  return (
    earlier && (
      <Touch
        onPress={() => onOpen(earlier.id)}
        className="rounded-lg border border-line px-3.5 py-2.5"
      >
        <MoonLine
          phaseAngle={earlier.phaseAngle}
          label="Last time at this phase"
          detail={`${formatDayFrom(earlier.entryAt, entry.entryAt)} · ${shortNameOf(earlier)}`}
          icon="chevron-right"
        />
      </Touch>
    )
  );
};
