import type { OnProgress } from '@/types/files';

export const SLICE_MS = 12;
/** Reading the clock costs as much as a light step does. */
const STEPS_PER_CLOCK_READ = 8;

export const pause = (milliseconds: number): Promise<void> =>
  new Promise((resolve) => setTimeout(resolve, milliseconds));

/** Lets taps and drawing through between slices of long work. */
export const yieldToUi = (): Promise<void> => pause(0);

interface SliceOptions {
  /** Called before each yield. */
  onProgress?: OnProgress;
  /** Asked after each yield. */
  isWanted?: () => boolean;
}

/** Works through so many steps, a batch at a time, yielding after each slice. Says whether it reached the end. */
export const inBatches = async (
  steps: number,
  batchSize: number,
  visit: (first: number, end: number) => void,
  { onProgress, isWanted }: SliceOptions = {},
): Promise<boolean> => {
  let sliceEnd = performance.now() + SLICE_MS;
  for (let at = 0; at < steps; at += batchSize) {
    if (performance.now() > sliceEnd) {
      onProgress?.(at / steps);
      await yieldToUi();
      if (isWanted?.() === false) return false;
      sliceEnd = performance.now() + SLICE_MS;
    }
    visit(at, Math.min(at + batchSize, steps));
  }
  return true;
};

/** The same, with a call for each item. */
export const inSlices = <Item>(
  items: readonly Item[],
  visit: (item: Item, index: number) => void,
  options?: SliceOptions,
): Promise<boolean> =>
  inBatches(
    items.length,
    STEPS_PER_CLOCK_READ,
    (first, end) => {
      for (let at = first; at < end; at += 1) visit(items[at], at);
    },
    options,
  );

/** Rejects if the answer has not come in time. */
export const withTimeout = <Answer>(
  milliseconds: number,
  answer: Promise<Answer>,
): Promise<Answer> =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error('No answer came in time.')),
      milliseconds,
    );
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });

const queues = new Map<string, Promise<unknown>>();

/** Runs a task once every earlier task of the same queue has ended. */
export const enqueue = <T>(
  queue: string,
  task: () => Promise<T>,
): Promise<T> => {
  const result = (queues.get(queue) ?? Promise.resolve()).then(task);
  queues.set(
    queue,
    Promise.allSettled([result]).then(() => undefined),
  );
  return result;
};

export const drainQueues = (): Promise<unknown> => Promise.all(queues.values());
