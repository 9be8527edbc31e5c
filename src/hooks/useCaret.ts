import type { RefObject } from 'react';
import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import type { TextInput, TextInputProps } from 'react-native';

import {
  recordBlur,
  recordFocus,
  recordPlace,
} from '@/actions/editor/caret.actions';
import { changeText, stepHistory } from '@/actions/editor/edits.actions';
import { quoteStartAt } from '@/helpers/editor/questions';
import type { TextField } from '@/helpers/journal/rules';
import {
  readPlace,
  repeatSelection,
  restorePlace,
  showCaret,
} from '@/services/caret.service';
import { tintQuotes, watchUndoKeys } from '@/services/textField.service';
import { useEditorStore } from '@/stores/editor.store';

import { useIsCovered } from './useVisibility';

/** How long a phone may go on reporting its own idea of the selection after taking focus. */
const SETTLING_MS = 300;

/** Whether the selections that a phone's field reports are the writer's. */
type Tracking =
  | { state: 'blurred' }
  /** It has just taken focus, and may report a selection of its own. */
  | { state: 'settling'; until: number }
  /** The writer has pressed or typed in it. */
  | { state: 'live' };

type FieldProps = TextInputProps & { ref: RefObject<TextInput | null> };

/**
 * Ties a text input to the open draft: it records the writer's place while they
 * write, holds it still while they are elsewhere, and puts them back in it.
 */
export const useCaret = (
  field: TextField,
  text: string,
  isWaiting: boolean,
): FieldProps => {
  const ref = useRef<TextInput>(null);
  const tracking = useRef<Tracking>({ state: 'blurred' });
  const hasHadFocus = useRef(false);
  const lastRequest = useRef<unknown>(null);
  const lastSize = useRef({ width: 0, height: 0 });
  const caretRequest = useEditorStore((state) => state.caretRequest);
  const status = useEditorStore((state) => state.status);
  const isCovered = useIsCovered();
  const isAway = status !== 'editing' || isCovered || isWaiting;
  // A phone ignores focus() until the screen has slid in, but honours this.
  // It is cleared once used, since iOS builds a hidden field's view anew as it reappears.
  const [autoFocus, setAutoFocus] = useState(
    () => !isAway && useEditorStore.getState().draft?.place.focus === field,
  );

  const isFocused = (): boolean => tracking.current.state !== 'blurred';
  const isSettling = (): boolean =>
    tracking.current.state === 'settling' &&
    performance.now() < tracking.current.until;
  const startSettling = (): void => {
    tracking.current = {
      state: 'settling',
      until: performance.now() + SETTLING_MS,
    };
  };

  /** Says whether the field could be asked. */
  const askField = (): boolean => {
    const place = ref.current && readPlace(ref.current);
    if (!place) return false;
    const { selection, scroll } = place;
    recordPlace({ [field]: selection, ...(field === 'body' && { scroll }) });
    return true;
  };

  const sendSelectionAgain = (): void => {
    const selection = useEditorStore.getState().draft?.place[field];
    if (ref.current && selection) repeatSelection(ref.current, selection);
  };

  const revealCaret = (hasRewrapped = false): void => {
    const { draft } = useEditorStore.getState();
    if (field !== 'body' || !ref.current || !draft) return;
    showCaret(ref.current, quoteStartAt(draft.body, draft.place.body.end));
    if (isWaiting) sendSelectionAgain();
    // Above a sheet the view only follows the caret, and goes back afterwards if it still can.
    if (!isWaiting || hasRewrapped) askField();
  };

  // The request is passed in: inside memo(), React 19.2 keeps an effect event's first closure.
  const restore = useEffectEvent((request: typeof caretRequest) => {
    const place = useEditorStore.getState().draft?.place;
    if (!place || !ref.current) return;
    const takesFocus = place.focus === field;
    if (takesFocus) startSettling();
    restorePlace(
      ref.current,
      { selection: place[field], scroll: place.scroll },
      takesFocus,
    );
    if (request.showCaret && request !== lastRequest.current) revealCaret();
    lastRequest.current = request;
  });

  useLayoutEffect(() => {
    if (!isAway) return restore(caretRequest);
    ref.current?.blur();
    tracking.current = { state: 'blurred' };
  }, [isAway, caretRequest]);

  useEffect(
    () => (ref.current ? watchUndoKeys(ref.current, stepHistory) : undefined),
    [],
  );

  useLayoutEffect(
    () =>
      field === 'body' && ref.current
        ? tintQuotes(ref.current, text)
        : undefined,
    [field, text],
  );

  return {
    ref,
    value: text,
    autoFocus,
    readOnly: status === 'submitting',
    onChangeText: (typed) => {
      changeText(field, typed);
      if (!askField() && isFocused()) tracking.current = { state: 'live' };
    },
    onSelectionChange: ({ nativeEvent: { selection } }) => {
      if (!isFocused() || askField() || isSettling()) return;
      recordPlace({ [field]: { start: selection.start, end: selection.end } });
    },
    onScroll: () => {
      if (isFocused()) askField();
    },
    onPressIn: () => {
      tracking.current = { state: 'live' };
    },
    onFocus: () => {
      if (isCovered) return ref.current?.blur();
      if (tracking.current.state !== 'live') {
        startSettling();
        // Android runs commands before it mounts a view, so the first was clamped to empty text.
        if (!hasHadFocus.current) sendSelectionAgain();
      }
      hasHadFocus.current = true;
      setAutoFocus(false);
      recordFocus(field);
    },
    onBlur: () => {
      // While a request waits, the field still shows the place that is being left.
      if (caretRequest === lastRequest.current) askField();
      tracking.current = { state: 'blurred' };
      recordBlur(field);
    },
    onLayout: ({ nativeEvent: { layout } }) => {
      const { width, height } = lastSize.current;
      const hasRewrapped = width > 0 && layout.width !== width;
      if (
        hasRewrapped ||
        ((isFocused() || isWaiting) && layout.height < height)
      )
        revealCaret(hasRewrapped);
      lastSize.current = layout;
    },
  };
};
