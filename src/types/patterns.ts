import type { Entry } from './entry';

/** A list opened from the Wheel or a card. It is a rule, so that it follows filters and edits. */
export interface EntryPick {
  title: string;
  includes: (entry: Entry) => boolean;
}
