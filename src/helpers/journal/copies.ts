import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

import type { Copy, Draft, Writing } from '@/types/entry';

import { hasRecoverableText, readsTheSame } from './drafts';

export const isNewer = (a: Writing, b: Writing): boolean =>
  Date.parse(a.updatedAt) > Date.parse(b.updatedAt);

const wordsOf = ({ title, body }: Writing): string[] =>
  `${title} ${body}`.match(/[^\s\p{P}]+/gu) ?? [];

/** In order. The last may have been stored while it was half typed. */
const holdsWordsOf = (copy: Writing, other: Writing): boolean => {
  const wanted = wordsOf(other);
  let found = 0;
  for (const word of wordsOf(copy)) {
    const isLast = found === wanted.length - 1;
    if (isLast ? word.startsWith(wanted[found]) : word === wanted[found])
      found += 1;
  }
  return found === wanted.length;
};

/** Whether nothing is lost by keeping `copy` in place of `other`. */
const supersedes = (copy: Writing, other: Writing): boolean =>
  readsTheSame(copy, other) ||
  (isNewer(copy, other) && holdsWordsOf(copy, other));

/** Whether saving the draft may overwrite this version of its entry. */
export const mayReplace = (draft: Copy, entry: Writing): boolean => {
  const version = Date.parse(entry.updatedAt);
  if (draft.baseVersions.some((base) => Date.parse(base) === version))
    return true;
  if (!draft.isEdit) return supersedes(draft, entry);
  return !draft.baseVersions.length && !isNewer(entry, draft);
};

const familyOf = (id: string): string => id.slice(0, 13).padEnd(13, '0');

/**
 * The id of a copy that cannot keep its own: a version 8 UUID that starts like the
 * old id and ends in a hash of the text, so the same copy always gets the same one.
 */
const forkIdOf = ({ id, entryAt, title, body, emotions }: Writing): string => {
  const hex = bytesToHex(
    sha256(utf8ToBytes(JSON.stringify([id, entryAt, title, body, emotions]))),
  );
  return `${familyOf(id)}-8${hex.slice(0, 3)}-8${hex.slice(3, 6)}-${hex.slice(6, 18)}`;
};

export const isFork = (id: string): boolean => id[14] === '8';

const areRelated = (a: string, b: string): boolean =>
  a === b || ((isFork(a) || isFork(b)) && familyOf(a) === familyOf(b));

/** Whether the entry that a fork parted from has since come to hold it all. */
export const isAbsorbed = (fork: Draft, entries: readonly Writing[]): boolean =>
  !hasRecoverableText(fork) &&
  entries.some(
    (entry) => areRelated(entry.id, fork.id) && supersedes(entry, fork),
  );

const asUnfinished = (draft: Draft): Draft => ({ ...draft, isEdit: false });

export const forkOf = (draft: Draft): Draft => ({
  ...asUnfinished(draft),
  id: forkIdOf(draft),
  baseVersions: [],
});

/**
 * What a draft is beside the entry of its id, or with none: an edit, an unfinished
 * new entry, or null when the entry holds it all. The same object if nothing changes.
 */
export const besideEntry = (
  draft: Draft,
  entry: Writing | undefined,
): Draft | null => {
  if (!entry) return draft.isEdit ? asUnfinished(draft) : draft;
  if (readsTheSame(draft, entry)) {
    // An edit that is back where it began stays for its history, until Save adds a second version.
    const isUnsaved = draft.isEdit && draft.baseVersions.length === 1;
    return isUnsaved && hasRecoverableText(draft) ? draft : null;
  }
  if (!mayReplace(draft, entry))
    return supersedes(entry, draft) ? null : forkOf(draft);
  return draft.isEdit && draft.baseVersions.length
    ? draft
    : {
        ...draft,
        isEdit: true,
        baseVersions: [...new Set([...draft.baseVersions, entry.updatedAt])],
      };
};

/** The draft to store for a copy that arrives from elsewhere, or null when the journal has its words. */
export const onArrival = (
  copy: Draft,
  entries: readonly Writing[],
  drafts: readonly Draft[],
): Draft | null => {
  const related = [...entries, ...drafts].filter(({ id }) =>
    areRelated(id, copy.id),
  );
  const forkId = related.length ? forkIdOf(copy) : null;
  if (related.some((other) => other.id === forkId || supersedes(other, copy)))
    return null;

  const held = drafts.find(({ id }) => id === copy.id);
  if (held && supersedes(copy, held))
    return { ...copy, isEdit: held.isEdit, baseVersions: held.baseVersions };
  const placed = held
    ? forkOf(copy)
    : besideEntry(
        copy,
        entries.find(({ id }) => id === copy.id),
      );
  if (!placed || placed.id === copy.id) return placed;

  const earlier = drafts.find(
    (draft) =>
      !draft.isEdit && related.includes(draft) && supersedes(copy, draft),
  );
  return earlier ? { ...placed, id: earlier.id } : placed;
};
