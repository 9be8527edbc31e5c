export { Settings as default } from '@/templates/settings/Settings';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
