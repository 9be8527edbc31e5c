import type { ReactElement } from 'react';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useHasSheet } from '@/hooks/useDraft';
import { useIsWide } from '@/hooks/useLayout';
import { KEEPS_FOCUS } from '@/services/focus.service';
import { textScale } from '@/services/locale.service';
import { Inspiration } from '@/templates/inspiration/Inspiration';
import { ToastOutlet } from '@/templates/ToastOutlet';

import { EditorHeader } from './EditorHeader';
import { EditorNote } from './EditorNote';
import { EditorProblem } from './EditorProblem';
import { EditorToolbar } from './EditorToolbar';
import { MoonBar } from './MoonBar';
import { ReflectionBar } from './ReflectionBar';
import { WritingArea } from './WritingArea';

/** Below this height, as above a phone's keyboard, the Moon moves into the header and the title gives way. */
const ROOMY_FROM = 560;
/** The same, with Inspiration open under the writing. */
const ROOMY_WITH_SHEET_FROM = 800;

export const EditorLayout = (): ReactElement => {
  const isWide = useIsWide();
  const hasSheet = useHasSheet();
  const [fontScale] = useState(textScale);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const isCompact =
    height < (hasSheet ? ROOMY_WITH_SHEET_FROM : ROOMY_FROM) * fontScale;

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className={`flex-1 web:overflow-clip ${isWide ? 'flex-row' : 'flex-col'}`}
    >
      <View className="flex-1">
        <View className="w-full max-w-reading flex-1 self-center">
          <EditorHeader isCompact={isCompact} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="max-h-[55%] grow-0"
            contentContainerClassName="gap-2 px-4"
          >
            <EditorProblem />
            <MoonBar isCompact={isCompact} />
          </ScrollView>
          {!hasSheet && <EditorNote isCompact={isCompact} />}
          <WritingArea isCompact={isCompact} />
          <ToastOutlet />
        </View>
        {/* It stays mounted under the sheet, so a carry need not build it again. */}
        <View {...KEEPS_FOCUS} style={{ display: hasSheet ? 'none' : 'flex' }}>
          <ReflectionBar />
          <EditorToolbar />
        </View>
      </View>
      <Inspiration />
    </View>
  );
};
