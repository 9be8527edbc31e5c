import type { ReactElement } from 'react';

import { launch } from '@/actions/launch.actions';
import type { LaunchStatus } from '@/stores/launch.store';
import { useLaunchStore } from '@/stores/launch.store';

import { ErrorScreen } from './ErrorScreen';

const PROBLEMS: Partial<
  Record<LaunchStatus, { title: string; message: string; onRetry?: () => void }>
> = {
  failed: {
    title: 'Your settings could not be read',
    message:
      'Your entries and drafts are untouched. Try again, or restart this device. If nothing helps, reinstall Earthshine and restore a backup: reinstalling erases what is here.',
    onRetry: launch,
  },
  outdated: {
    title: 'Update Earthshine',
    message:
      'A newer version of the app stored this journal. Nothing has been changed. Update the app to open it.',
  },
  elsewhere: {
    title: 'Your journal is open elsewhere',
    message:
      'Another tab or window has it. Carry on there, or close that one and the journal opens here.',
  },
};

export const LaunchProblem = (): ReactElement | null => {
  const problem = useLaunchStore(({ status }) => PROBLEMS[status]);
  return problem ? <ErrorScreen {...problem} /> : null;
};
