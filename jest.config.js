const { readdirSync } = require('node:fs');

process.env.TZ = 'Europe/Lisbon';

// Each test file leaves a whole app behind, and V8 lets gigabytes of them pile up. Freeing
// those takes a worker longer than Jest gives it to exit. Workers inherit this flag, with
// which `logHeapUsage` collects after each file.
process.execArgv.push('--expose-gc');

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  'nativewind',
  '@noble',
  '@shopify/flash-list',
];

const project = (platform, roots) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: roots.map((root) => `<rootDir>/${root}/**/*.test.{ts,tsx}`),
  testPathIgnorePatterns: ['<rootDir>/test/reference/'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  resolver: 'react-native-worklets/jest/resolver.js',
  // Each file in test/phone stands in for one native part of a phone.
  setupFilesAfterEnv: readdirSync(`${__dirname}/test/phone`).map(
    (file) => `<rootDir>/test/phone/${file}`,
  ),
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/stylesheet.ts',
    '^@/services/edition$': '<rootDir>/dev/edition',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
});

module.exports = {
  logHeapUsage: true,
  testTimeout: 120_000,
  projects: [
    project('ios', ['src', 'dev', 'test']),
    project('android', ['test']),
  ],
};
