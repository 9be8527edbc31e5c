export { Home as default } from '@/templates/home/Home';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
