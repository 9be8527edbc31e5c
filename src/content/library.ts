import type { Prompt } from '@/types/inspiration';

import { PHASE_PROMPTS } from './prompts';
import { REFLECTIONS } from './reflections';
import { SIGN_PROMPTS } from './signPrompts';
import { THEME_PROMPTS } from './themePrompts';

export const LIBRARY: readonly Prompt[] = [
  ...PHASE_PROMPTS,
  ...THEME_PROMPTS,
  ...REFLECTIONS,
  ...SIGN_PROMPTS,
];
