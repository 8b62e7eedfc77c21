const ES_MODULE_PACKAGES = [
  '@noble',
  '@scure',
  'p-limit',
  'yocto-queue',
  'uuid',
  'mime/',
  'react-error-boundary',
  'lucide-react-native',
  '@shopify/flash-list',
  '@react-navigation',
  '@react-native',
  'react-native',
];

const transformOptions = {
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

const NATIVE_TESTS = '<rootDir>/(src/native|test/native)/';

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...transformOptions,
      displayName: 'core',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_TESTS],
    },
    {
      ...transformOptions,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setupReactNative.js'],
      testRegex: ['/(src|test)/.*\\.test\\.tsx$', '/(src|test)/native/.*\\.test\\.ts$'],
    },
  ],
};
