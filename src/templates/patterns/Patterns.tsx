import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const Patterns = (): ReactElement => <ScreenHeader title="Patterns" />;
