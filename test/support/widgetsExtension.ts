import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';

const SOURCES = join(
  dirname(require.resolve('expo-widgets/package.json')),
  'bundle',
);

/** As the library's Metro config maps them. Any other import is empty. */
const STUBS = {
  expo: 'expo-stub',
  'expo-modules-core': 'expo-modules-core-stub',
  react: 'react-stub',
  'react/jsx-runtime': 'jsx-runtime-stub',
  'react-native': 'react-native-stub',
};

/** Starts the script that expo-widgets builds into the extension. */
const startRuntime = () => {
  const { outputFiles } = buildSync({
    entryPoints: [join(SOURCES, 'index.ts')],
    external: [...Object.keys(STUBS), 'react-native-*'],
    jsx: 'automatic',
    bundle: true,
    write: false,
    logLevel: 'silent',
  });
  const context = createContext();
  runInContext(
    `(require) => {${outputFiles[0].text}}`,
    context,
  )((name) =>
    name in STUBS ? jest.requireActual(join(SOURCES, STUBS[name])) : {},
  );
  return context;
};

let runtime;

/** Runs a layout's text as iOS's widget extension does: with nothing of the app in scope. */
export const renderInExtension = (layout, props, environment) => {
  runtime ??= startRuntime();
  runtime.__expoWidgetLayout = runInContext(`(${layout})`, runtime);
  return runtime.__expoWidgetRender(props, environment);
};
