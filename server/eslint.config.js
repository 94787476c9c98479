import js from '@eslint/js';
import globals from 'globals';

const OUTSIDE_PACKAGE = {
  regex: '^(\\.\\./)+(dev|app|server)/',
  message: 'The server imports nothing outside its own directory.',
};
const TEST_CODE = { regex: '^(\\.\\./)+test/', message: 'Production code never imports test/.' };
const ADAPTERS = {
  regex: '^\\.{1,2}/(\\.\\./)*adapters/',
  message: 'Only entry points import adapters; other modules receive them.',
};

function restrictImports(...patterns) {
  return { 'no-restricted-imports': ['error', { patterns }] };
}

export default [
  js.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
      ...restrictImports(OUTSIDE_PACKAGE),
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/main.js'],
    rules: { 'no-console': 'error', ...restrictImports(OUTSIDE_PACKAGE, TEST_CODE, ADAPTERS) },
  },
  { files: ['src/main.js'], rules: restrictImports(OUTSIDE_PACKAGE, TEST_CODE) },
];
