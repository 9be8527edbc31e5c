export { Patterns as default } from '@/templates/patterns/Patterns';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
