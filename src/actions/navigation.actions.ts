import { router } from 'expo-router';

import { useSubscriptionStore } from '@/stores/subscription.store';

/** A route carries ids, never text. */
export type EditorRequest = {
  /** A draft or a saved entry. Without it, the draft that Write resumes or a fresh page. */
  id?: string;
  /** A prompt, reflection or sky event to carry in. */
  carry?: string;
};

/** The one way into the Editor. */
export const openEditor = (params: EditorRequest = {}): void =>
  router.navigate({ pathname: '/editor', params });

export const openEntry = (id: string): void =>
  router.navigate({ pathname: '/entry/[id]', params: { id } });

/** Home, or whatever stands before it. */
export const firstRoute = (): '/' | '/paywall' =>
  useSubscriptionStore.getState().hasAccess ? '/' : '/paywall';

/** Back, or to the first screen when a link opened this one with nothing under it. */
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace(firstRoute());
