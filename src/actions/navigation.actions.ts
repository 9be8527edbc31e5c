import { router } from 'expo-router';

import { useReaderStore } from '@/stores/reader.store';
import { useSubscriptionStore } from '@/stores/subscription.store';

/** A route carries ids, never text. */
export type EditorRequest = {
  /** A draft or a saved entry. Without it, the draft that Write resumes or a fresh page. */
  id?: string;
  /** A prompt, reflection or sky event to carry in. */
  carry?: string;
  /** A past day to write for. */
  day?: string;
};

/** The one way into the Editor. */
export const openEditor = (params: EditorRequest = {}): void =>
  router.navigate({ pathname: '/editor', params });

/** Earlier and Later follow `ids`, or else the whole journal. */
export const openEntry = (id: string, ids?: readonly string[]): void => {
  useReaderStore.setState({ id, ids });
  router.navigate({ pathname: '/entry/[id]', params: { id } });
};

/** Home, or whatever stands before it. */
export const firstRoute = (): '/' | '/paywall' =>
  useSubscriptionStore.getState().hasAccess ? '/' : '/paywall';

/** Back, or to the first screen when a link opened this one with nothing under it. */
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace(firstRoute());
