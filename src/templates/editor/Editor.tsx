import type { ReactElement } from 'react';

import { ScreenHeader } from '@/components/ScreenHeader';

export const Editor = (): ReactElement => <ScreenHeader title="Editor" />;
