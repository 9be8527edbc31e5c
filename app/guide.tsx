export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Guide as default } from '@/templates/onboarding/Guide';
