import { formatShare } from '@/helpers/text/words';
import { formatSpan } from '@/helpers/time/format';
import { MINUTE } from '@/helpers/time/wallTime';
import type { LunarDetails, PhaseName } from '@/types/sky';

import {
  nearestMajorPhase,
  nextMajorPhase,
  phaseAngleAt,
  phaseLabel,
  phaseNameOf,
} from './moon';

/** `Waxing Gibbous · 82% · Gemini` */
export const moonSummary = ({
  phaseName,
  illumination,
  moonSign,
}: LunarDetails): string =>
  `${phaseLabel(phaseName)} · ${formatShare(illumination)} · ${moonSign}`;

/** `3 d 15 h before the Full Moon` */
export const nearestPhaseText = (instant: number): string => {
  const { phaseName, at } = nearestMajorPhase(instant);
  const span = Math.abs(at - instant);
  const when =
    span < MINUTE
      ? 'At'
      : `${formatSpan(span)} ${at > instant ? 'before' : 'after'}`;
  return `${when} the ${phaseLabel(phaseName)}`;
};

const EXACT_WORDS: Partial<Record<PhaseName, string>> = {
  New: 'new',
  Full: 'full',
};

/** `Full Moon in 3 d 15 h`, or `Exactly full in 8 h` once the phase already has that name. */
export const countdownText = (now: number): string => {
  const { phaseName, at } = nextMajorPhase(now);
  const subject =
    phaseName === phaseNameOf(phaseAngleAt(now))
      ? `Exactly ${EXACT_WORDS[phaseName] ?? 'half lit'}`
      : phaseLabel(phaseName);
  return `${subject} in ${formatSpan(at - now)}`;
};
