const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const importSort = require('eslint-plugin-simple-import-sort');
const tseslint = require('typescript-eslint');

const UI_LAYERS = ['screens', 'navigation', 'components', 'hooks', 'contexts'];
const DEVICE_IO_PACKAGES = [
  'expo-clipboard',
  'expo-constants',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-manipulator',
  'expo-image-picker',
  'expo-linking',
  'expo-localization',
  'expo-screen-capture',
  'expo-secure-store',
  'expo-sharing',
  'expo-splash-screen',
  'expo-sqlite',
  'react-native-quick-*',
];

const TOOLING_IMPORTS = {
  regex: '(^|/)(dev|test|e2e|bench)/|^node:',
  message: 'The phone app imports no tooling.',
};
const DEVICE_IMPORTS = {
  group: [...DEVICE_IO_PACKAGES, '@react-native-community/datetimepicker', '@/platform/device/*'],
  message: 'Device I/O goes through AppPlatform.',
};
const FRAMEWORK_IMPORTS = {
  regex: '^(react|expo)',
  allowTypeImports: true,
  message: 'This layer imports neither React nor Expo.',
};

function restrictImports(files, higherLayers, patterns) {
  const layerImports = {
    regex: `^@/(${higherLayers.join('|')})/`,
    message: 'Imports run from screens towards domain.',
  };
  const allPatterns = [TOOLING_IMPORTS, ...(higherLayers.length > 0 ? [layerImports] : []), ...patterns];
  return { files, rules: { 'no-restricted-imports': ['error', { patterns: allPatterns }] } };
}

const MISSING_ON_HERMES = [
  { property: 'toSorted' },
  { property: 'groupBy' },
  { property: 'fromAsync' },
  { property: 'toBase64' },
  { property: 'formatToParts' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    'android/',
    'ios/',
    'coverage/',
    'test-results/',
    'bench/node_modules/',
  ]),
  expoConfig,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // TypeScript and the bundlers already check these, and the plugin's versions parse all of node_modules.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['{test,e2e}/**/*.{ts,tsx}'], extends: [tseslint.configs.recommended] },
  {
    files: ['index.ts', '{src,dev}/**/*.{ts,tsx}'],
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  { files: ['bench/**/*.ts'], extends: [tseslint.configs.strict] },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        '__DEV__',
        'Buffer',
        'process',
        'document',
        'fetch',
        'XMLHttpRequest',
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_ON_HERMES,
        { property: 'localeCompare', message: 'It builds a collator on each call; use getCollator.' },
      ],
    },
  },
  restrictImports(['src/**'], [], [DEVICE_IMPORTS]),
  restrictImports(['src/{components,hooks,contexts}/**'], ['screens', 'repositories'], [DEVICE_IMPORTS]),
  restrictImports(['src/{services,stores}/**'], UI_LAYERS, [DEVICE_IMPORTS, FRAMEWORK_IMPORTS]),
  restrictImports(
    ['src/{repositories,platform}/**'],
    [...UI_LAYERS, 'services', 'stores'],
    [DEVICE_IMPORTS, FRAMEWORK_IMPORTS],
  ),
  restrictImports(['src/platform/device/**'], [...UI_LAYERS, 'services', 'stores', 'repositories'], []),
  restrictImports(
    ['src/{domain,types,utils}/**'],
    [...UI_LAYERS, 'services', 'stores', 'repositories', 'platform'],
    [FRAMEWORK_IMPORTS],
  ),
);
