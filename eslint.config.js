const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

// A directory of src/ may import only from itself and from the directories listed after it.
const LAYERS = [
  'navigation',
  'screen',
  'component',
  'hooks',
  'context',
  'services',
  'domain',
  'utils',
  'constants',
];
const SHIPPED_FILES = ['index.js', 'App.js', 'src/**'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
  message: `src/${layer} may import only from the layers below it.`,
}));

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Iterator', property: 'from' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'DisplayNames' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'supportedValuesOf' },
];
const MISSING_HERMES_SYNTAX = [
  "Property[key.name='notation'][value.value='compact']",
  "Literal[value='narrowSymbol']",
  // Iterator helpers, as in map.values().filter(...).
  "MemberExpression[property.name!='next'] > CallExpression.object[arguments.length=0][callee.property.name=/^(keys|values|entries)$/]",
];
const HERMES_MESSAGE = 'Hermes lacks this on at least one platform.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'coverage/', 'playwright-report/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { node: { paths: ['src'] } } },
    rules: {
      eqeqeq: 'error',
      'import/named': 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: SHIPPED_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./index.js', './App.js', './src'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'react-native',
          importNames: ['Alert', 'Modal'],
          message: 'These draw above the lock screen. Use component/dialog.',
        },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'Hermes builds a collator for each call.' },
      ],
      'no-restricted-syntax': [
        'error',
        ...MISSING_HERMES_SYNTAX.map((selector) => ({ selector, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/utils/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo)($|[-/])', message: 'This layer is pure.' }] },
      ],
    },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'bench/**', 'e2e/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['test/**'],
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
