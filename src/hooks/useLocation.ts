import { usePreferencesStore } from '@/stores/preferences.store';
import type { Location } from '@/types/preferences';

export const useLocation = (): Location | null =>
  usePreferencesStore(({ settings }) => settings.location);
