import type { RefObject } from 'react';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { View } from 'react-native';

import { focusPanel, rememberFocus } from '@/services/focus.service';

/** Moves focus to a panel as it opens. As it closes, focus goes back, or to `returnFocus`. */
export const useDialogFocus = (
  returnFocus?: () => void,
): RefObject<View | null> => {
  const panel = useRef<View>(null);
  const [focusOpener] = useState(rememberFocus);
  const onClosed = useEffectEvent(returnFocus ?? focusOpener);

  useEffect(() => {
    focusPanel(panel.current);
    return () => onClosed();
  }, []);

  return panel;
};
