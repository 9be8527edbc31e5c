type Upgrade = (value: object) => object;

/**
 * Each stored kind, by the second part of its keys, with the steps from version 1
 * to the one that is written now. To change a kind's shape, add a step.
 */
const UPGRADES: Record<string, readonly Upgrade[]> = {
  page: [],
  journal: [(pointer) => ({ pages: 1, unfinished: null, ...pointer })],
  draft: [
    (draft) => ({
      baseVersions: [],
      history: { undo: [], redo: [] },
      ...draft,
    }),
  ],
  deleted: [],
  preferences: [],
  entitlement: [],
  snapshot: [],
  lock: [],
  pin: [],
};

const upgradesFor = (key: string): readonly Upgrade[] =>
  UPGRADES[key.split(/[:.]/)[1]];

export const currentVersionOf = (key: string): number =>
  upgradesFor(key).length + 1;

export const upgraded = (
  key: string,
  version: number,
  value: unknown,
): unknown =>
  upgradesFor(key)
    .slice(version - 1)
    .reduce((older, upgrade) => upgrade(Object(older)), value);
