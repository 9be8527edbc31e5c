import * as fc from 'fast-check';
import MarkdownIt from 'markdown-it';

import { SEEDED } from '../../../test/support/arbitraries';
import { exportText } from '../../../test/support/backups';
import { anEntry, feeling } from '../../../test/support/fixtures';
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

test('nothing that a person typed becomes markup', () => {
  const reader = new MarkdownIt({ html: true });
  const typed = fc
    .array(
      fc.constantFrom(
        ...'\n\n\r \t*_`#-+=|\\~!a',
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
    { ...SEEDED, numRuns: 500 },
  );
});
