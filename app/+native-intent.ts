import { whenUnlocked } from '@/actions/lock.actions';

interface Link {
  path: string;
  /** The link that launched the app, whose screens are not mounted until it is unlocked. */
  initial: boolean;
}

export const redirectSystemPath = ({
  path,
  initial,
}: Link): string | Promise<string> =>
  initial ? path : whenUnlocked().then(() => path);
