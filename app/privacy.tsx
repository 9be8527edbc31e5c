export { Privacy as default } from '@/templates/legal/Legal';
