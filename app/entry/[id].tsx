export { EntrySheet as default } from '@/templates/journal/EntrySheet';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
