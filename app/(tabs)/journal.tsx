export { Journal as default } from '@/templates/journal/Journal';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
