import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';

const forbidImports = (files, patterns, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group: patterns, message }] }] },
});

export default defineConfig([
  { ignores: ['**/dist', '**/.expo', 'data*', '**/test-results', 'frontend/{ios,android}'] },
  expo,
  {
    settings: { react: { version: '19.2' } },
    rules: {
      // The type checker covers these, and they take most of the linter's time.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: [
      'core/src/**/*.ts',
      'backend/app/**/*.ts',
      'frontend/{app,src,web}/**/*.{ts,tsx}',
      'scripts/**/*.ts',
    ],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  { files: ['core/src/**', 'frontend/{app,src,web}/**'], rules: { 'no-console': 'error' } },
  {
    files: ['frontend/src/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXAttribute[name.name=icon], JSXOpeningElement[name.name=Icon], Property[key.name=icon]) TemplateLiteral',
          message: 'Write an icon’s name whole: the web build keeps only the icons that it finds named.',
        },
      ],
    },
  },
  forbidImports(
    ['core/src/**'],
    ['node:*', 'react', 'react-*', '@cockpit/*', '**/backend/**', '**/frontend/**'],
    'core has no React, no Node and no I/O.',
  ),
  forbidImports(
    ['backend/app/**'],
    ['@cockpit/frontend', '**/frontend/**'],
    'The server never imports the app.',
  ),
  forbidImports(
    ['frontend/{app,src,web}/**'],
    ['@cockpit/backend', '**/backend/**'],
    'The app never imports the server.',
  ),
]);
