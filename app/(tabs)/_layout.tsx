export { AppTabs as default } from '@/templates/AppTabs';
