import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { copyText } from '@/actions/clipboard.actions';
import { deleteEntry } from '@/actions/journal.actions';
import { openEditor } from '@/actions/navigation.actions';
import { showToast } from '@/actions/toast.actions';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { plainTextOf } from '@/helpers/journal/entries';
import { logError } from '@/services/log.service';
import type { Entry } from '@/types/entry';

interface EntryActionsProps {
  entry: Entry;
}

export const EntryActions = ({ entry }: EntryActionsProps): ReactElement => {
  const [isDeleting, setDeleting] = useState(false);
  const remove = (): Promise<void> =>
    deleteEntry(entry.id).then(
      () => showToast('Entry deleted'),
      (error) => {
        logError('journal.delete', error);
        showToast('The entry could not be deleted. Try again.');
      },
    );
  return (
    <View className="flex-row flex-wrap gap-2 py-3">
      <Button
        label="Edit"
        icon="pencil"
        className="grow-[4]"
        onPress={() => openEditor({ id: entry.id })}
      />
      <Button
        kind="plain"
        label="Copy"
        icon="content-copy"
        className="grow"
        onPress={() => copyText(plainTextOf(entry))}
      />
      <Button
        kind="caution"
        label="Delete"
        icon="trash-can-outline"
        className="grow"
        onPress={() => setDeleting(true)}
      />
      {isDeleting && (
        <Confirmation
          title="Delete this entry?"
          message="It will be gone from this device for good."
          action="Delete"
          onConfirm={remove}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
};
