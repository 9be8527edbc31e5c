/** In cycle order, 45° apart from New at 0°. */
export const PHASE_NAMES = [
  'New',
  'Waxing Crescent',
  'First Quarter',
  'Waxing Gibbous',
  'Full',
  'Waning Gibbous',
  'Last Quarter',
  'Waning Crescent',
] as const;
export type PhaseName = (typeof PHASE_NAMES)[number];

/** In ecliptic order, 30° apart from Aries at 0°. */
export const ZODIAC_SIGNS = [
  'Aries',
  'Taurus',
  'Gemini',
  'Cancer',
  'Leo',
  'Virgo',
  'Libra',
  'Scorpio',
  'Sagittarius',
  'Capricorn',
  'Aquarius',
  'Pisces',
] as const;
export type ZodiacSign = (typeof ZODIAC_SIGNS)[number];

export const CHINESE_SIGNS = [
  'Rat',
  'Ox',
  'Tiger',
  'Rabbit',
  'Dragon',
  'Snake',
  'Horse',
  'Goat',
  'Monkey',
  'Rooster',
  'Dog',
  'Pig',
] as const;
export type ChineseSign = (typeof CHINESE_SIGNS)[number];

export const SKY_EVENT_TYPES = [
  'full_moon',
  'new_moon',
  'quarter',
  'lunar_eclipse',
  'solar_eclipse',
  'meteor_shower',
  'equinox',
  'solstice',
] as const;
export type SkyEventType = (typeof SKY_EVENT_TYPES)[number];

export interface LunarDetails {
  /** Degrees from New, 0 up to 360. */
  phaseAngle: number;
  phaseName: PhaseName;
  /** The lit share of the disc, 0 to 1. */
  illumination: number;
  moonSign: ZodiacSign;
}

/** The exact instant of a New, First Quarter, Full or Last Quarter Moon. */
export interface MajorPhase {
  phaseName: PhaseName;
  at: number;
}

/** Times are milliseconds since 1970. */
export interface SkyEvent {
  /** Stable for good, since entries store it. */
  id: string;
  type: SkyEventType;
  start: number;
  peak: number;
  end: number | null;
  name: string;
  zhr: number | null;
}
