import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { closeInspiration } from '@/actions/editor/edits.actions';
import { Exiting } from '@/components/Exiting';
import { SheetHeader } from '@/components/SheetHeader';
import { useDialog } from '@/hooks/useDialog';
import { useIsWide } from '@/hooks/useLayout';
import { useIsDrawn, usePanelMotion } from '@/hooks/usePanelMotion';
import { useEditorStore } from '@/stores/editor.store';

import { Library } from './Library';

/** A sheet under the writing, or on wide screens a pane beside it that stays open. */
const Panel = (): ReactElement => {
  const isSheet = !useIsWide();
  const { bottom } = useSafeAreaInsets();
  const panel = useDialog('Inspiration', closeInspiration, isSheet);
  const { swipe, panelStyle } = usePanelMotion(isSheet, closeInspiration);

  return (
    <Animated.View style={[{ flex: 1 }, panelStyle]}>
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
export const Inspiration = (): ReactElement | null => {
  const isOpen = useEditorStore((state) => state.isInspirationOpen);
  const size = useIsWide() ? 'h-full w-[44%] max-w-[380px]' : 'h-[60%] w-full';

  // The writing has its room back at once, while the panel eases out over it.
  return useIsDrawn(isOpen) ? (
    <View
      className={`${size} ${isOpen ? '' : 'pointer-events-none absolute bottom-0 right-0'}`}
    >
      <Exiting when={!isOpen}>
        <Panel />
      </Exiting>
    </View>
  ) : null;
};
