import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const Journal = (): ReactElement => <ScreenHeader title="Journal" />;
