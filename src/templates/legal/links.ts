import { router } from 'expo-router';

export const openPrivacy = (): void => router.navigate('/privacy');

export const openTerms = (): void => router.navigate('/terms');
