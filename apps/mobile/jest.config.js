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

const SOURCE_FILES = '\\.(m?js|tsx?)$';

const sharedOptions = {
  setupFilesAfterEnv: ['<rootDir>/test/setupLocale.ts'],
  transform: { [SOURCE_FILES]: 'babel-jest' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

const NATIVE_TESTS = '<rootDir>/(src/native|test/native)/';

const HERMES_TESTS = '<rootDir>/test/hermes/';

const coreProject = {
  ...sharedOptions,
  displayName: 'core',
  testEnvironment: 'node',
  testMatch: ['<rootDir>/{src,test}/**/*.test.ts'],
  testPathIgnorePatterns: [NATIVE_TESTS, HERMES_TESTS],
  // Metro's profile for Hermes. It keeps classes, which makes hashing several times faster.
  transform: {
    [SOURCE_FILES]: ['babel-jest', { caller: { unstable_transformProfile: 'hermes-stable' } }],
  },
  // A global lookup is slow in Jest's sandbox, and the cryptography makes millions of them.
  sandboxInjectedGlobals: ['ArrayBuffer', 'BigInt', 'DataView', 'Math', 'Number', 'Uint8Array'],
};

/** The core's tests again, with a phone's globals and the library builds that Metro selects. */
const hermesProject = {
  ...coreProject,
  displayName: 'hermes',
  testEnvironment: '<rootDir>/test/hermes/environment.js',
  testEnvironmentOptions: { customExportConditions: ['react-native'] },
  moduleNameMapper: {
    // Jest ignores the `browser` field, through which Metro avoids Socket.IO's Node transports.
    '^(\\..*)\\.node\\.js$': '$1.js',
  },
  // The contract needs Node's own sockets, and the simulation is too slow to run twice.
  testPathIgnorePatterns: [NATIVE_TESTS, '<rootDir>/test/(relay/contract|simulation)/'],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    coreProject,
    hermesProject,
    {
      ...sharedOptions,
      displayName: 'ui',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      setupFiles: ['<rootDir>/test/setupReactNative.js'],
      testRegex: ['/(src|test)/.*\\.test\\.tsx$', '/(src|test)/native/.*\\.test\\.ts$'],
    },
  ],
};
