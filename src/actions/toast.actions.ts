import { useToastStore } from '@/stores/toast.store';

const PLAIN_MS = 4000;
const WITH_UNDO_MS = 6000;

let timer: ReturnType<typeof setTimeout> | undefined;
let shown = 0;

const hideToast = (): void => {
  clearTimeout(timer);
  useToastStore.setState({ toast: null });
};

export const withdrawUndo = (): void => {
  if (useToastStore.getState().toast?.onUndo) hideToast();
};

export const showToast = (message: string, onUndo?: () => void): void => {
  clearTimeout(timer);
  shown += 1;
  useToastStore.setState({ toast: { id: shown, message, onUndo } });
  timer = setTimeout(hideToast, onUndo ? WITH_UNDO_MS : PLAIN_MS);
};
