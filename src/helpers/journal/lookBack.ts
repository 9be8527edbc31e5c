import { promptsIn } from '@/helpers/inspiration/quoted';
import { phaseGap } from '@/helpers/sky/moon';
import { addDays, dayOf } from '@/helpers/time/wallTime';
import type { Entry, Moment } from '@/types/entry';

import { cycleOf, instantOf } from './entries';
import { entriesDated, firstBefore } from './order';

/** Of equals, the first. */
const nearestInPhase = (
  entries: readonly Entry[],
  moment: Moment,
): Entry | undefined => {
  const gaps = entries.map(({ phaseAngle }) =>
    phaseGap(phaseAngle, moment.phaseAngle),
  );
  return entries[gaps.indexOf(gaps.reduce((a, b) => Math.min(a, b), Infinity))];
};

/** The wanted entries at a moment's phase, from the latest earlier cycle that has any. */
const lastAtPhase = (
  entries: readonly Entry[],
  moment: Moment,
  isWanted: (entry: Entry) => boolean = () => true,
): Entry[] => {
  const own = cycleOf(moment);
  const found: Entry[] = [];
  for (
    let at = firstBefore(entries, instantOf(moment));
    at < entries.length;
    at += 1
  ) {
    const entry = entries[at];
    if (entry.phaseName !== moment.phaseName) continue;
    if (found.length && cycleOf(entry) < cycleOf(found[0])) break;
    if (isWanted(entry) && cycleOf(entry) < own) found.push(entry);
  }
  return found;
};

/** An entry at the same phase in an earlier cycle: one that answers one of the same prompts, or else any. */
export const lastTimeAtPhase = (
  entries: readonly Entry[],
  moment: Moment,
  promptIds: readonly string[],
): Entry | undefined => {
  const sharesPrompt = (entry: Entry): boolean =>
    promptsIn(entry).answered.some((id) => promptIds.includes(id));
  const alike = promptIds.length
    ? lastAtPhase(entries, moment, sharesPrompt)
    : [];
  return nearestInPhase(
    alike.length ? alike : lastAtPhase(entries, moment),
    moment,
  );
};

export interface LookBack {
  label: string;
  entry: Entry;
}

/** The first that there is of today's entry, one from a year ago and one from a cycle ago. */
export const lookBackFrom = (
  entries: readonly Entry[],
  now: Moment,
): LookBack | undefined => {
  const today = dayOf(now.entryAt);
  const yearAgo = `${Number(today.slice(0, 4)) - 1}${today.slice(4).replace('02-29', '02-28')}`;
  const cycleAgo = entriesDated(
    entries,
    addDays(today, -30),
    addDays(today, -29),
  );
  return [
    {
      label: 'Today’s entry',
      entry: entriesDated(entries, today, today).at(0),
    },
    {
      label: 'A year ago',
      entry: entriesDated(entries, yearAgo, yearAgo).at(0),
    },
    { label: 'One Moon ago', entry: nearestInPhase(cycleAgo, now) },
  ].find((each): each is LookBack => each.entry !== undefined);
};
