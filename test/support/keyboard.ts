import { Platform } from 'react-native';

/** The native side of text fields, after React Native's source. Events reach the app a moment late. */
export const keyboard = {
  reset() {
    Object.assign(keyboard, {
      field: null,
      /** Commands sent to fields, such as `Entry text: focus`. */
      calls: [],
      /** The text that the focused field will hold once autocorrect has had its say. */
      correction: null,
    });
  },
  focusedName: () => keyboard.field?.props['aria-label'] ?? null,
};

const send = (field, event, value) =>
  setTimeout(() => field.props[event]?.(value), 0);

const log = (field, call) =>
  keyboard.calls.push(`${field.props['aria-label']}: ${call}`);

// Android reports a selection of its own whenever focus changes.
const STRAY_SELECTION = { nativeEvent: { selection: { start: 0, end: 0 } } };

export const nativeField = {
  focus() {
    log(this, 'focus');
    if (keyboard.field === this) return;
    keyboard.field?.blur();
    keyboard.field = this;
    send(this, 'onFocus');
    send(this, 'onSelectionChange', STRAY_SELECTION);
  },
  blur() {
    if (keyboard.field !== this) return;
    if (keyboard.correction) send(this, 'onChangeText', keyboard.correction);
    Object.assign(keyboard, { field: null, correction: null });
    send(this, 'onBlur');
    send(this, 'onSelectionChange', STRAY_SELECTION);
  },
  setSelection(start, end) {
    // Android runs a command before it mounts the view, and the text then puts the caret last.
    const isEarly = Platform.OS === 'android' && !this.isNativeMounted;
    const { length } = this.props.value;
    log(
      this,
      isEarly ? `select ${length}-${length}` : `select ${start}-${end}`,
    );
  },

  componentDidMount() {
    setTimeout(() => (this.isNativeMounted = true), 0);
  },
  componentWillUnmount() {
    if (keyboard.field === this) keyboard.field = null;
  },
};
