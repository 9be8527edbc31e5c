import { instantOf } from '@/helpers/journal/entries';
import type { Answers, Prompt } from '@/types/inspiration';

/** The whole of a list that goes round, from one of its items. */
export const startingAt = <Item>(
  items: readonly Item[],
  first: Item,
): Item[] => {
  const at = items.indexOf(first);
  return [...items.slice(at), ...items.slice(0, at)];
};

/** Unanswered prompts in their own order, then the longest since answered. */
export const unansweredFirst = (
  prompts: readonly Prompt[],
  answers: Answers,
): Prompt[] => {
  const answeredAt = ({ id }: Prompt): number => {
    const entry = answers.get(id);
    return entry ? instantOf(entry) : Number.MIN_SAFE_INTEGER;
  };
  return [...prompts].sort((a, b) => answeredAt(a) - answeredAt(b));
};
