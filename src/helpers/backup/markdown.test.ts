import * as fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { SEEDED } from '../../../test/support/arbitraries';
import { exportText } from '../../../test/support/backups';
import { aDraft, anEntry, feeling } from '../../../test/support/fixtures';
import { MARKDOWN_FORMAT } from './markdown';

const exported = (fields) =>
  exportText(MARKDOWN_FORMAT, { entries: [anEntry(fields)] });

test('an entry reads as its date, Moon, emotions and text, with quotes as quotes', () => {
  expect(
    exported({
      title: 'Home',
      body: 'Rain, at last.\n> Why?\nBecause.',
      emotions: feeling('calm', 'hope'),
    }),
  ).toBe(
    [
      '# Earthshine journal',
      '## Monday 18 January 2027, 21:10',
      '### Home',
      '*Waxing Gibbous · 82% · Gemini*',
      'Calm 3/5 (primary), Hope 3/5',
      'Rain, at last.',
      '> Why?',
      'Because.\n',
    ].join('\n\n'),
  );
});

test('a draft and an unsaved edit are each marked as such', () => {
  const text = exportText(MARKDOWN_FORMAT, {
    entries: [anEntry()],
    drafts: [aDraft(), aDraft({ isEdit: true })],
  });
  expect(text.match(/(?<=^## .*\d\d:\d\d).*/gm)).toEqual([
    '',
    ' (draft)',
    ' (unsaved edit)',
  ]);
});

const bodyOf = (body) => exported({ body }).split('Gemini*\n\n')[1].trimEnd();

test.each([
  'Coffee was $5, lunch $12, and the rest $5-$10.',
  'See https://example.com/~a/b_c_d?e=1&f=2#g, www.example.com or me@example.com',
  '2 * 3 * 4, f*** it, a footnote* and snake_case_name',
  'Ran ~5 km in ~30 min [I think] <3 :-) ^_^',
  '#grateful, A|B, 3 > 2 < 4, R&D, C:\\Users',
  '-5 degrees',
  '3.5 hours',
  '*one paragraph\n\nand another*',
])('%j is written as it was typed', (body) => {
  expect(bodyOf(body)).toBe(body);
});

test.each([
  ['*really*', '\\*really\\*'],
  ['_a_ b_c', '\\_a\\_ b_c'],
  ['$x$', '\\$x\\$'],
  ['~a~', '\\~a\\~'],
  ['1984. A year', '1984\\. A year'],
  ['# Not a heading', '\\# Not a heading'],
  ['\t\u3000満月', `${'\u00a0'.repeat(4)}\u3000満月`],
])('%j would be markup, and is written as %j', (body, written) => {
  expect(bodyOf(body)).toBe(written);
});

test('nothing that a person typed becomes markup', () => {
  const reader = new MarkdownIt({ html: true });
  const typed = fc
    .array(
      fc.constantFrom(
        ...'\n\n\r \t*_`#-+=|\\~!a\u3000\u00a0[]()<>:$é',
        '**',
        '__',
        '~~',
        '---',
        '<1@a.b>',
        '    ',
        '1. ',
        '2)',
        '<b>',
        '>x',
        '&amp;',
        '[a](b)',
        '[a]: b',
        ':-',
        '```',
        'http://a.b',
      ),
      { maxLength: 30 },
    )
    .map((parts) => parts.join(''));
  const bare = (text) => text.replace(/\s/g, '');

  fc.assert(
    fc.property(typed, typed, (title, body) => {
      const html = reader.render(exported({ title: `T${title}`, body }));
      const [, shownTitle, shownBody] = html.match(
        /<h3>(.*)<\/h3>\n<p><em>.*?<\/em><\/p>(.*)/s,
      );
      expect(bare(shownTitle)).toBe(bare(reader.utils.escapeHtml(`T${title}`)));
      expect(bare(shownBody.replace(/<\/?p>|<br>/g, ''))).toBe(
        bare(reader.utils.escapeHtml(body)),
      );
    }),
    { ...SEEDED, numRuns: 2000 },
  );
});
