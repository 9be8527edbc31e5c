import { emotionLabel } from '@/helpers/journal/emotions';
import { moonSummary } from '@/helpers/sky/moonText';
import { onOneLine, passagesOf } from '@/helpers/text/quotes';
import { formatMoment } from '@/helpers/time/format';

import type { Format } from './format';
import { escapeHeading, escapeText } from './markdownEscape';
import type { BackupRow } from './read';

const bodyBlocks = (body: string): string[] =>
  passagesOf(body).map(({ isQuote, text }) =>
    escapeText(text)
      .split('\n')
      .map((line) => (isQuote ? '> ' : '') + line)
      .join('\n')
      // Two spaces keep a single line break.
      .replace(/([^\n])\n(?=[^\n])/g, '$1  \n'),
  );

const sectionOf = (
  { entry, isDraft, isEdit }: BackupRow,
  hour12: boolean,
): string => {
  const mark = isEdit ? ' (unsaved edit)' : ' (draft)';
  const title = escapeHeading(onOneLine(entry.title));
  const emotions = entry.emotions.map(
    (each) =>
      `${emotionLabel(each)}/5${each.primary && entry.emotions.length > 1 ? ' (primary)' : ''}`,
  );
  const blocks = [
    `## ${formatMoment(entry.entryAt, 'dddd D MMMM YYYY', hour12)}${isDraft ? mark : ''}`,
    title && `### ${title}`,
    `*${moonSummary(entry)}*`,
    emotions.join(', '),
    ...bodyBlocks(entry.body),
  ];
  return `\n${blocks.filter(Boolean).join('\n\n')}\n`;
};

export const MARKDOWN_FORMAT: Format = {
  extension: 'md',
  mimeType: 'text/markdown',
  restores: false,
  piecesOf: ({ rows, isIncomplete, hour12 }) => [
    () => '# Earthshine journal\n',
    () =>
      isIncomplete
        ? '\n**Incomplete: part of the journal could not be read.**\n'
        : '',
    ...rows.map((row) => () => sectionOf(row, hour12)),
  ],
};
