export { App as default } from '@/templates/App';
export { AppTrouble as ErrorBoundary } from '@/templates/Trouble';

// A screen opened by a link has the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
