const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const prettier = require('eslint-config-prettier');
const importSort = require('eslint-plugin-simple-import-sort');
const unusedImports = require('eslint-plugin-unused-imports');

// A folder of src/ may import only from those after it.
const LAYERS = [
  'widgets',
  'templates',
  'components',
  'hooks',
  'actions',
  'stores',
  'services',
  'helpers',
  'content',
  'theme',
  'types',
];

const forbid = (regex, message) => ({ regex, message });
const NO_DEV = forbid('(^|/)dev/', 'dev/ stays out of a release.');
const ALSO_FORBIDDEN = {
  widgets: [
    forbid(
      '^@/(?!(widgets|helpers|theme|types)/|services/snapshot\\.service$)',
      'Widgets use only the snapshot service, helpers, theme and types.',
    ),
  ],
  components: [forbid('^@/(actions|stores)/', 'Components take props.')],
  helpers: [forbid('^(react|expo|zustand)', 'Helpers are pure.')],
};

const importRule = (folder, patterns) => ({
  files: [`${folder}/**`],
  ignores: ['**/*.test.*'],
  rules: {
    'no-restricted-imports': ['error', { patterns: [NO_DEV, ...patterns] }],
  },
});

const layerRules = LAYERS.map((layer, depth) =>
  importRule(`src/${layer}`, [
    forbid('^\\.\\./', 'Import other folders through @/.'),
    forbid(
      `^@/(${LAYERS.slice(0, depth).join('|')})/`,
      'Imports point down the list of layers.',
    ),
    ...(ALSO_FORBIDDEN[layer] ?? []),
  ]),
);

const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
].map((call) => ({ ...call, message: 'Hermes does not have it.' }));

module.exports = defineConfig([
  {
    ignores: [
      'dist',
      '.expo',
      'android',
      'ios',
      'test-results',
      'expo-env.d.ts',
    ],
  },
  expo,
  prettier,
  {
    plugins: {
      'simple-import-sort': importSort,
      'unused-imports': unusedImports,
    },
    rules: {
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
      'unused-imports/no-unused-imports': 'error',
      'no-restricted-properties': ['error', ...MISSING_IN_HERMES],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{app,src,dev}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['**/*.config.js', 'plugins/**', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly', Buffer: 'readonly' } },
  },
  importRule('app', []),
  ...layerRules,
]);
