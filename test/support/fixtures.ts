import { randomUUID } from 'node:crypto';

import { PHASE_PROMPTS } from '@/content/prompts';
import { draftOf } from '@/helpers/journal/drafts';
import { stampWithMoon } from '@/helpers/journal/entries';
import { centreAngleOf } from '@/helpers/sky/moon';
import { wallTimeAt } from '@/helpers/time/wallTime';
import { DEFAULT_PREFERENCES } from '@/types/preferences';

/** A Monday evening in Lisbon: Waxing Gibbous, 82%, in Gemini. */
export const TONIGHT = '2027-01-18T21:10:00+00:00';

/** Emotions by name, the first one primary. */
export const feeling = (...names) =>
  names.map((emotion, index) => ({
    emotion,
    intensity: 3,
    primary: index === 0,
  }));

export const anEntry = ({ entryAt = TONIGHT, ...fields } = {}) => {
  const createdAt = new Date(entryAt).toISOString();
  return stampWithMoon({
    id: randomUUID(),
    createdAt,
    updatedAt: createdAt,
    entryAt,
    title: '',
    body: 'A quiet day.',
    promptId: null,
    emotions: [],
    ...fields,
  });
};

export const aDraft = ({
  place = {},
  isEdit = false,
  baseVersions = [],
  ...fields
} = {}) => {
  const draft = draftOf(anEntry(fields), isEdit, baseVersions);
  return { ...draft, place: { ...draft.place, ...place } };
};

const SUBSCRIBED = {
  active: true,
  plan: 'annual',
  expiresAt: '2199-01-01T00:00:00.000Z',
  checkedAt: '2027-01-01T00:00:00.000Z',
};

/** What storage holds for a subscriber who has been through onboarding, by key. */
export const storedJournal = ({
  entries = [],
  drafts = [],
  profile = {},
  settings = {},
  entitlement = SUBSCRIBED,
} = {}) => {
  const values = {
    preferences: {
      ...DEFAULT_PREFERENCES,
      profile: { ...DEFAULT_PREFERENCES.profile, onboarded: true, ...profile },
      settings: { ...DEFAULT_PREFERENCES.settings, ...settings },
    },
    ...(entitlement && { entitlement }),
  };
  for (let at = 0; at < entries.length; at += 25)
    values[`page:0:${at / 25}`] = entries.slice(at, at + 25);
  for (const draft of drafts) values[`draft:${draft.id}`] = draft;
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      `earthshine:${name}`,
      JSON.stringify({ version: 1, value }),
    ]),
  );
};

export const LISBON = {
  name: 'Lisbon',
  lat: 38.72,
  lon: -9.14,
  tz: 'Europe/Lisbon',
  source: 'manual',
};

/** One of tonight's prompts. */
export const PROMPT = PHASE_PROMPTS.find(
  ({ id }) => id === 'prompt-cannot-be-hurried',
);

const NEW_MOON = Date.parse('2026-12-09T00:52:00Z');
const CYCLE = 29.53059 * 86_400_000;

/** Entries at one phase, a cycle apart, going back from last December. */
export const entriesAt = (phaseName, count, ...emotions) =>
  Array.from({ length: count }, (_, cyclesAgo) =>
    anEntry({
      entryAt: wallTimeAt(
        NEW_MOON + (centreAngleOf(phaseName) / 360 - cyclesAgo) * CYCLE,
        0,
      ),
      emotions: feeling(...emotions),
    }),
  );
