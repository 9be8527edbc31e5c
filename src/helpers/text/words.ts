export const capitalise = (text: string): string =>
  text.charAt(0).toUpperCase() + text.slice(1);

/** `365,354` */
export const formatNumber = (value: number): string =>
  String(Math.round(value)).replace(/\B(?=(\d{3})+$)/g, ',');

/** `82%`, from a share of 0 to 1. */
export const formatShare = (share: number): string =>
  `${Math.round(share * 100)}%`;

/** `1 draft`, `2 drafts` */
export const countOf = (count: number, one: string, many = `${one}s`): string =>
  `${formatNumber(count)} ${count === 1 ? one : many}`;

export const countEntries = (count: number): string =>
  countOf(count, 'entry', 'entries');

/** An emoji or a rare ideograph is two UTF-16 units and one character. */
export const characterCount = (text: string): number =>
  text.length - (text.match(/[\ud800-\udbff][\udc00-\udfff]/g)?.length ?? 0);
