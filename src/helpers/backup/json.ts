import type { Format, Piece } from './format';
import type { BackupRow } from './read';
import { checkRow } from './read';
import { BACKUP_VERSION } from './schema';

const member = (name: string, value: unknown): string =>
  `  "${name}": ${JSON.stringify(value)}`;

/** A row to a line. */
const listOf = <Row>(
  name: string,
  rows: readonly Row[],
  valueOf: (row: Row, index: number) => object,
): Piece[] => [
  () => `  "${name}": [`,
  ...rows.map(
    (row, index) => () =>
      `${index ? ',' : ''}\n    ${JSON.stringify(valueOf(row, index))}`,
  ),
  () => '\n  ],\n',
];

const entryValue = (row: BackupRow, index: number): object => {
  checkRow(row, index);
  return row.isEdit
    ? row.entry
    : { ...row.entry, emotions: undefined, draft: row.isDraft };
};

export const JSON_FORMAT: Format = {
  extension: 'json',
  mimeType: 'application/json',
  restores: true,
  piecesOf: ({ rows, preferences, isIncomplete, appVersion, now }) => {
    const head = [
      member('version', BACKUP_VERSION),
      member('appVersion', appVersion),
      member('exportedAt', new Date(now)),
      ...(isIncomplete ? [member('incomplete', true)] : []),
    ];
    const foot = [
      member('profile', preferences.profile),
      member('settings', preferences.settings),
    ];
    const entries = rows.filter(({ isEdit }) => !isEdit);
    const edits = rows.filter(({ isEdit }) => isEdit);
    const emotions = entries.flatMap(({ entry }) =>
      entry.emotions.map((emotion) => ({ entryId: entry.id, ...emotion })),
    );
    return [
      () => `{\n${head.join(',\n')},\n`,
      ...listOf('entries', entries, entryValue),
      ...listOf('emotions', emotions, (emotion) => emotion),
      ...(edits.length ? listOf('edits', edits, entryValue) : []),
      () => `${foot.join(',\n')}\n}\n`,
    ];
  },
};
