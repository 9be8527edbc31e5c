export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Events as default } from '@/templates/events/Events';
