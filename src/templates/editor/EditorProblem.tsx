import type { ReactElement } from 'react';

import { copyText } from '@/actions/clipboard.actions';
import { Button } from '@/components/Button';
import { Notice } from '@/components/Notice';
import { plainTextOf } from '@/helpers/journal/entries';
import { useEditorStore } from '@/stores/editor.store';

const NOT_STORED = 'This draft could not be stored. Your words are still here.';

const copyDraft = (): void => {
  const { draft } = useEditorStore.getState();
  if (draft) void copyText(plainTextOf(draft));
};

export const EditorProblem = (): ReactElement | null => {
  const problem = useEditorStore((state) => state.problem);
  const warning = useEditorStore(({ draftStatus, advice }) =>
    draftStatus === 'failed' ? `${NOT_STORED} ${advice}` : null,
  );
  const message = problem?.message ?? warning;

  return message ? (
    <Notice message={message}>
      {(warning !== null || problem?.field === 'storage') && (
        <Button kind="link" label="Copy text" onPress={copyDraft} />
      )}
    </Notice>
  ) : null;
};
