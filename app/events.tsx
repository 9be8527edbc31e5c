export { Events as default } from '@/templates/events/Events';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
