import type { ReactElement } from 'react';
import { useMemo } from 'react';

import { AppText } from '@/components/AppText';
import { EntryList } from '@/components/journal/EntryList';
import { countEntries } from '@/helpers/text/words';
import { useOpenEntry } from '@/hooks/useOpenEntry';
import type { Entry } from '@/types/entry';
import type { EntryPick } from '@/types/patterns';

interface PickedEntriesProps {
  /** Those of the Wheel, or of the Insights. */
  among: readonly Entry[];
  pick: EntryPick;
}

export const PickedEntries = ({
  among,
  pick,
}: PickedEntriesProps): ReactElement => {
  const entries = useMemo(() => among.filter(pick.includes), [among, pick]);
  const open = useOpenEntry(entries);
  return (
    <EntryList
      entries={entries}
      subject={pick}
      onOpen={open}
      header={
        <AppText variant="small" tone="muted" className="pb-2.5">
          {entries.length ? countEntries(entries.length) : 'No entries here.'}
        </AppText>
      }
    />
  );
};
