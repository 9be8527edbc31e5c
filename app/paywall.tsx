export { Paywall as default } from '@/templates/paywall/Paywall';
