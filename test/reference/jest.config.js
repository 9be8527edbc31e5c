module.exports = {
  rootDir: '../..',
  testMatch: ['<rootDir>/test/reference/*.test.ts'],
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
};
