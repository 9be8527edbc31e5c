import { formatShare } from '@/helpers/text/words';
import { formatSpan } from '@/helpers/time/format';
import { MINUTE } from '@/helpers/time/wallTime';
import type { LunarDetails } from '@/types/sky';

import { nearestMajorPhase, nextMajorPhase, phaseLabel } from './moon';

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

/** `Full Moon in 3 d 15 h` */
export const countdownText = (now: number): string => {
  const { phaseName, at } = nextMajorPhase(now);
  return `${phaseLabel(phaseName)} in ${formatSpan(at - now)}`;
};
