import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', '**/testing/**'];

/** Forbids each floor to import from those listed before it. */
function floors(root, names) {
  return names.slice(1).map((name, index) => ({
    target: `${root}/${name}`,
    from: names.slice(0, index + 1).map((above) => `${root}/${above}`),
    message: `Imports run down: ${names.join(' → ')}.`,
  }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', '**/test-results', 'apps/mobile/{ios,android}', 'data']),
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.strict] },
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { typescript: { project: `${import.meta.dirname}/apps/mobile/tsconfig.json` } },
    },
    rules: {
      // The type checker covers these, and they parse every dependency.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...floors('apps/mobile', ['app', 'components', 'hooks', 'stores', 'lib', 'theme']),
            ...floors('apps/api/src', ['routes', 'services', 'db', 'lib']),
            { target: 'packages', from: 'apps' },
            { target: 'apps/mobile', from: 'apps/api' },
            { target: 'apps/api', from: 'apps/mobile' },
          ],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-invalid-void-type': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
    },
  },
  {
    files: ['apps/api/**', 'apps/e2e/**', 'scripts/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
      '@typescript-eslint/no-require-imports': 'off',
      'import/no-restricted-paths': 'off',
    },
  },
);
