import type { ReactElement } from 'react';
import { useState } from 'react';
import { View } from 'react-native';

import { copyText } from '@/actions/clipboard.actions';
import { deleteEntry } from '@/actions/deleted.actions';
import { openEditor } from '@/actions/navigation.actions';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Confirmation } from '@/components/Confirmation';
import { readsTheSame } from '@/helpers/journal/drafts';
import { plainTextOf } from '@/helpers/journal/entries';
import { IN_RECENTLY_DELETED } from '@/helpers/journal/rules';
import { formatDate } from '@/helpers/time/format';
import { useDraftsStore } from '@/stores/drafts.store';
import type { Entry } from '@/types/entry';

interface EntryActionsProps {
  entry: Entry;
}

export const EntryActions = ({ entry }: EntryActionsProps): ReactElement => {
  const [isDeleting, setDeleting] = useState(false);
  const editedAt = useDraftsStore(
    ({ drafts }) =>
      drafts.find(
        (draft) => draft.id === entry.id && !readsTheSame(draft, entry),
      )?.updatedAt,
  );

  return (
    <View className="flex-row flex-wrap gap-2 py-3">
      {editedAt && (
        <AppText isCapped variant="small" tone="quote" className="w-full">
          {`Unsaved changes from ${formatDate(editedAt)} are waiting. Edit continues them.`}
        </AppText>
      )}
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
          message={`It will wait ${IN_RECENTLY_DELETED}${editedAt ? ', and so will its unsaved changes' : ''}.`}
          action="Delete"
          onConfirm={() => deleteEntry(entry.id)}
          onClose={() => setDeleting(false)}
        />
      )}
    </View>
  );
};
