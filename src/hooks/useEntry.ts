import { useJournalStore } from '@/stores/journal.store';
import type { Entry } from '@/types/entry';

export const useEntry = (id: string | null): Entry | undefined =>
  useJournalStore(({ entries }) =>
    id ? entries.find((entry) => entry.id === id) : undefined,
  );
