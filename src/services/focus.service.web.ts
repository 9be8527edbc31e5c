import type * as native from './focus.service';

export const focusPanel: typeof native.focusPanel = (panel) => {
  if (panel instanceof HTMLElement && !panel.matches(':focus-within'))
    panel.focus({ preventScroll: true });
};

export const captureFocus: typeof native.captureFocus = () => {
  const opener = document.activeElement;
  return () => {
    const isFocusLost = document.activeElement?.matches('body, [inert] *');
    if (isFocusLost && opener instanceof HTMLElement)
      opener.focus({ preventScroll: true });
  };
};

export const KEEPS_FOCUS: typeof native.KEEPS_FOCUS = {
  onMouseDown: (event: Event) => event.preventDefault(),
};

export const spaceKeyProps: typeof native.spaceKeyProps = (onPress) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
