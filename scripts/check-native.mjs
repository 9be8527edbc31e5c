// Generates both native projects in a scratch copy and checks them. Needs no platform SDK and no network.
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { inspect, isDeepStrictEqual } from 'node:util';

import { androidChecks } from './check-native/android.mjs';
import { iosChecks } from './check-native/ios.mjs';
import { patchChecks } from './check-native/patches.mjs';
import { ROOT, runExpo } from './check-native/project.mjs';

const NOT_COPIED = ['node_modules', '.git', '.expo', 'dist', 'android', 'ios'];

const generateIn = (scratch) => {
  cpSync(ROOT, scratch, {
    recursive: true,
    filter: (path) => !NOT_COPIED.includes(relative(ROOT, path)),
  });
  symlinkSync(
    join(ROOT, 'node_modules'),
    join(scratch, 'node_modules'),
    'junction',
  );
  runExpo(scratch, 'cli', ['prebuild', '--no-install']);
};

const report = ({ what, found, expected }) => {
  if (isDeepStrictEqual(found, expected)) return console.log(`ok    ${what}`);
  console.error(
    `FAIL  ${what}\nexpected ${inspect(expected)}\nfound ${inspect(found)}`,
  );
  process.exitCode = 1;
};

const scratch = mkdtempSync(join(tmpdir(), 'earthshine-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));
// Left to itself, a signal ends Node without an exit event.
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => process.exit(1));

try {
  patchChecks().forEach(report);
  generateIn(scratch);
  iosChecks(scratch).forEach(report);
  (await androidChecks(scratch)).forEach(report);
} catch (error) {
  console.error(`The native projects could not be checked.\n${error.message}`);
  process.exitCode = 1;
}
