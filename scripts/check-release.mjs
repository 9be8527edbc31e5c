// Run after both builds. Finding the marker in the preview shows that the search works.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [, marker] = readFileSync('dev/marker.ts', 'utf8').match(
  /MARKER = '(.+)'/,
);

const bundlesIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|hbc)$/.test(file))
    .map((file) => join(folder, file));
const isMarked = (bundle) => readFileSync(bundle).includes(marker);

assert(
  bundlesIn('dist/preview').some(isMarked),
  'The preview build lacks the marker.',
);
for (const platform of ['web', 'ios', 'android']) {
  const bundles = bundlesIn(`dist/release/_expo/static/js/${platform}`);
  assert(bundles.length, `There is no ${platform} bundle.`);
  assert.deepEqual(
    bundles.filter(isMarked),
    [],
    `dev/ is in the ${platform} release.`,
  );
}
console.log('Nothing from dev/ is in the web, iOS or Android release.');
