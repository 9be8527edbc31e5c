export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Patterns as default } from '@/templates/patterns/Patterns';
