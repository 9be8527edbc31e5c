export type Permission = 'granted' | 'denied' | 'undetermined';

/** One notification. It never holds anything from the journal. */
export interface Reminder {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}
