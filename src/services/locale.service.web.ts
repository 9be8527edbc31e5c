import { getCalendars } from 'expo-localization';

import type * as native from './locale.service';

const { hour12 } = new Intl.DateTimeFormat(navigator.language, {
  hour: 'numeric',
}).resolvedOptions();

export const phoneZone: typeof native.phoneZone = () =>
  new Intl.DateTimeFormat().resolvedOptions().timeZone;

export const usesHour12: typeof native.usesHour12 = () => hour12 === true;

// A browser counts from Monday as 1, where a phone counts from Sunday.
export const firstWeekday: typeof native.firstWeekday = () =>
  (getCalendars()[0].firstWeekday ?? 1) % 7;

export const textScale: typeof native.textScale = () =>
  parseFloat(getComputedStyle(document.documentElement).fontSize) / 16;
