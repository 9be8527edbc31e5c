import type { ReactElement } from 'react';

import { exportJournal, recordBackup } from '@/actions/export.actions';
import { chooseBackup } from '@/actions/restore.actions';
import { dismissTransfer } from '@/actions/transfer.actions';
import { Dialog } from '@/components/Dialog';
import { ProgressDialog } from '@/components/ProgressDialog';
import { Row } from '@/components/Row';
import { Section } from '@/components/Section';
import { formatDate } from '@/helpers/time/format';
import { usePreferencesStore } from '@/stores/preferences.store';
import { useTransferStore } from '@/stores/transfer.store';
import { JournalNotice } from '@/templates/journal/JournalNotice';

import { RestoreChoice } from './RestoreChoice';

const TransferDialog = (): ReactElement | null => {
  const { transfer } = useTransferStore();
  if (transfer.step === 'working') return <ProgressDialog {...transfer} />;
  if (transfer.step === 'choosing')
    return <RestoreChoice backup={transfer.backup} />;
  if (transfer.step === 'incomplete') {
    return (
      <Dialog
        title="The file would be incomplete"
        message="Part of your journal could not be read. You can export the rest, in a file marked as incomplete."
        onClose={dismissTransfer}
        actions={[
          { label: 'Cancel', kind: 'plain', onPress: dismissTransfer },
          {
            label: 'Try again',
            kind: 'plain',
            onPress: () => exportJournal(transfer.kind),
          },
          {
            label: 'Export the rest',
            onPress: () => exportJournal(transfer.kind, true),
          },
        ]}
      />
    );
  }
  if (transfer.step === 'shared') {
    return (
      <Dialog
        title="Did you save the backup?"
        message="Earthshine cannot see where the file went, and keeps no copy."
        onClose={dismissTransfer}
        actions={[
          { label: 'Not yet', kind: 'plain', onPress: dismissTransfer },
          { label: 'I saved it', onPress: () => recordBackup(transfer.madeAt) },
        ]}
      />
    );
  }
  if (transfer.step === 'stalled') {
    return (
      <Dialog
        title="Storage is not answering"
        message={transfer.message}
        onClose={dismissTransfer}
        actions={[
          { label: 'Close', kind: 'plain', onPress: dismissTransfer },
          { label: 'Try again', onPress: transfer.onRetry },
        ]}
      />
    );
  }
  return transfer.step === 'report' ? (
    <Dialog
      {...transfer}
      onClose={dismissTransfer}
      actions={[{ label: 'OK', onPress: dismissTransfer }]}
    />
  ) : null;
};

export const BackupSection = (): ReactElement => {
  const lastBackupAt = usePreferencesStore((state) => state.lastBackupAt);
  return (
    <Section
      title="Your journal"
      note="Your journal is only on this device, so keep a backup somewhere safe. Anyone who has the file can read it."
    >
      <JournalNotice />
      <Row
        icon="content-save-outline"
        label="Back up journal"
        detail={
          lastBackupAt
            ? `Last backup made on ${formatDate(lastBackupAt)}`
            : 'No backup yet'
        }
        onPress={() => exportJournal('backup')}
      />
      <Row
        icon="backup-restore"
        label="Restore from backup"
        onPress={chooseBackup}
      />
      <Row
        icon="language-markdown-outline"
        label="Export as Markdown"
        onPress={() => exportJournal('markdown')}
      />
      <Row
        icon="code-json"
        label="Export as JSON"
        onPress={() => exportJournal('json')}
      />
      <TransferDialog />
    </Section>
  );
};
