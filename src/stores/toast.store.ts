import { create } from 'zustand';

export interface ToastMessage {
  /** Tells two toasts with the same words apart. */
  id: number;
  message: string;
  onUndo?: () => void;
}

interface ToastStore {
  toast: ToastMessage | null;
}

export const useToastStore = create<ToastStore>(() => ({ toast: null }));
