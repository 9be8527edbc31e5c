import { setStringAsync } from 'expo-clipboard';

import { logAndReturn } from '@/services/log.service';

import { showToast } from './toast.actions';

export const copyText = async (text: string): Promise<void> => {
  const copied = await setStringAsync(text).catch(
    logAndReturn('clipboard.copyText', false),
  );
  showToast(copied ? 'Copied' : 'That could not be copied. Try again.');
};
