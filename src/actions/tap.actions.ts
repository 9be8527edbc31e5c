import type { Tap } from '@/stores/tap.store';
import { useTapStore } from '@/stores/tap.store';

const DOUBLE_TAP_MS = 450;

/** How far a thumb strays between the halves of a double tap. */
export const TAP_REACH = 22;

let timer: ReturnType<typeof setTimeout> | undefined;

/** Guards the last tap's spot for a while longer. */
export const extendTapGuard = (): void => {
  clearTimeout(timer);
  timer = setTimeout(() => useTapStore.setState({ tap: null }), DOUBLE_TAP_MS);
};

/** Says whether a press counts. One from a keyboard or a screen reader has no position, and always does. */
export const registerTap = (
  { pageX, pageY }: Partial<Tap>,
  repeats: boolean,
): boolean => {
  if (!pageX || !pageY) return true;
  const { tap } = useTapStore.getState();
  if (
    tap &&
    Math.max(Math.abs(tap.pageX - pageX), Math.abs(tap.pageY - pageY)) <
      TAP_REACH
  )
    return false;
  useTapStore.setState({ tap: repeats ? null : { pageX, pageY } });
  extendTapGuard();
  return true;
};
