export { Terms as default } from '@/templates/legal/Legal';
