export { NotFound as default } from '@/templates/NotFound';
