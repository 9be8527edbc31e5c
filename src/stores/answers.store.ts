import { create } from 'zustand';

import type { Answers } from '@/types/inspiration';

interface AnswersStore {
  answers: Answers;
}

export const useAnswersStore = create<AnswersStore>(() => ({
  answers: new Map(),
}));
