import { readdirSync } from 'node:fs';
import { basename, join } from 'node:path';

import { readText, ROOT } from './project.mjs';

/** docs/releasing.md gives the reason for each. */
const PATCHED_FILES = [
  'AsyncStorageModule.java',
  'ReactDatabaseSupplier.java',
  'RNCAsyncStorage.mm',
  'RecyclerView.js',
];

/** A hunk's lines as they read once it is applied. */
const resultOf = (hunk) => hunk.replace(/^-.*\n/gm, '').replace(/^[ +]/gm, '');

/** Each file that a patch names, with the passages that the patch leaves in it. */
const changesIn = (patch) =>
  patch
    .split(/^diff --git /m)
    .slice(1)
    .map((diff) => {
      const [header, ...hunks] = diff.split(/^@@.*\n/m);
      const [, path] = header.match(/^\+\+\+ b\/(.*)/m);
      return { path, passages: hunks.map(resultOf) };
    });

export const patchChecks = () => {
  const changes = readdirSync(join(ROOT, 'patches')).flatMap((name) =>
    changesIn(readText(ROOT, 'patches', name)),
  );
  return [
    {
      what: 'Every change in patches/ is in node_modules',
      found: new Set(
        changes
          .filter(({ path, passages }) =>
            passages.every((passage) => readText(ROOT, path).includes(passage)),
          )
          .map(({ path }) => basename(path)),
      ),
      expected: new Set(PATCHED_FILES),
    },
  ];
};
