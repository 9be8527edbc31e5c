import { EVENT_QUESTIONS } from '@/content/eventQuestions';
import { FORMER_WORDINGS } from '@/content/formerWordings';
import { NEW_MOON_QUESTION_ID } from '@/content/intentions';
import { LIBRARY } from '@/content/library';
import { memoize } from '@/helpers/memoize';
import { questionsIn } from '@/helpers/text/quotes';
import type { Writing } from '@/types/entry';
import type { Prompt } from '@/types/inspiration';

export interface QuotedPrompt {
  prompt: Prompt;
  /** Which of a reflection's steps it is, from 0. */
  step: number;
}

const BY_ID = new Map(LIBRARY.map((prompt) => [prompt.id, prompt]));

export const promptById = (id: string): Prompt | undefined => BY_ID.get(id);

const BY_TEXT = new Map<string, QuotedPrompt>(
  LIBRARY.flatMap((prompt) =>
    (prompt.steps ?? [prompt.text]).map((text, step) => [
      text,
      { prompt, step },
    ]),
  ),
);
for (const [id, text, step = 0] of FORMER_WORDINGS) {
  const prompt = promptById(id);
  if (prompt) BY_TEXT.set(text, { prompt, step });
}

/** An event's quote has its name and date before the question. */
const NEW_MOON_QUESTION: QuotedPrompt = {
  prompt: {
    id: NEW_MOON_QUESTION_ID,
    kind: 'phase_prompt',
    phaseName: 'New',
    sign: null,
    text: EVENT_QUESTIONS.new_moon[0],
  },
  step: 0,
};
BY_ID.set(NEW_MOON_QUESTION_ID, NEW_MOON_QUESTION.prompt);

/** The prompt or reflection step that a quoted line came from, in any released wording. */
export const promptQuoted = (text: string): QuotedPrompt | undefined =>
  text.endsWith(NEW_MOON_QUESTION.prompt.text)
    ? NEW_MOON_QUESTION
    : BY_TEXT.get(text);

interface PromptsUsed {
  /** The ids of those with the writer's own text under them. */
  answered: string[];
  /** The names of the reflections, answered or not. */
  reflections: string[];
}

const NONE_USED: PromptsUsed = { answered: [], reflections: [] };

/** What an entry quotes from the library. */
export const promptsIn = memoize(
  ({ body }: Pick<Writing, 'body'>): PromptsUsed => {
    const questions = questionsIn(body);
    if (!questions.length) return NONE_USED;
    const answered = new Set<string>();
    const reflections = new Set<string>();
    for (const { text, answer } of questions) {
      const prompt = promptQuoted(text)?.prompt;
      if (prompt && answer) answered.add(prompt.id);
      if (prompt?.steps) reflections.add(prompt.text);
    }
    return { answered: [...answered], reflections: [...reflections] };
  },
  new WeakMap(),
);

/** The part of a body that answers a prompt. A reflection's answers keep their questions. */
export const answerTo = (prompt: Prompt, body: string): string =>
  questionsIn(body)
    .filter(
      ({ text, answer }) => answer && promptQuoted(text)?.prompt === prompt,
    )
    .map(({ answer, start, next }) =>
      prompt.steps ? body.slice(start, next) : answer,
    )
    .join('\n\n');
