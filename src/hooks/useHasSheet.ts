import { useEditorStore } from '@/stores/editor.store';

import { useIsWide } from './useIsWide';

/** Whether Inspiration is open as a sheet, in the keyboard's room under the writing. */
export const useHasSheet = (): boolean => {
  const isWide = useIsWide();
  return useEditorStore(({ isInspiring }) => isInspiring && !isWide);
};
