const js = require('@eslint/js');
const importPlugin = require('eslint-plugin-import');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

// A folder of src/ may import only from those after it.
const LAYERS = [
  'platform',
  'navigation',
  'screens',
  'components',
  'hooks',
  'context',
  'store',
  'services',
  'notifications',
  'export',
  'reader',
  'storage',
  'i18n',
  'helpers',
  'constants',
  'types',
].map(folder => `./src/${folder}`);

const SHIPPED = [
  './core',
  './src',
  './server',
  './web',
  './App.tsx',
  './index.js',
];
const TESTS = ['**/*.test.{ts,tsx}', 'test/**'];

const zones = [
  ...LAYERS.slice(1).map((target, index) => ({
    target,
    from: LAYERS.slice(0, index + 1),
  })),
  { target: './App.tsx', from: './src/platform' },
  { target: './src/platform/phone', from: './src/platform/web' },
  { target: './src/platform/web', from: './src/platform/phone' },
  { target: './core', from: ['./src', './server', './web'] },
  { target: './server', from: ['./src', './web'] },
  { target: './src', from: ['./server', './web', './App.tsx'] },
  { target: SHIPPED, from: ['./dev', './test', './bench', './scripts'] },
];

module.exports = typescript.config(
  { ignores: ['dist', 'android', 'ios', 'vendor', 'coverage', 'test-results'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { import: importPlugin, 'react-hooks': reactHooks },
    settings: {
      'import/resolver': { typescript: true },
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/ignore': ['node_modules'],
    },
    rules: {
      eqeqeq: 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-duplicates': 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'import/order': [
        'error',
        { 'newlines-between': 'always', alphabetize: { order: 'asc' } },
      ],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports' },
      ],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_$' },
      ],
    },
  },
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'import/no-nodejs-modules': 'error',
      'no-restricted-imports': ['error', { patterns: ['react*', '@react*'] }],
    },
  },
  {
    files: ['**/*.js', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  {
    files: TESTS,
    rules: {
      'import/no-restricted-paths': 'off',
      // Playwright's fixtures call a function named `use`.
      'react-hooks/rules-of-hooks': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
);
