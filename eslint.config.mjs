import js from '@eslint/js';
import lingui from 'eslint-plugin-lingui';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = ['**/*.test.{ts,tsx}'];

const NATIVE_ONLY_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  '@sayem314/react-native-keep-awake',
  'react-native-background-fetch',
  'react-native-compressor',
  'react-native-get-random-values',
  'react-native-haptic-feedback',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-quick-*',
  'react-native-share',
  'react-native-video',
  'react-native-vision-camera',
];

/** Each layer under src/ and the layers that it may import. */
const LAYER_IMPORTS = {
  navigation: ['screens', 'features', 'components', 'theme', 'store', 'i18n', 'model', 'platform'],
  screens: ['features', 'components', 'theme', 'store', 'i18n', 'model', 'platform'],
  features: ['components', 'theme', 'store', 'i18n', 'model', 'platform'],
  components: ['theme', 'store', 'i18n', 'model', 'platform'],
  theme: ['model'],
  store: ['services', 'i18n', 'model', 'platform'],
  services: ['db', 'api', 'crypto', 'model', 'platform'],
  db: ['model', 'platform'],
  api: ['model', 'platform'],
  crypto: ['model', 'platform'],
  native: ['crypto', 'i18n', 'model', 'platform'],
  i18n: ['model'],
  platform: ['model'],
  model: [],
};
const LAYERS_WITHOUT_REACT = ['services', 'db', 'api', 'crypto', 'i18n', 'model'];

const TEXT_PROPS = /^(aria-label|accessibilityHint|label|title|description|message|placeholder)$/;

const RESTRICTED_SYNTAX = [
  {
    selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
    message: 'src/ must not test for the browser; pass a stand-in from dev/.',
  },
  {
    // lingui/no-unlocalized-strings takes a single lowercase word for an identifier.
    selector: `JSXText[value=/\\b[a-z]/], JSXAttribute[name.name=${TEXT_PROPS}] > Literal[value=/^[a-z]/]`,
    message: 'Mark this text for translation with `t`.',
  },
  {
    selector: 'Property[key.name=/^(margin|padding|border)(Left|Right)(Width|Color)?$/]',
    message: 'Use the Start or End property, which a right-to-left layout mirrors.',
  },
];

const restrictDirectories = (directories, message) => ({
  regex: `^\\.\\.?/(\\.\\./)*(${directories.join('|')})(/|$)`,
  message,
});

function createImportRule(layer, forbiddenLayers) {
  const patterns = [
    restrictDirectories(['dev', 'test'], 'src/ must not import dev/ or test/.'),
    restrictDirectories(forbiddenLayers, `${layer} must not import this layer.`),
    { regex: '^(lucide-react-native|date-fns)$', message: 'Import a single module by its path.' },
  ];
  if (layer !== 'native') {
    patterns.push({ group: NATIVE_ONLY_LIBRARIES, message: 'Only src/native/ imports this.' });
  }
  if (LAYERS_WITHOUT_REACT.includes(layer)) {
    patterns.push({ regex: '^(react|react-native|zustand)$', message: `${layer} has no React.` });
  }
  return { 'no-restricted-imports': ['error', { patterns }] };
}

const layerConfigs = Object.entries(LAYER_IMPORTS).map(([layer, allowedLayers]) => ({
  files: [`${SOURCE}/${layer}/**`],
  ignores: TEST_FILES,
  rules: createImportRule(
    layer,
    Object.keys(LAYER_IMPORTS).filter((other) => other !== layer && !allowedLayers.includes(other)),
  ),
}));

export default defineConfig(
  globalIgnores(['**/build/', '**/.venv/', '**/generated/', 'apps/mobile/{android,ios}/']),
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/{src,dev}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: TEST_FILES,
    rules: {
      ...createImportRule('src', ['native']),
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'Buffer', 'TextDecoder'],
      'no-restricted-syntax': ['error', ...RESTRICTED_SYNTAX],
    },
  },
  {
    files: [`${SOURCE}/{navigation,screens,features,components,i18n}/**`],
    ignores: TEST_FILES,
    plugins: { lingui },
    rules: {
      'lingui/t-call-in-function': 'error',
      'lingui/no-expression-in-message': 'error',
      'lingui/no-single-variables-to-translate': 'error',
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // A value of a union type is a code.
          useTsTypes: true,
          // No letters, an identifier, or the app's name.
          ignore: ['^[^a-zA-Z]*$', '^[a-z][\\w-]*$', '^Mayfly$'],
          ignoreNames: ['key', 'testID', 'd', 'transform', { regex: { pattern: '(Path|_PATH)$' } }],
          ignoreFunctions: [
            'Error',
            'StyleSheet.create',
            'createThemedStyles',
            'useRequiredContext',
            'formatDateTime',
            'navigation.*',
            'StackActions.*',
            'resetToContact',
          ],
        },
      ],
    },
  },
  layerConfigs,
);
