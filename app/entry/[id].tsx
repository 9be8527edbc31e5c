export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
export { EntrySheet as default } from '@/templates/journal/EntrySheet';
