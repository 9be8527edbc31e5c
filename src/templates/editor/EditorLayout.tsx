import type { ReactElement } from 'react';
import { useState } from 'react';
import { Keyboard, ScrollView, useWindowDimensions, View } from 'react-native';

import { restoreCaret } from '@/actions/editor/caret.actions';
import {
  clearDateProblem,
  openInspiration,
} from '@/actions/editor/edits.actions';
import { IconButton } from '@/components/IconButton';
import { useIsWide } from '@/hooks/useLayout';
import { textScale } from '@/services/locale.service';
import { useEditorStore } from '@/stores/editor.store';
import { Inspiration } from '@/templates/inspiration/Inspiration';
import { ToastOutlet } from '@/templates/ToastOutlet';

import { EditorFoot } from './EditorFoot';
import { EditorHeader } from './EditorHeader';
import { EditorProblem } from './EditorProblem';
import type { Tool } from './EditorToolbar';
import { EditorToolbar } from './EditorToolbar';
import { EmotionsSheet } from './EmotionsSheet';
import { MoonBar } from './MoonBar';
import { ResumedNote } from './ResumedNote';
import { WritingArea } from './WritingArea';

/** Below this height, as above a small phone's keyboard, the tools move into the header. */
const ROOM_FOR_TOOLS = 420;
/** Below this one, the Moon gives way to the writing while Inspiration is open under it. */
const ROOM_FOR_SHEET_AND_MOON = 740;

export const EditorLayout = (): ReactElement => {
  const isWide = useIsWide();
  const [fontScale] = useState(textScale);
  const [height, setHeight] = useState(useWindowDimensions().height);
  const [isDatePanelOpen, setDatePanelOpen] = useState(false);
  const [isEmotionsOpen, setEmotionsOpen] = useState(false);

  const isCramped = height < ROOM_FOR_TOOLS * fontScale;
  const fitsBoth = isWide || height >= ROOM_FOR_SHEET_AND_MOON * fontScale;
  const hasRoomForMoon = useEditorStore(
    ({ isInspirationOpen }) => !isCramped && (fitsBoth || !isInspirationOpen),
  );

  const date: Tool = {
    label: 'Date and time',
    icon: 'calendar-clock-outline',
    onPress: () => {
      setDatePanelOpen(!isDatePanelOpen);
      clearDateProblem();
      if (isDatePanelOpen) restoreCaret();
      else Keyboard.dismiss();
    },
  };
  const emotions: Tool = {
    label: 'Emotions',
    icon: 'emoticon-happy-outline',
    onPress: () => setEmotionsOpen(true),
  };
  const inspiration: Tool = {
    label: 'Inspiration',
    icon: 'creation',
    onPress: openInspiration,
  };
  const headerTools = [
    ...(isDatePanelOpen ? [] : [date]),
    emotions,
    inspiration,
  ];

  return (
    <View
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      className={`flex-1 ${isWide ? 'flex-row' : 'flex-col'}`}
    >
      <View className="flex-1">
        <View className="w-full max-w-reading flex-1 self-center">
          <EditorHeader>
            {isCramped &&
              headerTools.map((tool) => (
                <IconButton key={tool.label} {...tool} />
              ))}
          </EditorHeader>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            className="max-h-[60%] grow-0"
            contentContainerClassName="gap-2 px-4"
          >
            <EditorProblem />
            {(hasRoomForMoon || isDatePanelOpen) && (
              <MoonBar isOpen={isDatePanelOpen} onToggle={date.onPress} />
            )}
            <ResumedNote />
          </ScrollView>
          <WritingArea />
          <ToastOutlet />
        </View>
        <EditorFoot>
          {!isCramped && (
            <EditorToolbar emotions={emotions} inspiration={inspiration} />
          )}
        </EditorFoot>
      </View>
      <Inspiration />
      {isEmotionsOpen && (
        <EmotionsSheet onClose={() => setEmotionsOpen(false)} />
      )}
    </View>
  );
};
