const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];
const DEV_IMPORT = { regex: '(^|/)dev/', message: 'src/ must not import dev/.' };
const FEATURE_INTERNALS_IMPORT = {
  regex: '^@/features/[^/]+/|^\\.\\./\\.\\./',
  message: 'Import another feature through its index.ts.',
};

function restrictImports(files, forbiddenLayers, otherPatterns = []) {
  const layerPattern = {
    regex: `^(@/|(\\.\\./)+)(${forbiddenLayers.join('|')})(/|$)`,
    message: 'Imports point one way: app, composition, features, then services, shared and theme.',
  };
  const patterns = [DEV_IMPORT, layerPattern, ...otherPatterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

module.exports = defineConfig([
  globalIgnores(['**/.build', '**/.expo', '**/dist', 'ios', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }], 'no-console': 'error' },
  },
  restrictImports(['src/app/**', 'src/composition/**'], ['app']),
  restrictImports(['src/features/**'], ['app', 'composition'], [FEATURE_INTERNALS_IMPORT]),
  restrictImports(
    ['src/services/**', 'src/shared/**', 'src/theme/**'],
    ['app', 'composition', 'features']
  ),
]);
