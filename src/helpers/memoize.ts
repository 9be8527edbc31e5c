interface Cache<Key, Answer> {
  get: (key: Key) => Answer | undefined;
  set: (key: Key, answer: Answer) => unknown;
}

/** A memory that holds only the latest answer. */
export const latestOnly = <Key, Answer>(): Cache<Key, Answer> => {
  let latest = new Map<Key, Answer>();
  return {
    get: (key) => latest.get(key),
    set: (key, answer) => (latest = new Map([[key, answer]])),
  };
};

/** Works out each answer once. With a WeakMap, an answer lives as long as its key. */
export const memoize =
  <Key, Answer>(
    compute: (key: Key) => Answer,
    answers: Cache<NoInfer<Key>, NoInfer<Answer>> = new Map(),
  ): ((key: Key) => Answer) =>
  (key) => {
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = compute(key)));
    return answer;
  };
