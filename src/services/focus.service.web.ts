import type * as native from './focus.service';

export const focusPanel: typeof native.focusPanel = (panel) => {
  if (panel instanceof HTMLElement && !panel.matches(':focus-within'))
    panel.focus({ preventScroll: true });
};

export const captureFocus: typeof native.captureFocus = () => {
  const opener = document.activeElement;
  return () => {
    const isFocusLost = document.activeElement === document.body;
    if (isFocusLost && opener instanceof HTMLElement)
      opener.focus({ preventScroll: true });
  };
};

export const spaceKeyProps: typeof native.spaceKeyProps = (onPress) => ({
  onKeyDown: (event: KeyboardEvent) => {
    if (event.key !== ' ') return;
    event.preventDefault();
    onPress();
  },
});
