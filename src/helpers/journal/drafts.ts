import { linesOf, ownWords } from '@/helpers/text/quotes';
import { HOUR, phoneTime } from '@/helpers/time/wallTime';
import type { Draft, Selection, Writing } from '@/types/entry';
import { NO_HISTORY } from '@/types/entry';

import { writingOf } from './entries';

/** Older drafts wait in the Journal, so tonight's words are not filed under last week. */
const RESUME_WITHIN = 6 * HOUR;

const WORTH_RECOVERING = 100;

export const caretAt = (offset: number): Selection => ({
  start: offset,
  end: offset,
});

/** A draft of this writing, with the caret at its end. */
export const draftOf = (
  writing: Writing,
  isEdit: boolean,
  baseVersions: string[] = [],
): Draft => ({
  ...writingOf(writing),
  isEdit,
  baseVersions,
  history: NO_HISTORY,
  place: {
    focus: 'body',
    title: caretAt(writing.title.length),
    body: caretAt(writing.body.length),
    scroll: 0,
  },
});

/** The time of a change. It always moves on, even when the clock has gone back, since it tells versions apart. */
export const nextVersion = ({ updatedAt }: Writing, now: number): string =>
  new Date(Math.max(now, Date.parse(updatedAt) + 1)).toISOString();

export const blankDraft = (id: string, now: number): Draft => {
  const createdAt = new Date(now).toISOString();
  return draftOf(
    {
      id,
      createdAt,
      updatedAt: createdAt,
      entryAt: phoneTime(now),
      title: '',
      body: '',
      promptId: null,
      emotions: [],
    },
    false,
  );
};

export const asTitle = (text: string): string => linesOf(text).join(' ');

/**
 * A restored draft as the fields can hold it: a browser counts a CRLF as one character,
 * which would put the caret out. One with a history came from the fields.
 */
export const withPlainLineEnds = (draft: Draft): Draft => {
  const { undo, redo } = draft.history;
  const title = asTitle(draft.title);
  const body = linesOf(draft.body).join('\n');
  return undo.length ||
    redo.length ||
    (title === draft.title && body === draft.body)
    ? draft
    : { ...draft, title, body };
};

export const isBlank = ({ title, body, emotions }: Writing): boolean =>
  !title.trim() && !body.trim() && !emotions.length;

/** Whether the two would read the same. */
export const readsTheSame = (a: Writing, b: Writing): boolean =>
  a.title === b.title &&
  a.body === b.body &&
  a.entryAt === b.entryAt &&
  JSON.stringify(a.emotions) === JSON.stringify(b.emotions);

/** Whether Undo or Redo could bring back much writing. A quote can simply be carried again. */
export const hasRecoverableText = ({
  history: { undo, redo },
}: Draft): boolean =>
  [
    ...undo.map(({ inserted }) => inserted),
    ...redo.map(({ inserted }) => ownWords(inserted)),
  ].join('').length >= WORTH_RECOVERING;

/** A draft is kept once it says something that `origin`, the untouched Editor, did not, or has said much. */
export const isWorthKeeping = (draft: Draft, origin: Writing | null): boolean =>
  ((draft.isEdit || !isBlank(draft)) &&
    !(origin && readsTheSame(draft, origin))) ||
  hasRecoverableText(draft);

export const lastTouchedFirst = (drafts: readonly Draft[]): Draft[] =>
  [...drafts].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

/** The unfinished new entries that Write may pick up again, the latest first. */
export const recentDrafts = (drafts: readonly Draft[], now: number): Draft[] =>
  lastTouchedFirst(drafts).filter(
    ({ isEdit, updatedAt }) =>
      !isEdit && Math.abs(now - Date.parse(updatedAt)) <= RESUME_WITHIN,
  );

export const draftLabel = ({ isEdit }: Pick<Draft, 'isEdit'>): string =>
  isEdit ? 'Draft of an edit' : 'Draft';
