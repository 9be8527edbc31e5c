/** AsyncStorage in memory, with a hook for making any call slow or fail. */
export const disk = {
  values: new Map(),
  /** Keys that read as missing though their files are there, as on an unpatched iOS after one failed read. */
  unlisted: new Set(),
  /** Runs before each call as `(call, key, value)`. It may wait or throw. */
  before: null,
  /** Runs after a call has taken effect. Throwing here loses only its answer. */
  after: null,
  reset() {
    Object.assign(disk, {
      values: new Map(),
      unlisted: new Set(),
      before: null,
      after: null,
    });
  },
  fail(failing, prefix = '') {
    disk.before = (call, key = '') => {
      if (call === failing && key.startsWith(prefix))
        throw new Error('I/O error');
    };
  },
  slow(prefix, milliseconds) {
    disk.before = (_call, key) =>
      key?.startsWith(prefix) &&
      new Promise((resolve) => setTimeout(resolve, milliseconds));
  },
  /** Calls go unanswered until `answer`, and then take effect. */
  hang(hanging, prefix = '') {
    const answered = new Promise((resolve) => (disk.release = resolve));
    disk.before = (call, key = '') =>
      call === hanging && key.startsWith(prefix) && answered;
  },

  answer() {
    disk.before = null;
    disk.release();
  },

  fill(values) {
    Object.entries(values).forEach(([key, text]) => disk.values.set(key, text));
  },
  /** The decoded values whose keys start with the prefix. */
  read: (prefix) =>
    [...disk.values]
      .filter(([key]) => key.startsWith(prefix))
      .map(([, text]) => JSON.parse(text).value),
  entries: () => disk.read('earthshine:page:').flat(),
  drafts: () => disk.read('earthshine:draft:'),
  deleted: () => disk.read('earthshine:deleted:'),
};

const call = (name, effect) => async (key, value) => {
  await disk.before?.(name, key, value);
  const result = await effect(key, value);
  await disk.after?.(name, key, value);
  return result;
};

const removeItem = call('removeItem', (key) => void disk.values.delete(key));

export const asyncStorage = {
  getItem: call('getItem', (key) =>
    disk.unlisted.has(key) ? null : (disk.values.get(key) ?? null),
  ),
  setItem: call('setItem', (key, value) => {
    disk.values.set(key, value);
    disk.unlisted.delete(key);
  }),
  getAllKeys: call('getAllKeys', () =>
    [...disk.values.keys()].filter((key) => !disk.unlisted.has(key)),
  ),
  // One key at a time, as on iOS, where it is not atomic.
  multiRemove: async (keys) => {
    for (const key of keys) await removeItem(key);
  },
};
