// The second half of a surrogate pair, a mark, a skin tone, or a joiner and what it joins.
const REST_OF_CHARACTER =
  /^(?:[\udc00-\udfff]|\p{M}|[\u{1f3fb}-\u{1f3ff}]|\u200d[^\n]?)*/u;

/** The nearest offset, at or after this one, where a cut breaks no character. */
export const cleanCut = (text: string, offset: number): number => {
  const from = Math.min(offset, text.length);
  return from + (REST_OF_CHARACTER.exec(text.slice(from))?.[0].length ?? 0);
};

/** About `length` characters, ending on a whole word and an ellipsis if there was more. */
export const shorten = (text: string, length: number): string => {
  const end = cleanCut(text, length);
  if (end === text.length) return text;
  const space = text.lastIndexOf(' ', end);
  return `${text.slice(0, space > length / 2 ? space : end)}…`;
};
