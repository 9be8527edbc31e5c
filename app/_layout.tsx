export { App as default } from '@/templates/App';
export { AppErrorBoundary as ErrorBoundary } from '@/templates/ErrorScreen';

// A screen opened by a link has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
