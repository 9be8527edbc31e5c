import type { ReactElement } from 'react';

import { AppText } from '@/components/AppText';
import { useEditorStore } from '@/stores/editor.store';

const STATUS = {
  nothing: '',
  pending: 'Draft',
  kept: 'Draft saved',
  failed: 'Draft not saved',
};

export const DraftStatus = (): ReactElement => (
  <AppText variant="caption" tone="muted" className="flex-1 pl-11 text-center">
    {useEditorStore(({ keeping }) => STATUS[keeping])}
  </AppText>
);
