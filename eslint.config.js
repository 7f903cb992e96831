import { readdirSync } from 'node:fs';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const TESTS = ['**/__tests__/**', '**/*.test.{js,jsx}'];
const FEATURES = readdirSync(new URL('mobile/components', import.meta.url)).filter((name) => name !== 'ui');
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

/** Keeps imports pointing one way: nothing under `folder` may import from the named folders. */
const mayNotImport = (folder, names) => ({
  files: [`${folder}/**/*.{js,jsx}`],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ regex: `^(\\.\\./)+(${names.join('|')})/` }] }] },
});

export default [
  { ignores: ['mobile/dist', 'mobile/.expo', 'e2e/results'] },
  ...expo,
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
      'import/named': 'error',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{backend,bench,dev,e2e,scripts}/**', '*.js', 'mobile/*.js', 'mobile/scripts/**'],
    languageOptions: { globals: globals.node, ecmaVersion: 'latest', parserOptions: { ecmaVersion: 'latest' } },
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  { files: TESTS, languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['{mobile,common}/**/*.{js,jsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((name) => ({ ...name, message: 'Hermes, the engine on phones, lacks this.' })),
      ],
    },
  },
  mayNotImport('common', ['backend', 'mobile', 'dev']),
  mayNotImport('backend', ['mobile', 'dev']),
  mayNotImport('backend/services', ['mobile', 'dev', 'routes', 'controllers', 'middleware']),
  mayNotImport('mobile', ['backend', 'dev']),
  mayNotImport('mobile/components/ui', ['backend', 'dev', 'app', ...FEATURES.map((name) => `\\.\\./${name}`)]),
  mayNotImport('mobile/stores', ['backend', 'dev', 'app', 'components', 'hooks']),
  mayNotImport('mobile/services', ['backend', 'dev', 'app', 'components', 'hooks', 'stores']),
];
