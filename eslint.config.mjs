import { defineConfig } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import simpleImportSort from 'eslint-plugin-simple-import-sort';
import { configs as typescriptConfigs } from 'typescript-eslint';

// A directory may import only from its own layer and from the layers after it.
const LAYERS = [['app'], ['components'], ['hooks'], ['stores', 'sync'], ['api', 'services'], ['domain']];
const APP_DIRECTORIES = [...LAYERS.slice(0, -1).flat(), 'constants', 'locales', 'types', 'utils'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const restrictedZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
  { target: ['index.tsx', 'domain', 'server', ...APP_DIRECTORIES], from: ['dev', 'test'] },
  { target: ['domain', 'server'], from: APP_DIRECTORIES },
  { target: ['domain', ...APP_DIRECTORIES], from: 'server' }
];

export default defineConfig([
  { ignores: ['**/dist/', '**/.expo/', '**/.cache/', 'coverage/', 'test-results/'] },
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptConfigs.recommended] },
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': [
        'error',
        { groups: [['^node:', '^react', '^\\w', '^@'], ['^\\u0000'], ['^\\.\\.'], ['^\\./.*/', '^\\.'], ['\\.css$']] }
      ],
      'simple-import-sort/exports': 'error',
      curly: ['error', 'multi-line'],
      // Playwright requires a destructured first parameter in every fixture.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }]
    }
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      // tsc checks these, and the rules would parse every imported package again.
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off'
    }
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    ignores: TEST_FILES,
    rules: { 'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: restrictedZones }] }
  },
  // A jest.mock factory cannot use a top-level import.
  { files: TEST_FILES, rules: { '@typescript-eslint/no-require-imports': 'off' } }
]);
