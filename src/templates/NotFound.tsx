import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';

import { firstRoute } from '@/actions/navigation.actions';

export const NotFound = (): ReactElement => <Redirect href={firstRoute()} />;
