const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

// Imports run down this list, never up.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'store',
  'services',
  'rules',
  'data',
  'locales',
  'constants',
  'types',
];

module.exports = defineConfig([
  { ignores: ['dist', 'release', 'ios', 'android', '.expo', 'test-results'] },
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
            message: 'Imports run down the layers in ARCHITECTURE.md, never up.',
          })),
        },
      ],
    },
  },
  { files: ['**/*.{ts,tsx}'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  {
    files: ['rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(react|@react|expo|@expo|zustand)', message: 'Rules are pure TypeScript.' }],
        },
      ],
    },
  },
  // These have their own packages, installed only to rebuild the bundled data.
  { files: ['scripts/data/**'], rules: { 'import/no-unresolved': 'off' } },
]);
