const { transform, transformIgnorePatterns } = require('jest-expo/jest-preset');

const SCRIPTS = '\\.[jt]sx?$';
const [transformer, babelOptions] = transform[SCRIPTS];

module.exports = {
  preset: 'jest-expo',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  // `npm test` runs Jest beside the linter and the build, and a first test may compile every screen.
  testTimeout: 120_000,
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/scripts/data/node_modules'],
  // Globals are slow to reach from Jest's sandbox, which tells in the exhaustive tests.
  sandboxInjectedGlobals: ['Array', 'JSON', 'Map', 'Math', 'Object', 'Promise', 'Set', 'Symbol'],
  // @noble/hashes ships only ES modules, so it joins the packages that Expo's preset compiles.
  transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', '(?!(@noble/hashes|'),
  ),
  transform: {
    [SCRIPTS]: [
      transformer,
      { ...babelOptions, plugins: [require.resolve('./__tests__/support/import-as-require')] },
    ],
  },
};
