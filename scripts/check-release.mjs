// Run after both builds. Each text is first found where it belongs, which shows that the search works.
import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

const [, marker] = readFileSync('dev/marker.ts', 'utf8').match(
  /MARKER = '(.+)'/,
);

const LEFT_OUT = [
  { what: 'dev/', text: marker, source: 'dist/preview' },
  {
    what: 'zod’s locales',
    text: 'Ongeldige invoer',
    source: 'node_modules/zod/v4/locales',
  },
  {
    what: 'the Material Symbols font',
    text: 'MaterialSymbols_400Regular',
    source: 'node_modules/expo-symbols/build',
  },
];

const scriptsIn = (folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.(js|hbc)$/.test(file))
    .map((file) => join(folder, file));

for (const { what, text, source } of LEFT_OUT) {
  const hasText = (script) => readFileSync(script).includes(text);
  assert(scriptsIn(source).some(hasText), `${source} lacks “${text}”.`);
  for (const platform of ['web', 'ios', 'android']) {
    const bundles = scriptsIn(`dist/release/_expo/static/js/${platform}`);
    assert(bundles.length, `There is no ${platform} bundle.`);
    assert(!bundles.some(hasText), `The ${platform} release holds ${what}.`);
  }
  console.log(`The web, iOS and Android releases leave out ${what}.`);
}
