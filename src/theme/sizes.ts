/** From this width the tabs become a rail and screens gain a second pane. */
export const WIDE_FROM = 700;

/** The longest line of text that is comfortable to read. */
export const READING_WIDTH = 680;

export const DIALOG_WIDTH = 400;
