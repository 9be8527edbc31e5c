import { linesOf } from '@/helpers/text/quotes';

/** Marks that are markup only when one that can open comes before one that can close. */
const PAIRS = [
  { marks: /\*/g, opener: /\*(?=[^ \t\n*])/, closer: /[^ \t\n]\*/ },
  { marks: /~/g, opener: /~(?=[^ \t\n~])/, closer: /[^ \t\n]~/ },
  { marks: /`/g, opener: /`(?!`)/, closer: /`/ },
  // Not inside a word.
  {
    marks: /(?<![a-z\d])_|_(?![a-z\d])/gi,
    opener: /(?<![a-z\d])_(?=[^ \t\n_])/i,
    closer: /[^ \t\n]_(?![a-z\d])/i,
  },
  // Many readers set $x$ as a formula.
  { marks: /\$/g, opener: /\$(?=[^ \t\n$])/, closer: /[^ \t\n]\$(?!\d)/ },
];

const anyOf = (patterns: RegExp[], flags: string): RegExp =>
  new RegExp(patterns.map(({ source }) => source).join('|'), flags);

const INLINE = anyOf(
  [
    /\\(?=[!-/:-@[-`{-~]|$)/, // An escape or a line break
    /\](?=[(:])/, // A link or its definition
    /<(?=[A-Za-z/!?]|[^\s<>]+>)/, // HTML or an address
    /&(?=#?\w+;)/, // An entity
  ],
  'gm',
);

/** Each matches up to the character to escape. */
const BLOCK = anyOf(
  [
    /^(?=>|```|~~~)/, // A quote or a fence
    /^(?=(#{1,6}|[-+*])([ \t]|$))/, // A heading or a bullet
    /^\d+(?=[.)]([ \t]|$))/, // A numbered item
    /^(?=[-=_*|:][-=_*|: \t]*$)/, // A rule, or the line under a heading or a table's head
  ],
  '',
);

const escapeInline = (paragraph: string): string =>
  PAIRS.reduce(
    (text, { marks, opener, closer }) => {
      const at = text.search(opener);
      return at >= 0 && closer.test(text.slice(at + 1))
        ? text.replace(marks, '\\$&')
        : text;
    },
    paragraph.replace(INLINE, '\\$&'),
  );

const escapeLineStart = (line: string): string =>
  line
    .replace(BLOCK, '$&\\')
    // An indent would make a code block.
    .replace(/^[ \t]+/, (indent) =>
      indent.replace(/\t/g, '    ').replace(/ /g, '\u00a0'),
    );

/** A person's text, such that Markdown shows it as typed and it stays easy to read unrendered. */
export const escapeText = (text: string): string =>
  linesOf(text)
    .map((line) => line.trimEnd())
    .join('\n')
    .split('\n\n')
    .map((paragraph) =>
      escapeInline(paragraph).split('\n').map(escapeLineStart).join('\n'),
    )
    .join('\n\n');

/** The same for the one line of a heading, which would lose a closing `#`. */
export const escapeHeading = (line: string): string =>
  escapeInline(line).replace(/(^| )(?=#+$)/, '$&\\');
