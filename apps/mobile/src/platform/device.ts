import type { HostInstance } from 'react-native';
import type { AuthenticationPurpose } from '../model/appLock';
import type { PhoneLocale } from '../model/language';

export type Unsubscribe = () => void;

export interface NetworkMonitor {
  isConnected(): boolean;
  /** Fires when connectivity or the network interface changes. */
  onChange(listener: () => void): Unsubscribe;
}

/** `inactive` is visible but not interactive: the app switcher or a system prompt is in front. */
export type AppState = 'active' | 'inactive' | 'background';

export interface AppStateMonitor {
  getState(): AppState;
  onChange(listener: (state: AppState) => void): Unsubscribe;
}

export type PermissionName = 'camera' | 'microphone' | 'notifications';

export interface Permissions {
  /** Prompts if the user has not decided yet, and resolves to whether access is granted. */
  request(name: PermissionName): Promise<boolean>;
  openSystemSettings(): Promise<void>;
}

/** `unavailable`: the device has neither biometrics nor a passcode. */
export type AuthenticationResult = 'authenticated' | 'rejected' | 'unavailable';

/** Biometrics or the device passcode, for the app lock. */
export interface DeviceAuthenticator {
  /** Creates the protected keystore entry and authenticates once. */
  enroll(purpose: AuthenticationPurpose): Promise<AuthenticationResult>;
  authenticate(purpose: AuthenticationPurpose): Promise<AuthenticationResult>;
  unenroll(): Promise<void>;
}

/**
 * The fingerprints or faces that were enrolled when `enroll` ran, and never the device passcode.
 * `authenticate` resolves to `unavailable` once that set has changed.
 */
export interface BiometricAuthenticator extends DeviceAuthenticator {
  isAvailable(): Promise<boolean>;
}

export interface Argon2Input {
  password: Uint8Array;
  salt: Uint8Array;
  memoryKib: number;
  passCount: number;
  hashBytes: number;
}

export interface PasswordHasher {
  /** Argon2id, version 1.3, with one lane. It does not block the UI. */
  computeArgon2id(input: Argon2Input): Promise<Uint8Array>;
}

export interface Clipboard {
  writeText(text: string): Promise<void>;
}

/** Hands data to another app. Cancelling the system sheet resolves; other failures reject. */
export interface Sharing {
  shareText(text: string): Promise<void>;
  /** The other app sees the last segment of `path` as the file's name. */
  openFile(file: { path: string; mime: string }): Promise<void>;
  openUrl(url: string): Promise<void>;
}

/** The `mayfly://` links that other apps open. */
export interface IncomingLinks {
  /** The link that started the current Android activity. iOS reports every link to `onOpen`. */
  getLaunchUrl(): Promise<string | null>;
  /** Subscribe before the first render, when iOS delivers the link that started the app. */
  onOpen(listener: (url: string) => void): Unsubscribe;
}

/** A screen timeout puts the app in the background, which suspends its work. */
export interface ScreenWakeLock {
  /** Keeps the screen on until `work` settles. It never turns the screen on. */
  holdDuring<Result>(work: () => Promise<Result>): Promise<Result>;
}

export type HapticPattern = 'selection' | 'impact' | 'success' | 'warning';

export interface Haptics {
  play(pattern: HapticPattern): void;
}

export interface Localization {
  /** The result can change while the app is in the background. */
  getPhoneLocale(): PhoneLocale;
}

/** VoiceOver or TalkBack. */
export interface ScreenReader {
  isEnabled(): Promise<boolean>;
  /** Does nothing while the screen reader is off. */
  moveFocus(view: HostInstance): void;
}
