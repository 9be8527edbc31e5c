import { router } from 'expo-router';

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

/** Back, or Home when a link opened this screen with nothing under it. */
export const goBack = (): void =>
  router.canGoBack() ? router.back() : router.replace('/');
