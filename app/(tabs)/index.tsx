export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { Home as default } from '@/templates/home/Home';
