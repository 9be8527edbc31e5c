import type { ReactElement } from 'react';
import { memo } from 'react';

import { openEditor } from '@/actions/navigation.actions';
import { Heading } from '@/components/Heading';
import { EntryRow } from '@/components/journal/EntryRow';
import { lastTouchedFirst } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { useDraftsStore } from '@/stores/drafts.store';
import type { Draft } from '@/types/entry';

interface DraftRowProps {
  draft: Draft;
}

const DraftRow = memo(function DraftRow({
  draft,
}: DraftRowProps): ReactElement {
  const isUnstored = useDraftsStore(({ unwritten }) =>
    unwritten.includes(draft.id),
  );
  const kind = draft.isEdit ? 'Draft of an edit' : 'Draft';
  return (
    <EntryRow
      entry={stampWithMoon(draft)}
      badge={isUnstored ? `${kind}, not stored yet` : kind}
      onOpen={(id) => openEditor({ id })}
    />
  );
});

export const DraftRows = (): ReactElement => (
  <>
    <Heading variant="small" tone="muted" className="pb-2.5 pt-1">
      Unfinished
    </Heading>
    {lastTouchedFirst(useDraftsStore(({ drafts }) => drafts)).map((draft) => (
      <DraftRow key={draft.id} draft={draft} />
    ))}
  </>
);
