export { Calendar as default } from '@/templates/calendar/Calendar';
export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
