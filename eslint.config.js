const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A folder imports only from its own row and the rows below it.
const LAYERS = [
  ['test'],
  ['tools/bench', 'tools/scripts'],
  ['tools/evaluate', 'tools/hermes', 'tools/browser'],
  ['dev'],
  ['tools/simulation'],
  ['tools/cli'],
  ['app'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['platform', 'widgets', 'modules'],
  ['services'],
  ['data'],
  ['detection'],
  ['theme', 'i18n', 'locales', 'types', 'utils'],
];

const zones = [
  ...LAYERS.slice(1).map((target, row) => ({ target, from: LAYERS.slice(0, row + 1).flat() })),
  { target: ['app', 'components', 'hooks', 'stores'], from: ['platform', 'widgets', 'modules'] },
  { target: 'test', from: 'tools/bench' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/.venv', 'ios', 'android', 'dev/public']),
  expo,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['{services,data,detection}/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*'] }] },
  },
  {
    files: ['{app,components}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  { files: ['assets/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
