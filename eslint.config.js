import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const tests = ['**/*.test.*', 'test/**'];

/** Imports go one way: dev and test → client, web and server → domain; web → client. */
function mayNotImport(folder, others) {
  const regex = `^(@aprumo/|(\\.\\./)+)(${others.join('|')})(/|$)`;
  const message = `${folder}/ may not import from ${others.join(', ')}.`;
  return {
    files: [`${folder}/**`],
    ignores: tests,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
    },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '.data',
    'test-results',
    'playwright-report',
  ]),
  {
    files: ['{client,web,dev/app,test/components}/**'],
    extends: [expo],
    rules: {
      // The type checker answers these, and far sooner.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro keeps `import { type A }` as an import, and with it the whole module.
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // Drizzle infers a table's type from its column builders.
    ignores: [...tests, 'server/models/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['client/**', 'domain/**'],
    ignores: tests,
    rules: {
      'no-restricted-globals': [
        'error',
        'window',
        'document',
        'localStorage',
        'navigator',
        'location',
      ],
    },
  },
  {
    // No test runs these scripts, so a renamed export would otherwise go unnoticed.
    files: ['test/{bench,fixtures}/**/*.ts'],
    extends: [expo],
    rules: { 'import/named': 'error' },
  },
  mayNotImport('domain', ['server', 'client', 'web', 'dev', 'test']),
  mayNotImport('server', ['client', 'web', 'dev', 'test']),
  mayNotImport('client', ['server', 'web', 'dev', 'test']),
  mayNotImport('web', ['server', 'dev', 'test']),
);
