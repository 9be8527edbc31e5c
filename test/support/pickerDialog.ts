const requireActivity = (verb) => {
  if (pickerDialog.hasActivity) return;
  throw Object.assign(
    new Error(`Tried to ${verb} a dialog while not attached to an Activity`),
    { code: 'E_NO_ACTIVITY' },
  );
};

/** Android's date and time dialogs, after the library's native source. */
export const pickerDialog = {
  reset() {
    Object.assign(pickerDialog, {
      hasActivity: true,
      /** The open dialog's `options`, and `answer`, which closes it with a result. */
      shown: null,
    });
  },
  async open(options) {
    requireActivity('open');
    const result = await new Promise((answer) => {
      pickerDialog.shown = { options, answer };
    });
    pickerDialog.shown = null;
    return result;
  },
  async dismiss() {
    requireActivity('close');
    const { shown } = pickerDialog;
    shown?.answer({ action: 'dismissedAction' });
    return shown !== null;
  },
};
