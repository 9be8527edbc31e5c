export { Editor as default } from '@/templates/editor/Editor';
export { ScreenErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';
