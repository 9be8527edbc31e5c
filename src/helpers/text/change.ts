import type { Selection } from '@/types/entry';

export interface TextChange {
  start: number;
  end: number;
  inserted: string;
}

/** The shortest stretch of one text to replace, and with what, to get the other. */
export const changeBetween = (before: string, after: string): TextChange => {
  const shorter = Math.min(before.length, after.length);
  let start = 0;
  while (start < shorter && before[start] === after[start]) start += 1;
  let kept = 0;
  while (
    kept < shorter - start &&
    before[before.length - 1 - kept] === after[after.length - 1 - kept]
  )
    kept += 1;
  return {
    start,
    end: before.length - kept,
    inserted: after.slice(start, after.length - kept),
  };
};

/** The change that a key or a paste made at this selection, or the shortest one if it was made elsewhere. */
export const changeAt = (
  before: string,
  after: string,
  { start, end }: Selection,
): TextChange => {
  const caret = end + after.length - before.length;
  const from = Math.min(start, caret);
  const isAtSelection =
    from >= 0 &&
    end <= before.length &&
    after.startsWith(before.slice(0, from)) &&
    after.endsWith(before.slice(end));
  return isAtSelection
    ? { start: from, end, inserted: after.slice(from, caret) }
    : changeBetween(before, after);
};

export const applyChange = (
  text: string,
  { start, end, inserted }: TextChange,
): string => text.slice(0, start) + inserted + text.slice(end);

/** What takes back a change to this text. */
export const inverseOf = (
  text: string,
  { start, end, inserted }: TextChange,
): TextChange => ({
  start,
  end: start + inserted.length,
  inserted: text.slice(start, end),
});
