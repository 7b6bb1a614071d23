const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/test/**', '**/e2e/**'];

// Each layer of the app may import only the layers after it.
const LAYERS = ['app', 'features', 'actions', 'storage', 'ports', 'domain'];

const inApp = (folders) => folders.map((folder) => `mobile/src/${folder}`);

const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp([layer]),
    from: inApp(LAYERS.slice(0, index + 1)),
  })),
  { target: inApp(['ui', 'widgets']), from: inApp(['app', 'features', 'actions', 'storage']) },
  { target: inApp(['actions', 'storage', 'ports', 'domain']), from: inApp(['ui']) },
  {
    target: inApp([...LAYERS, 'ui', 'widgets']),
    from: inApp(['adapters']),
    message: 'Only an entry point imports adapters.',
  },
  {
    target: ['mobile/src', 'mobile/index.tsx', 'server/src'],
    from: ['mobile', 'server'].flatMap((part) => [`${part}/dev`, `${part}/test`, `${part}/bench`]),
    message: 'Nothing that ships imports development code.',
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/.cache/', 'mobile/ios/', 'mobile/android/']),
  expo,
  {
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      // The type checker covers these, and they would parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['**/*.ts', '**/*.tsx'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
]);
