export { Guide as default } from '@/templates/onboarding/Guide';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
