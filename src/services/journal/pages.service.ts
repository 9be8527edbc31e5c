import { z } from 'zod';

import { stampWithMoon } from '@/helpers/journal/entries';
import type { Stored } from '@/services/storage.service';
import {
  encodeValue,
  isWithinRow,
  listKeys,
  readValue,
  ROW_BYTES,
  writeValue,
} from '@/services/storage.service';
import type { Entry } from '@/types/entry';
import { entrySchema, writingSchema } from '@/types/entry';

const PAGE_PREFIX = 'earthshine:page:';

export const PAGE_SIZE = 25;

export interface PageAddress {
  set: number;
  number: number;
}

export interface Page {
  entries: Entry[];
  /** Rows that are not entries. They are written back as they are. */
  badRows: unknown[];
}

export const EMPTY_PAGE: Page = { entries: [], badRows: [] };

let compiledSchema: typeof entrySchema | undefined;

const entryFrom = (row: unknown): Entry | undefined => {
  compiledSchema ??= z.compile(entrySchema);
  const entry = compiledSchema.safeParse(row).data;
  if (entry) return entry;
  const writing = writingSchema.safeParse(row).data;
  return writing && stampWithMoon(writing);
};

const pageSchema = z.custom<unknown[]>(Array.isArray).transform((rows) => {
  const page: Page = { entries: [], badRows: [] };
  for (const row of rows) {
    const entry = entryFrom(row);
    if (entry) page.entries.push(entry);
    else page.badRows.push(row);
  }
  return page;
});

export const pageKey = ({ set, number }: PageAddress): string =>
  `${PAGE_PREFIX}${set}:${number}`;

export const addressOf = (key: string): PageAddress => {
  const [set, number] = key.slice(PAGE_PREFIX.length).split(':').map(Number);
  return { set, number };
};

export const listPageKeys = (): Promise<string[]> => listKeys(PAGE_PREFIX);

export const readPage = (key: string): Promise<Stored<Page>> =>
  readValue(key, pageSchema);

/** An emptied page stays, so that a gap in a set always means a loss. */
export const writePage = (
  key: string,
  { entries, badRows }: Page,
): Promise<void> => writeValue(key, [...entries, ...badRows]);

/** Only a page of nothing but emoji or control characters can fail this. */
export const fitsOneRow = ({ entries, badRows }: Page): boolean => {
  // JSON spends at most six bytes on a UTF-16 unit; the rest of an entry is under 1 kB.
  const most = entries.reduce(
    (sum, { title, body }) => sum + 6 * (title.length + body.length) + 1000,
    0,
  );
  return (
    (most <= ROW_BYTES && !badRows.length) ||
    isWithinRow(encodeValue(PAGE_PREFIX, [...entries, ...badRows]))
  );
};
