import type { ReactElement } from 'react';

import { copyText } from '@/actions/clipboard.actions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { plainTextOf } from '@/helpers/journal/entries';
import { useEditorStore } from '@/stores/editor.store';

const NOT_STORED =
  'This draft could not be stored. Your words are still here: free some space, or copy them.';

const copyDraft = (): void => {
  const { draft } = useEditorStore.getState();
  if (draft) void copyText(plainTextOf(draft));
};

export const EditorProblem = (): ReactElement | null => {
  const message = useEditorStore(({ problem }) => problem?.message);
  const isUnstored = useEditorStore(
    ({ draftStatus }) => draftStatus === 'failed',
  );
  return message || isUnstored ? (
    <Notice message={message ?? NOT_STORED}>
      {isUnstored && (
        <Button kind="link" label="Copy text" onPress={copyDraft} />
      )}
    </Notice>
  ) : null;
};
