export { Onboarding as default } from '@/templates/onboarding/Onboarding';
