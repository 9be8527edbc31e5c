export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Journal as default } from '@/templates/journal/Journal';
