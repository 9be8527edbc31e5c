import { useCallback } from 'react';

import { openEntry } from '@/actions/navigation.actions';
import type { Entry } from '@/types/entry';

/** Opens one of these entries, with Earlier and Later leading to the others. */
export const useOpenEntry = (
  entries: readonly Entry[],
): ((id: string) => void) =>
  useCallback(
    (id) =>
      openEntry(
        id,
        entries.map((entry) => entry.id),
      ),
    [entries],
  );
