import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const SHIPPED = ['App.js', 'index.js', 'index.web.js', 'src', 'functions'];

/** Each layer may import only those after it. */
const oneWay = (root, layers) =>
  layers.slice(1).map((folders, index) => ({
    target: folders.map((folder) => `${root}/${folder}`),
    from: layers.slice(0, index + 1).flatMap((above) => above.map((name) => `${root}/${name}`)),
  }));

const zones = [
  { target: SHIPPED, from: ['dev', 'test', 'bench'] },
  { target: 'functions', from: 'src' },
  { target: 'src', from: 'functions', except: ['domain'] },
  ...oneWay('src', [
    ['platform'],
    ['navigation'],
    ['screens'],
    ['components', 'hooks'],
    ['store'],
    ['services'],
    ['constants', 'utils'],
  ]),
  ...oneWay('functions', [['routes', 'cli'], ['middleware', 'services'], ['models'], ['domain']]),
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results']),
  expo,
  {
    languageOptions: { ecmaVersion: 'latest' },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-undef': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      'import/namespace': ['error', { allowComputed: true }],
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{functions,dev,test,bench}/**/*.{js,jsx,cjs}', '*.cjs'],
    ignores: ['functions/domain/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/unit/app/**/*.{js,jsx}'], languageOptions: { globals: globals.jest } },
  // Playwright reads a fixture's needs from its first parameter, even when it has none.
  { files: ['test/e2e/**/*.js'], rules: { 'no-empty-pattern': 'off' } },
]);
