import { create } from 'zustand';

import type { Preferences } from '@/types/preferences';
import { DEFAULT_PREFERENCES } from '@/types/preferences';

export const usePreferencesStore = create<Preferences>(
  () => DEFAULT_PREFERENCES,
);
