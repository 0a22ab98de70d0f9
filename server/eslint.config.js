import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

const NON_PRODUCTION_IMPORT = {
  regex: '(^|/)(dev|test|benchmark)/',
  message: 'src/ must not import from dev/, test/ or benchmark/.',
};
const ROUTE_IMPORT = { regex: '[rR]outes\\.ts$', message: 'Only route files import route files.' };
const MODULE_IMPORT = { regex: '/modules/', message: 'db/ and lib/ must not import from modules/.' };

const restrictImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

export default defineConfig(
  { ignores: ['dist', '.data'] },
  tseslint.configs.recommended,
  {
    files: ['{src,dev}/**/*.ts'],
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { '@typescript-eslint/no-non-null-assertion': 'error', eqeqeq: 'error' },
  },
  { rules: { '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }] } },
  {
    files: ['src/**/*.ts'],
    rules: {
      ...restrictImports(NON_PRODUCTION_IMPORT),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'MemberExpression[object.name=/Schema$/][property.name=/^null(able|ish)$/]',
          message: 'Use z.union([schema, z.null()]): nullable() on a named schema generates a wrong OpenAPI type.',
        },
      ],
      'no-restricted-properties': ['error', { object: 'process', property: 'env', message: 'Use config.ts.' }],
    },
  },
  { files: ['src/config.ts'], rules: { 'no-restricted-properties': 'off' } },
  {
    files: ['src/{modules,adapters}/**/*.ts'],
    ignores: ['**/*[rR]outes.ts'],
    rules: restrictImports(NON_PRODUCTION_IMPORT, ROUTE_IMPORT),
  },
  { files: ['src/{db,lib}/**/*.ts'], rules: restrictImports(NON_PRODUCTION_IMPORT, MODULE_IMPORT) },
);
