import type {
  AppStateMonitor,
  BiometricAuthenticator,
  Clipboard,
  DeviceAuthenticator,
  Haptics,
  IncomingLinks,
  Localization,
  NetworkMonitor,
  PasswordHasher,
  Permissions,
  ScreenReader,
  ScreenWakeLock,
  Sharing,
} from './device';
import type { BackgroundExecution } from './background';
import type { Billing } from './billing';
import type { Clock } from './clock';
import type {
  AudioPlayer,
  AudioRecorder,
  FragmentBodyCodec,
  MediaCipher,
  MediaCompressor,
  MediaPicker,
} from './media';
import type { Notifier, PushGateway } from './push';
import type { DatabaseDriver, FileSystem, KeyStore, PreferenceStore } from './storage';
import type { PlatformViews } from './views';

export type * from './background';
export type * from './billing';
export type * from './clock';
export type * from './device';
export type * from './media';
export type * from './push';
export type * from './storage';
export type * from './views';

/** Everything that the app needs from the device. An entry point creates it. */
export interface Platform {
  relayUrl: string;
  clock: Clock;

  keyStore: KeyStore;
  database: DatabaseDriver;
  preferences: PreferenceStore;
  files: FileSystem;

  network: NetworkMonitor;
  appState: AppStateMonitor;
  permissions: Permissions;
  authenticator: DeviceAuthenticator;
  biometrics: BiometricAuthenticator;
  passwordHasher: PasswordHasher;
  screenWakeLock: ScreenWakeLock;
  clipboard: Clipboard;
  sharing: Sharing;
  links: IncomingLinks;
  haptics: Haptics;
  screenReader: ScreenReader;
  localization: Localization;

  background: BackgroundExecution;
  push: PushGateway;
  notifier: Notifier;
  /** Null if no store is connected. Sending then needs no subscription. */
  billing: Billing | null;

  mediaCipher: MediaCipher;
  fragmentBodyCodec: FragmentBodyCodec;
  picker: MediaPicker;
  compressor: MediaCompressor;
  recorder: AudioRecorder;
  audioPlayer: AudioPlayer;

  views: PlatformViews;
}
