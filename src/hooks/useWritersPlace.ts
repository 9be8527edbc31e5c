import type { RefObject } from 'react';
import { useEffectEvent, useLayoutEffect, useRef, useState } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import { recordBlur, recordFocus, recordPlace } from '@/actions/place.actions';
import { changeText } from '@/actions/writing.actions';
import { caretAt } from '@/helpers/journal/drafts';
import type { TextField } from '@/helpers/journal/rules';
import { readPlace, restorePlace, showCaret } from '@/services/caret.service';
import { showText, textProps } from '@/services/fieldText.service';
import { useEditorStore } from '@/stores/editor.store';

import { useIsCovered } from './useIsCovered';

/** How long a phone may go on reporting its own idea of the selection after taking focus. */
const SETTLING_MS = 300;

type FieldProps = TextInputProps & { ref: RefObject<TextInput | null> };

/**
 * Ties a text input to the open draft: it records the writer's place while they
 * write, holds it still while they are elsewhere, and puts them back in it.
 */
export const useWritersPlace = (
  field: TextField,
  text: string,
  isWaiting: boolean,
): FieldProps => {
  const ref = useRef<TextInput>(null);
  const frozenUntil = useRef(Infinity);
  const lastRecall = useRef<unknown>(null);
  const lastSize = useRef({ width: 0, height: 0 });
  const recall = useEditorStore((state) => state.recall);
  const isEnding = useEditorStore((state) => state.isEnding);
  const isPaused = useEditorStore((state) => state.isPaused);
  const isCovered = useIsCovered();
  const isAway = isPaused || isEnding || isCovered || isWaiting;
  // A phone ignores focus() until the screen has slid in, but honours this.
  const [autoFocus] = useState(
    () => !isAway && useEditorStore.getState().draft?.place.focus === field,
  );

  const isFocused = (): boolean => frozenUntil.current !== Infinity;
  const isFrozen = (): boolean => performance.now() < frozenUntil.current;
  const freezeBriefly = (): void => {
    frozenUntil.current = performance.now() + SETTLING_MS;
  };

  /** Says whether the field could be asked. */
  const askField = (): boolean => {
    const place = ref.current && readPlace(ref.current);
    if (!place) return false;
    const { selection, scroll } = place;
    recordPlace({ [field]: selection, ...(field === 'body' && { scroll }) });
    return true;
  };

  const revealCaret = (): void => {
    if (field !== 'body' || !ref.current) return;
    showCaret(ref.current);
    askField();
  };

  // The request is passed in: inside memo(), React 19.2 keeps an effect event's first closure.
  const comeBack = useEffectEvent((request: typeof recall) => {
    const place = useEditorStore.getState().draft?.place;
    if (!place || !ref.current) return;
    const takesFocus = place.focus === field;
    if (takesFocus) freezeBriefly();
    restorePlace(
      ref.current,
      { selection: place[field], scroll: place.scroll },
      takesFocus,
    );
    if (request.showCaret && request !== lastRecall.current) revealCaret();
    lastRecall.current = request;
  });

  useLayoutEffect(() => {
    const focus = useEditorStore.getState().draft?.place.focus;
    if (ref.current) showText(ref.current, text, !isAway && focus === field);
  }, [field, isAway, text]);

  useLayoutEffect(() => {
    if (!isAway) return comeBack(recall);
    ref.current?.blur();
    frozenUntil.current = Infinity;
  }, [isAway, recall]);

  return {
    ref,
    ...textProps(text),
    autoFocus,
    readOnly: isEnding,
    onChangeText: (typed) => {
      const { draft } = useEditorStore.getState();
      changeText(field, typed);
      if (askField() || !draft) return;
      if (isFocused()) frozenUntil.current = 0;
      else {
        // A correction that lands as the field lets go changed the word before the caret.
        const grown = typed.length - draft[field].length;
        const caret = caretAt(Math.max(0, draft.place[field].end + grown));
        recordPlace({ [field]: caret });
      }
    },
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      if (!isFocused() || askField() || isFrozen()) return;
      recordPlace({ [field]: { start: selection.start, end: selection.end } });
    },
    onScroll: ({ nativeEvent }) => {
      if (field === 'body' && isFocused() && !askField())
        recordPlace({ scroll: nativeEvent.contentOffset.y });
    },
    onPressIn: () => {
      frozenUntil.current = 0;
    },
    onFocus: () => {
      if (isCovered) return ref.current?.blur();
      if (frozenUntil.current) freezeBriefly();
      recordFocus(field);
    },
    onBlur: () => {
      // During a recall the field still shows the place that is being left.
      if (recall === lastRecall.current) askField();
      frozenUntil.current = Infinity;
      recordBlur(field);
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      const { width, height } = lastSize.current;
      const hasRewrapped = width > 0 && layout.width !== width;
      if (hasRewrapped || (isFocused() && layout.height < height))
        revealCaret();
      lastSize.current = layout;
    },
  };
};
