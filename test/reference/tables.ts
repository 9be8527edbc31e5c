import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const FOLDER = process.env.REFERENCE_TABLES ?? '../shared/reference';

/** A published table's rows, by column name. A missing or empty table is a failure. */
export const table = (name) => {
  const [columns, ...rows] = readFileSync(join(FOLDER, `${name}.csv`), 'utf8')
    .trim()
    .split(/\r?\n/)
    .map((line) => line.split(','));
  expect(rows.length).toBeGreaterThan(0);
  return rows.map((row) =>
    Object.fromEntries(columns.map((column, index) => [column, row[index]])),
  );
};

/** Holds every row to the tolerance, and prints the worst error for docs/accuracy.md. */
export const expectWithin = (tolerance, rows, errorOf) => {
  const errors = rows.map((row) => Math.abs(errorOf(row)));
  const worst = Math.max(...errors).toPrecision(3);
  process.stdout.write(
    `${expect.getState().currentTestName}: ${rows.length} rows, worst ${worst} of ${tolerance}\n`,
  );
  expect(rows.filter((_, index) => !(errors[index] <= tolerance))).toEqual([]);
};

export const secondsFrom = (published, instant) =>
  (instant - Date.parse(published)) / 1000;

export const degreesBetween = (a, b) => ((a - b + 540) % 360) - 180;
