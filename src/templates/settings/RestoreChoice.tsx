import type { ReactElement } from 'react';
import { useState } from 'react';

import { mergeBackup, replaceWithBackup } from '@/actions/restore.actions';
import { dismissTransfer } from '@/actions/transfer.actions';
import { AppText } from '@/components/AppText';
import { Confirmation } from '@/components/Confirmation';
import { Dialog } from '@/components/Dialog';
import { Notice } from '@/components/Notice';
import { isIncomplete } from '@/helpers/journal/reading';
import { countEntries, countOf } from '@/helpers/text/words';
import { formatDate } from '@/helpers/time/format';
import type { Backup } from '@/services/backup.service';
import { useJournalStore } from '@/stores/journal.store';

interface RestoreChoiceProps {
  backup: Backup;
}

export const RestoreChoice = ({ backup }: RestoreChoiceProps): ReactElement => {
  const here = useJournalStore(({ entries }) => countEntries(entries.length));
  const unread = useJournalStore(isIncomplete)
    ? ', and the part that could not be read,'
    : '';
  const [isReplacing, setReplacing] = useState(false);
  const inFile = countEntries(backup.entries.length);
  const drafts = backup.drafts.length
    ? ` and ${countOf(backup.drafts.length, 'draft')}`
    : '';

  return isReplacing ? (
    <Confirmation
      title="Replace your journal?"
      message={`The ${here} on this device${unread} will go for good. The backup has ${inFile}, and its location, signs and reminder settings replace yours. Your drafts stay.`}
      action="Replace"
      onConfirm={() => replaceWithBackup(backup)}
      onClose={() => setReplacing(false)}
    />
  ) : (
    <Dialog
      title="Restore this backup?"
      message={`It holds ${inFile}${drafts}, and was made on ${formatDate(backup.exportedAt)}.`}
      onClose={dismissTransfer}
      actions={[
        // First, so that a double tap lands on the next question's Cancel.
        {
          label: 'Replace',
          kind: 'caution',
          onPress: () => setReplacing(true),
        },
        { label: 'Cancel', kind: 'plain', onPress: dismissTransfer },
        { label: 'Merge', onPress: () => mergeBackup(backup) },
      ]}
    >
      {backup.incomplete && (
        <Notice message="This backup is incomplete: part of the journal could not be read when it was made." />
      )}
      <AppText variant="small" tone="muted">
        Merge adds what you do not have, and changes no entry. Replace swaps
        your entries and settings for the backup’s.
      </AppText>
    </Dialog>
  );
};
