export { Editor as default } from '@/templates/editor/Editor';
export { ScreenTrouble as ErrorBoundary } from '@/templates/Trouble';
