import { AppState } from 'react-native';

import { isSouthern } from '@/helpers/sky/moonShape';
import { midnightAfter, phoneDay } from '@/helpers/time/wallTime';
import { buildSnapshot } from '@/helpers/widgets/snapshot';
import type { Snapshot } from '@/types/snapshot';
import { snapshotSchema } from '@/types/snapshot';

import { watchAppState } from './appState.service';
import { usesHour12 } from './locale.service';
import { logAndReturn, logError } from './log.service';
import { readPreferences } from './preferences.service';
import { enqueue, yieldToUi } from './scheduler.service';
import { readValue, SNAPSHOT_KEY, writeValue } from './storage.service';

type Listener = (snapshot: Snapshot) => void | Promise<void>;

/** Milliseconds that a launch or a return has to itself. */
const REFRESH_DELAY = 2000;

const listeners = new Set<Listener>();
/** The `clockAt` of the last refresh, or null if any part of it failed. */
let freshFor: string | null = null;

/** Differs on another day, in another time zone and with the other habit of hours. */
const clockAt = (now: number): string =>
  `${midnightAfter(phoneDay(now))} ${usesHour12()}`;

/** Null when it is missing, damaged or cannot be read. */
export const readSnapshot = (): Promise<Snapshot | null> =>
  readValue(SNAPSHOT_KEY, snapshotSchema).then(
    (stored) => (stored.state === 'sound' ? stored.value : null),
    logAndReturn('snapshot.readSnapshot', null),
  );

/** Reports each new snapshot, in a slice of its own, for as long as the app runs. */
export const watchSnapshot = (listener: Listener): void => {
  listeners.add(listener);
};

const store: Listener = (snapshot) => writeValue(SNAPSHOT_KEY, snapshot);

/** A person can do nothing about a failure here, so it is tried again on their return. */
const attempt = async (step: () => void | Promise<void>): Promise<void> => {
  try {
    await step();
  } catch (error) {
    logError('snapshot.attempt', error);
    freshFor = null;
  }
};

/** Works out the sky for the saved Location, stores it and tells the widgets. Never rejects. */
export const refreshSnapshot = (now: number): Promise<void> =>
  enqueue(SNAPSHOT_KEY, () =>
    attempt(async () => {
      freshFor = clockAt(now);
      const { settings } = await readPreferences();
      const snapshot = await buildSnapshot(
        now,
        { isSouthern: isSouthern(settings), hour12: usesHour12() },
        yieldToUi,
      );
      for (const deliver of [store, ...listeners]) {
        await yieldToUi();
        await attempt(() => deliver(snapshot));
      }
    }),
  );

/** Refreshes soon after launch, at midnight, and on a return that finds the snapshot out of date. */
export const keepSnapshotFresh = (): void => {
  let timer: ReturnType<typeof setTimeout> | undefined;

  const checkIn = (delay: number): void => {
    clearTimeout(timer);
    timer = setTimeout(() => {
      const now = Date.now();
      if (clockAt(now) !== freshFor) void refreshSnapshot(now);
      checkIn(midnightAfter(phoneDay(now)) - now);
    }, delay);
  };

  // Android also starts the app with no screen, only to draw a widget.
  if (AppState.currentState !== 'background') checkIn(REFRESH_DELAY);
  watchAppState((appState) => {
    if (appState === 'active') checkIn(REFRESH_DELAY);
  });
};
