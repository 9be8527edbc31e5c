export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Settings as default } from '@/templates/settings/Settings';
