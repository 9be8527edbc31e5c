import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useEditorStore } from '@/stores/editor.store';

const STATUS = {
  none: '',
  pending: 'Draft',
  stored: 'Draft saved',
  failed: 'Draft not saved',
};

export const DraftStatusText = (): ReactElement => (
  <AppText variant="caption" tone="muted" className="flex-1 pl-11 text-center">
    {useEditorStore(({ draftStatus }) => STATUS[draftStatus])}
  </AppText>
);
