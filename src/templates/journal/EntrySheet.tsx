import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const EntrySheet = (): ReactElement => (
  <ScreenHeader title="EntrySheet" />
);
