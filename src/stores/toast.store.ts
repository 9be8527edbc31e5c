import { create } from 'zustand';

export interface ToastMessage {
  /** Tells two toasts with the same words apart. */
  id: number;
  message: string;
  isSpokenOnly: boolean;
}

interface ToastStore {
  toast: ToastMessage | null;
}

export const useToastStore = create<ToastStore>(() => ({ toast: null }));
