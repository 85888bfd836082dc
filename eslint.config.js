const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['features', 'components', 'store', 'csv', 'domain', 'data', 'services', 'theme', 'i18n', 'lib'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: `./src/${layer}`,
    from: LAYERS.slice(0, index + 1).map((higherLayer) => `./src/${higherLayer}`),
  })),
  { target: './src/components', from: './src/store' },
  { target: './src', from: './app' },
  { target: ['./index.js', './app', './src'], from: ['./dev', './test', './e2e', './bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this built-in.';
const ITERATOR_HELPER_CALL =
  'CallExpression[callee.property.name=/^(map|filter|flatMap|reduce|forEach|some|every|find|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])';

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    settings: { 'import/resolver': { typescript: { project: './jsconfig.json' } } },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'simple-import-sort/imports': 'error',
    },
  },
  {
    files: ['index.js', 'app/**', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket', 'Iterator', 'window', 'document'],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
        { object: 'Intl', property: 'PluralRules', message: HERMES_MESSAGE },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_CALL, message: 'Hermes does not implement iterator helpers.' },
        { selector: 'Literal[value="web"], Property[key.name="web"]', message: 'Browser stand-ins belong in dev/.' },
      ],
    },
  },
  {
    files: ['src/{csv,domain,data,lib}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo', 'expo-*'] }] },
  },
  { files: ['*.config.js', '{dev,e2e,bench,plugins,test}/**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['**/*.test.js', 'test/**/*.js'], languageOptions: { globals: globals.jest } },
]);
