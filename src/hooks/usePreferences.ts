import { useState } from 'react';

import { usesHour12 } from '@/services/locale.service';
import { usePreferencesStore } from '@/stores/preferences.store';
import type { Location } from '@/types/preferences';

/** Whether the phone shows 9:10 pm rather than 21:10. */
export const useHour12 = (): boolean => useState(usesHour12)[0];

export const useLocation = (): Location | null =>
  usePreferencesStore(({ settings }) => settings.location);
