const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

// A layer imports only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['api', 'stores', 'components'],
  ['services', 'i18n'],
  ['lib', 'constants'],
];
const toPaths = (names) => names.map((name) => `./src/${name}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));
const screenAreaZones = readdirSync(`${__dirname}/src/screens`).map((area) => ({
  target: `./src/screens/${area}`,
  from: './src/screens',
  except: [...new Set([area, 'shared'])],
  message: 'One screen area must not import another; move the shared part to screens/shared or components.',
}));
const otherZones = [{ target: ['./src', './index.ts'], from: ['./dev', './test', './server'] }];

module.exports = defineConfig(
  { ignores: ['server', '**/dist', '**/.expo', 'ios', 'android', 'test-results', 'src/api/schema.d.ts'] },
  expoConfig,
  { files: ['*.js', '**/*.mjs', '**/metro.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The type checker covers these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Hermes has only part of Intl; use i18n/ or lib/money.' },
      ],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...screenAreaZones, ...otherZones] },
      ],
    },
  },
  {
    files: ['src/components/**'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '/(api|stores)/', allowTypeImports: true, message: 'components/ is presentation only.' }],
        },
      ],
    },
  },
  // Playwright fixtures call a parameter named `use`, and declare no dependencies with an empty pattern.
  { files: ['test/e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
);
