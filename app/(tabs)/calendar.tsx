export { Calendar as default } from '@/templates/calendar/Calendar';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
