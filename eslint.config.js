const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const fs = require('node:fs');

const COMPOSITE_FEATURES = ['customer-overview', 'home', 'more', 'sync'];
const SHELL_FEATURE = 'shell';
const basicFeatures = fs
  .readdirSync('src/features')
  .filter((name) => !COMPOSITE_FEATURES.includes(name) && name !== SHELL_FEATURE);
const getFeaturePath = (name) => `features/${name}`;

// Lowest first. A layer may import only from itself and from the layers before it.
const LAYERS = [
  ['lib', 'i18n'],
  ['services'],
  ['stores'],
  ['api'],
  ['offline'],
  ['ui'],
  basicFeatures.map(getFeaturePath),
  COMPOSITE_FEATURES.map(getFeaturePath),
  [getFeaturePath(SHELL_FEATURE)],
  ['app'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(index + 1)
    .flat()
    .map((higherPath) => ({
      target: layer.map((path) => `./src/${path}`),
      from: `./src/${higherPath}`,
      // Every layer may use the generated API types.
      except: higherPath === 'api' ? ['./generated'] : [],
    })),
);

module.exports = defineConfig([
  globalIgnores(['server', 'dist', '**/.expo', 'src/api/generated']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['src/**', 'index.tsx'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: ['./src', './index.tsx'], from: ['./dev', './test'] }] },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/ui/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Use a token from src/ui/theme.ts.' },
        { selector: 'JSXText[value=/[a-z]/i]', message: 'Put user-visible text in the i18n catalogs.' },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {
      globals: {
        __dirname: 'readonly',
        jest: 'readonly',
        afterEach: 'readonly',
        beforeEach: 'readonly',
        expect: 'readonly',
      },
    },
  },
]);
