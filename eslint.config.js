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
  'types',
  'constants',
];

// Node and browsers have all of these, so no test would notice that a phone does not.
const NOT_IN_HERMES = 'Hermes, which runs the app on phones, lacks this.';
const MISSING_FROM_INTL = [
  'DisplayNames',
  'DurationFormat',
  'ListFormat',
  'Locale',
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
];
const ITERATOR_HELPER = '/^(drop|every|filter|find|flatMap|forEach|map|reduce|some|take|toArray)$/';
const ITERATOR_CALL =
  'CallExpression.object[callee.property.name=/^(entries|keys|matchAll|values)$/][callee.object.name!=Object]';
const HERMES_RULES = {
  'no-restricted-globals': ['error', { name: 'Iterator', message: NOT_IN_HERMES }],
  'no-restricted-properties': [
    'error',
    ...[
      { property: 'toSorted' },
      { object: 'Array', property: 'fromAsync' },
      { object: 'Map', property: 'groupBy' },
      { object: 'Object', property: 'groupBy' },
      ...MISSING_FROM_INTL.map((property) => ({ object: 'Intl', property })),
    ].map((banned) => ({ ...banned, message: NOT_IN_HERMES })),
  ],
  'no-restricted-syntax': [
    'error',
    {
      selector: `MemberExpression[property.name=${ITERATOR_HELPER}] > ${ITERATOR_CALL}`,
      message: `${NOT_IN_HERMES} Spread the iterator into an array first.`,
    },
  ],
};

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
  { files: LAYERS.map((layer) => `${layer}/**`), ignores: ['**/*.web.*'], rules: HERMES_RULES },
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
  // Nothing imports a test, so it is in no cycle, and looking for one is slow.
  { files: ['**/*.{test,spec}.*'], rules: { 'import/no-cycle': 'off' } },
  // These have their own packages, installed only to rebuild the bundled data.
  { files: ['scripts/data/**'], rules: { 'import/no-unresolved': 'off' } },
]);
