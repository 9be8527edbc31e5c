import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const Calendar = (): ReactElement => <ScreenHeader title="Calendar" />;
