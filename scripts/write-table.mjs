import { writeFileSync } from 'node:fs';

/** Writes src/content/<name>.json, a row to a line so that a change reads well in a diff. */
export const writeTable = (name, rows) =>
  writeFileSync(
    new URL(`../src/content/${name}.json`, import.meta.url),
    `[\n${rows.map((row) => JSON.stringify(row)).join(',\n')}\n]\n`,
  );
