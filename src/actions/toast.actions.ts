import { useToastStore } from '@/stores/toast.store';

const SHOWN_FOR = 4000;

let timer: ReturnType<typeof setTimeout> | undefined;
let count = 0;

export const hideToast = (): void => useToastStore.setState({ toast: null });

const post = (message: string, isSpokenOnly: boolean): void => {
  clearTimeout(timer);
  count += 1;
  useToastStore.setState({ toast: { id: count, message, isSpokenOnly } });
  timer = setTimeout(hideToast, SHOWN_FOR);
};

export const showToast = (message: string): void => post(message, false);

/** Tells a screen reader what others can see for themselves. */
export const announce = (message: string): void => post(message, true);
