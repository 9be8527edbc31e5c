import type { RefObject } from 'react';
import { useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';

import { focusPanel, rememberFocus } from '@/services/focus.service';

/** Moves focus to a panel as it opens, and back as it closes unless something else has taken it. */
export const useDialogFocus = (isModal = true): RefObject<View | null> => {
  const panel = useRef<View>(null);
  const [focusOpener] = useState(rememberFocus);

  useEffect(() => {
    if (!isModal) return undefined;
    focusPanel(panel.current);
    return focusOpener;
  }, [isModal, focusOpener]);

  return panel;
};
