import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const Events = (): ReactElement => <ScreenHeader title="Events" />;
