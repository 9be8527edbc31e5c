import type { ReactElement } from 'react';
import { useEffect } from 'react';
import { View } from 'react-native';

import { extendTapGuard, TAP_REACH } from '@/actions/tap.actions';
import { KEEPS_FOCUS } from '@/services/focus.service';
import { useTapStore } from '@/stores/tap.store';

/** Lies over the spot just tapped, so that a second tap reaches nothing that the first uncovered, text included. */
export const TapGuard = (): ReactElement | null => {
  const tap = useTapStore((state) => state.tap);

  // Drawing what the tap opened must not use up the time.
  useEffect(() => {
    if (tap) extendTapGuard();
  }, [tap]);

  return (
    tap && (
      <View
        {...KEEPS_FOCUS}
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        onResponderGrant={extendTapGuard}
        className="absolute"
        style={{
          left: tap.pageX - TAP_REACH,
          top: tap.pageY - TAP_REACH,
          width: 2 * TAP_REACH,
          height: 2 * TAP_REACH,
        }}
      />
    )
  );
};
