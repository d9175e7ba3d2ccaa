const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer of mobile/src may import the layers after it, and none before it. */
const layers = ['screens', 'hooks', 'state', 'services', 'components', 'i18n', 'theme', 'domain'];

const resolveLayer = (layer) => `./mobile/src/${layer}`;

const importZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: resolveLayer(layer),
    from: ['navigation', ...layers.slice(0, index + 1)].map(resolveLayer),
  })),
  { target: ['hooks', 'state', 'services'].map(resolveLayer), from: resolveLayer('components') },
  { target: resolveLayer('screens'), from: resolveLayer('navigation'), except: ['./routes.ts'] },
  { target: './mobile', from: './dev' },
];

const testFiles = ['**/*.test.{ts,tsx}', 'mobile/e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.data',
    '**/*.generated.ts',
    '*/android',
    '*/ios',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // Services are object literals whose functions never use `this`.
      '@typescript-eslint/unbound-method': 'off',
      // The type checker covers these two, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
    },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', '@expo*'] }],
    },
  },
]);
