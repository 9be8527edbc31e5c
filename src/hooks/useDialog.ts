import type { RefObject } from 'react';
import { use, useEffect, useRef, useState } from 'react';
import type { View, ViewProps } from 'react-native';

import { captureFocus, focusPanel } from '@/services/focus.service';

import { useBack } from './useBack';
import { ExitingContext } from './usePanelMotion';

type PanelProps = ViewProps & { ref: RefObject<View | null> };

/**
 * Props that make a view a dialog, which Back and Escape close. Focus moves to it
 * as it opens, and back as it closes unless something else has taken it.
 */
export const useDialog = (
  label: string,
  onClose: () => void,
  takesFocus = true,
): PanelProps => {
  const ref = useRef<View>(null);
  const [focusOpener] = useState(captureFocus);

  const holdsFocus = !use(ExitingContext) && takesFocus;
  useEffect(() => {
    if (!holdsFocus) return undefined;
    focusPanel(ref.current);
    return focusOpener;
  }, [holdsFocus, focusOpener]);
  useBack(onClose);

  return {
    ref,
    role: 'dialog',
    'aria-label': label,
    tabIndex: -1,
    onAccessibilityEscape: onClose,
  };
};
