/** Replaces every library that needs a phone. Import this before the code under test. */
import { deleteAllFiles } from './reactNativeFs';

afterEach(() => {
  deleteAllFiles();
  jest.clearAllMocks();
});

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./reactNativeFs'));

jest.mock('@notifee/react-native', () => ({
  ...jest.requireActual('@notifee/react-native/dist/types/NotificationAndroid'),
  AuthorizationStatus: { NOT_DETERMINED: -1, DENIED: 0, AUTHORIZED: 1 },
  cancelAllNotifications: jest.fn(async () => {}),
  createChannel: jest.fn(async ({ id }) => id),
  displayNotification: jest.fn(async () => {}),
  getChannel: jest.fn(async () => null),
  getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 1 })),
  isBatteryOptimizationEnabled: jest.fn(async () => false),
  isChannelBlocked: jest.fn(async () => false),
  onBackgroundEvent: jest.fn(),
  registerForegroundService: jest.fn(),
  requestPermission: jest.fn(),
  stopForegroundService: jest.fn(async () => {}),
}));

jest.mock('@op-engineering/op-sqlite', () => ({
  isSQLCipher: jest.fn(() => true),
  open: jest.fn(),
}));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error) => 'code' in error,
  keepLocalCopy: jest.fn(),
  pick: jest.fn(),
}));

jest.mock('@react-native-documents/viewer', () => ({
  errorCodes: { UNABLE_TO_OPEN_FILE_TYPE: 'UNABLE_TO_OPEN_FILE_TYPE' },
  isErrorWithCode: (error) => 'code' in error,
  viewDocument: jest.fn(async () => null),
}));

jest.mock('@sayem314/react-native-keep-awake', () => ({
  activateKeepAwake: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

jest.mock('react-native-localize', () => ({
  getCountry: jest.fn(() => 'GB'),
  getLocales: jest.fn(() => [{ languageCode: 'en' }]),
  uses24HourClock: jest.fn(() => true),
}));

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(async () => 2),
}));

jest.mock('react-native-compressor', () => ({
  createVideoThumbnail: jest.fn(),
  getImageMetaData: jest.fn(),
  getVideoMetaData: jest.fn(),
  Video: { compress: jest.fn(), cancelCompression: jest.fn() },
}));

jest.mock('react-native-get-random-values', () => ({}));

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getGenericPassword: jest.fn(async () => false),
  getSupportedBiometryType: jest.fn(async () => null),
  isPasscodeAuthAvailable: jest.fn(async () => true),
  resetGenericPassword: jest.fn(async () => true),
  setGenericPassword: jest.fn(async (_username, _password, { service }) => ({ service })),
}));

jest.mock('react-native-nitro-image', () => ({
  Images: { createBlankImageAsync: jest.fn(), loadFromFileAsync: jest.fn() },
}));

jest.mock('react-native-nitro-sound', () => {
  const sound = {
    addPlaybackEndListener: jest.fn(),
    addPlayBackListener: jest.fn(),
    addRecordBackListener: jest.fn(),
    pausePlayer: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    removeRecordBackListener: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    setPlaybackSpeed: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startPlayer: jest.fn(),
    startRecorder: jest.fn(),
    stopPlayer: jest.fn(),
    stopRecorder: jest.fn(),
  };
  return { createSound: () => sound };
});

jest.mock('react-native-quick-base64', () => ({
  fromByteArray: (bytes) => Buffer.from(bytes).toString('base64'),
  toByteArray: (text) => Uint8Array.from(Buffer.from(text, 'base64')),
}));

jest.mock('react-native-quick-crypto', () => jest.requireActual('node:crypto'));

jest.mock('react-native-share', () => ({ open: jest.fn() }));

jest.mock('react-native-video', () => 'Video');

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  isScannedCode: (object) => 'value' in object,
  useObjectOutput: jest.fn(),
  VisionCamera: {
    cameraPermissionStatus: 'not-determined',
    microphonePermissionStatus: 'not-determined',
    requestCameraPermission: jest.fn(async () => true),
    requestMicrophonePermission: jest.fn(async () => true),
  },
}));
