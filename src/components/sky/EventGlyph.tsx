import type { ComponentProps, ReactElement } from 'react';

import { Icon } from '@/components/Icon';
import { Moon } from '@/components/moon/Moon';
import { centreAngleOf, phaseLabel } from '@/helpers/sky/moon';
import type { SkyEvent, SkyEventType } from '@/types/sky';
import { PHASE_NAMES } from '@/types/sky';

const ICONS: Partial<Record<SkyEventType, ComponentProps<typeof Icon>>> = {
  lunar_eclipse: { name: 'circle-opacity', tone: 'sun' },
  solar_eclipse: { name: 'circle-double', tone: 'sun' },
  meteor_shower: { name: 'star-shooting-outline', tone: 'quote' },
  equinox: { name: 'theme-light-dark', tone: 'sun' },
  solstice: { name: 'white-balance-sunny', tone: 'sun' },
};

const ANGLES_BY_LABEL = Object.fromEntries(
  PHASE_NAMES.map((name) => [phaseLabel(name), centreAngleOf(name)]),
);

interface EventGlyphProps {
  event: SkyEvent;
  size: number;
}

/** Decoration: the event is always named beside it. */
export const EventGlyph = ({ event, size }: EventGlyphProps): ReactElement => {
  const icon = ICONS[event.type];
  return icon ? (
    <Icon {...icon} size={size} />
  ) : (
    <Moon phaseAngle={ANGLES_BY_LABEL[event.name]} size={size} />
  );
};
