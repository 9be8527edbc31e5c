/** The Editor's states, and for each the events that lead out of it. Any other event is ignored. */
const TRANSITIONS = {
  /** No draft is open, or it is still being read. */
  closed: { open: 'editing', failToRead: 'unreadable' },
  /** The stored draft could not be read, so nothing was opened over it. */
  unreadable: { open: 'editing', close: 'closed' },
  editing: {
    blur: 'blurring',
    submit: 'submitting',
    open: 'editing',
    failToRead: 'unreadable',
    close: 'closed',
  },
  /** The fields are letting go, so that the keyboard commits its last word. */
  blurring: {
    resume: 'editing',
    submit: 'submitting',
    open: 'editing',
    close: 'closed',
  },
  /** Save or Discard has the draft, and the fields are read-only. */
  submitting: { reject: 'editing', open: 'editing', close: 'closed' },
} as const;

export type EditorStatus = keyof typeof TRANSITIONS;

export type EditorEvent = {
  [Status in EditorStatus]: keyof (typeof TRANSITIONS)[Status];
}[EditorStatus];

export const statusAfter = (
  status: EditorStatus,
  event: EditorEvent,
): EditorStatus | undefined =>
  (TRANSITIONS[status] as Partial<Record<EditorEvent, EditorStatus>>)[event];
