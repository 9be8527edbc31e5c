import type { ReactElement } from 'react';
import { memo } from 'react';

import { openEditor } from '@/actions/navigation.actions';
import { Button } from '@/components/Button';
import { Column } from '@/components/Column';
import { EmptyState } from '@/components/EmptyState';
import { Loading } from '@/components/Loading';
import { WriteButton } from '@/components/WriteButton';
import { isIncomplete } from '@/helpers/journal/reading';
import { useDraftsStore } from '@/stores/drafts.store';
import { useJournalStore } from '@/stores/journal.store';

import { JournalNotice } from './JournalNotice';
import type { JournalRowsProps } from './JournalRows';
import { JournalRows } from './JournalRows';
import { ResultCount } from './ResultCount';

export const JournalList = memo(function JournalList(
  props: Omit<JournalRowsProps, 'header'>,
): ReactElement {
  const { found } = props;
  const all = useJournalStore(({ entries }) => entries);
  const isLoading = useJournalStore(({ status }) => status === 'loading');
  const hasGaps = useJournalStore(isIncomplete);
  const hasDrafts = useDraftsStore(({ drafts }) => drafts.length > 0) && !found;

  const entries = found?.entries ?? all;
  const isUnfinished = isLoading || found?.among === null;
  const isNew = !all.length && !hasDrafts && !isLoading && !hasGaps;

  if (isNew) {
    return (
      <Column>
        <JournalNotice />
        <EmptyState
          title="Your first entry starts here"
          message="Write a few lines, and the Moon of that moment is kept beside them."
        >
          <Button label="Write" icon="pencil" onPress={openEditor} />
        </EmptyState>
      </Column>
    );
  }
  return (
    <>
      {found && <ResultCount count={entries.length} isPartial={isUnfinished} />}
      <JournalRows
        {...props}
        header={
          <>
            <JournalNotice />
            {!entries.length && isUnfinished && (
              <Loading label="Reading your journal" />
            )}
            {!entries.length && !isUnfinished && found && (
              <EmptyState
                title="Nothing matches"
                message="Try fewer words, or clear the filters."
              />
            )}
          </>
        }
      />
      <WriteButton onPress={openEditor} />
    </>
  );
});
