const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = ['app', 'src/components', 'src/hooks', 'src/store', 'src/services', 'src/utils'];

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1) })),
  { target: LAYERS, from: 'src/adapters', message: 'Receive adapters through useAdapters().' },
  { target: ['app', 'src', 'index.js'], from: ['dev', 'test', 'server'] },
];

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'screenshots/', '**/*.d.ts']),
  expoConfig,
  {
    rules: {
      eqeqeq: ['error', 'always'],
      'no-empty': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['*.config.js', 'dev/**', 'test/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);
