/** The list without the value if it had it, and with it if it did not. */
export const toggled = <Value>(
  list: readonly Value[],
  value: Value,
): Value[] =>
  list.includes(value)
    ? list.filter((other) => other !== value)
    : [...list, value];
