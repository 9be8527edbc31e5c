/** Also Tailwind's palette: `bg-panel`, `text-muted`, `border-line`. */
export const colors = {
  page: '#0a0a0a',
  panel: '#171717',
  line: '#262626',
  raised: '#262626',
  handle: '#525252',
  field: '#000000',
  ink: '#ffffff',
  soft: '#d1d5db',
  muted: '#9ca3af',
  action: '#166534',
  chosen: '#14301f',
  link: '#4ade80',
  danger: '#991b1b',
  warning: '#fca5a5',
  chart: '#88ad75',
  quote: '#bcd6ad',
  sun: '#ee7777',
  moon: '#e5e7eb',
} as const;

export const emotionColors = {
  joy: '#facc15',
  calm: '#5eead4',
  gratitude: '#fdba74',
  hope: '#86efac',
  sadness: '#60a5fa',
  anxiety: '#c084fc',
  anger: '#f87171',
  tiredness: '#a8a29e',
  love: '#f9a8d4',
  curiosity: '#e0f2fe',
} as const;
