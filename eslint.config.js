const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**', 'benchmarks/**'];

/** Forbids `files` from importing development code, test code or any of `higherLayers`. */
function restrictImports(files, higherLayers) {
  const group = ['@dev/*', '@test/*', ...higherLayers.map((layer) => `@/${layer}/*`)];
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'The package root bundles every icon. Use @/components/ui/icon.',
            },
          ],
          patterns: [
            { group, message: 'Imports point one way: screens, features, stores, services.' },
          ],
        },
      ],
    },
  };
}

module.exports = defineConfig([
  globalIgnores(['server/', '**/dist/', '**/.expo/', 'test-results/', '**/*.generated.*']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    // tsc already checks these, without parsing each dependency again.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  restrictImports(['index.ts', 'src/**'], []),
  restrictImports(['src/features/**'], ['screens']),
  restrictImports(['src/{components,hooks,stores}/**'], ['screens', 'features']),
  restrictImports(['src/{services,utils}/**'], ['screens', 'features', 'stores']),
]);
