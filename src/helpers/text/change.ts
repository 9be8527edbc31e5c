interface TextChange {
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
