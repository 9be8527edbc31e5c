/** What "Set an intention" carries. */
export const INTENTION_PROMPT_ID = 'prompt-intention';

/** Entries hold it as text, and that is how a review is known to be answered. */
export const REVIEW_QUESTION = 'What has become of it so far?';

/** Stands below for the New Moon event's first question, which has no id of its own. */
export const NEW_MOON_QUESTION_ID = 'new-moon';

/** Steps by prompt id. First those that ask for an intention, then the New Moon's others that look ahead. */
export const INTENTION_QUESTIONS: readonly Partial<Record<string, number[]>>[] =
  [
    { [INTENTION_PROMPT_ID]: [0], 'reflection-one-intention': [3] },
    {
      [NEW_MOON_QUESTION_ID]: [0],
      'prompt-make-room': [0],
      'prompt-one-word': [0],
      'prompt-unspoken-wish': [0],
      'prompt-glad-i-did': [0],
      'prompt-more-and-less': [0],
      'prompt-note-for-full-moon': [0],
      'prompt-morning-ahead': [0],
      'prompt-know-better': [0],
      'prompt-small-promise': [0],
      'prompt-leave-unchanged': [0],
      'prompt-question-to-carry': [0],
      'reflection-one-intention': [0, 1],
      'reflection-taking-bearings': [2, 3],
    },
  ];
