import type { ReactElement } from 'react';
import { useState } from 'react';

import { discardDraft } from '@/actions/editor/close.actions';
import { Confirmation } from '@/components/Confirmation';
import { IconButton } from '@/components/IconButton';
import { isBlank } from '@/helpers/journal/drafts';
import { IN_RECENTLY_DELETED } from '@/helpers/journal/rules';
import { useDraft } from '@/hooks/useDraft';
import { useEditorStore } from '@/stores/editor.store';

export const DiscardButton = (): ReactElement => {
  const isEdit = useEditorStore(({ origin }) => origin?.isEdit);
  const isEmpty = useDraft(isBlank);
  const [isConfirming, setConfirming] = useState(false);
  const fate = isEmpty
    ? 'Whatever Undo could bring back goes for good.'
    : `${isEdit ? 'The changes' : 'It will'} wait ${IN_RECENTLY_DELETED}.`;

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        label="Discard draft"
        onPress={() => setConfirming(true)}
      />
      {isConfirming && (
        <Confirmation
          title={isEdit ? 'Discard these changes?' : 'Discard this draft?'}
          message={
            isEdit ? `The entry stays as it was last saved. ${fate}` : fate
          }
          action="Discard"
          onConfirm={discardDraft}
          onClose={() => setConfirming(false)}
        />
      )}
    </>
  );
};
