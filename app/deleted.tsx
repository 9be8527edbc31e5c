export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { RecentlyDeleted as default } from '@/templates/journal/RecentlyDeleted';
