import { linesOf } from '@/helpers/text/quotes';
import { HOUR, phoneInstant, phoneTime } from '@/helpers/time/wallTime';
import type { Draft, Selection, Writing } from '@/types/entry';
import { NO_HISTORY } from '@/types/entry';

import { writingOf } from './entries';

/** Older drafts wait in the Journal, so tonight's words are not filed under last week. */
const RESUME_WITHIN = 6 * HOUR;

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

/** A browser's text field counts a CRLF as one character, which would put the caret out. */
export const withPlainLineEnds = <T extends Writing>(writing: T): T =>
  writing.body.includes('\r')
    ? { ...writing, body: linesOf(writing.body).join('\n') }
    : writing;

export const isBlank = ({ title, body, emotions }: Writing): boolean =>
  !title.trim() && !body.trim() && !emotions.length;

/** Whether the two would read the same. */
export const readsTheSame = (a: Writing, b: Writing): boolean =>
  a.title === b.title &&
  a.body === b.body &&
  a.entryAt === b.entryAt &&
  JSON.stringify(a.emotions) === JSON.stringify(b.emotions);

/** A draft is kept once it says something that `origin`, the untouched Editor, did not. */
export const isWorthKeeping = (draft: Draft, origin: Writing | null): boolean =>
  (draft.isEdit || !isBlank(draft)) && !(origin && readsTheSame(draft, origin));

export const lastTouchedFirst = (drafts: readonly Draft[]): Draft[] =>
  [...drafts].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt));

/** The unfinished new entry that Write picks up again. */
export const draftToResume = (
  drafts: readonly Draft[],
  now: number,
): Draft | undefined =>
  lastTouchedFirst(drafts).find(
    ({ isEdit, updatedAt }) =>
      !isEdit && Math.abs(now - Date.parse(updatedAt)) <= RESUME_WITHIN,
  );

/** A new entry takes the phone's offset on the chosen date; an edit keeps its own. */
export const movedEntryAt = (
  draft: Draft,
  day: string,
  clock: string,
): string => {
  const offsetFrom = draft.isEdit
    ? draft.entryAt
    : phoneTime(phoneInstant(day, clock));
  return `${day}T${clock}:00${offsetFrom.slice(-6)}`;
};
