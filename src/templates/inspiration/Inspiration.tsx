import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeInspiration } from '@/actions/editor/edits.actions';
import { SheetHeader } from '@/components/SheetHeader';
import { useDialog } from '@/hooks/useDialog';
import { useIsWide } from '@/hooks/useLayout';
import { useSwipeDown } from '@/hooks/useSwipeDown';
import { useEditorStore } from '@/stores/editor.store';

import { Library } from './Library';

const AS_SHEET = { height: '60%' } as const;
const AS_PANE = { width: '44%', maxWidth: 380 } as const;

/** A sheet under the writing, or on wide screens a pane beside it that stays open. */
const Panel = (): ReactElement => {
  const isSheet = !useIsWide();
  const { bottom } = useSafeAreaInsets();
  const panel = useDialog('Inspiration', closeInspiration, isSheet);
  const { swipe, dragStyle } = useSwipeDown(isSheet, closeInspiration);

  return (
    <Animated.View style={[isSheet ? AS_SHEET : AS_PANE, dragStyle]}>
      <View
        {...panel}
        className={`flex-1 border-line bg-panel web:outline-none ${isSheet ? 'rounded-t-2xl' : 'border-l'}`}
        style={{ paddingBottom: bottom }}
      >
        <SheetHeader
          title="Inspiration"
          closeLabel="Close inspiration"
          onClose={closeInspiration}
          swipe={swipe}
          hasHandle={isSheet}
        />
        <Library />
      </View>
    </Animated.View>
  );
};

/** A plain view in the Editor's own tree, so that the text field is never remounted. */
export const Inspiration = (): ReactElement | null =>
  useEditorStore((state) => state.isInspirationOpen) ? <Panel /> : null;
