import { JSON_FORMAT } from '@/helpers/backup/json';
import { stampWithMoon } from '@/helpers/journal/entries';
import { DEFAULT_PREFERENCES } from '@/types/preferences';

import { TONIGHT } from './fixtures';

export const exportText = (
  format,
  { entries = [], drafts = [], settings = {} },
) =>
  format
    .piecesOf({
      rows: [
        ...entries.map((entry) => ({ entry, isDraft: false })),
        ...drafts.map((draft) => ({
          entry: stampWithMoon(draft),
          isDraft: true,
          isEdit: draft.isEdit,
        })),
      ],
      preferences: {
        ...DEFAULT_PREFERENCES,
        settings: { ...DEFAULT_PREFERENCES.settings, ...settings },
      },
      appVersion: '1.0.0',
      now: Date.parse(TONIGHT),
    })
    .map((piece) => piece())
    .join('');

export const backupText = (journal) => exportText(JSON_FORMAT, journal);

export const asFile = (content) => {
  const bytes = new Uint8Array(Buffer.from(content));
  return {
    size: bytes.length,
    read: async (at, length) => bytes.subarray(at, at + length),
  };
};
