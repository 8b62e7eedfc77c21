import { sha256 } from '@noble/hashes/sha2.js';

import type {
  AppState,
  AppStateMonitor,
  Argon2Input,
  AuthenticationResult,
  Clipboard,
  DeviceAuthenticator,
  NetworkMonitor,
  Notifier,
  PermissionName,
  Permissions,
  PushGateway,
  ScreenWakeLock,
  Sharing,
} from '../../src/platform';
import { FakeBackground } from './fakeBackground';
import { FakeLinks } from './fakeLinks';
import { FakeLocalization } from './fakeLocalization';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export class FakeNetwork implements NetworkMonitor {
  private connected = true;
  private readonly listeners = new Set<() => void>();

  isConnected = () => this.connected;
  onChange = (listener: () => void) => addListener(this.listeners, listener);

  /** Setting `true` while connected models a change of network interface. */
  setConnected(isConnected: boolean): void {
    this.connected = isConnected;
    [...this.listeners].forEach((listener) => listener());
  }
}

export class FakeAppState implements AppStateMonitor {
  private state: AppState = 'active';
  private readonly listeners = new Set<(state: AppState) => void>();

  getState = () => this.state;
  onChange = (listener: (state: AppState) => void) => addListener(this.listeners, listener);

  setState(state: AppState): void {
    this.state = state;
    [...this.listeners].forEach((listener) => listener(state));
  }
}

export class FakePermissions implements Permissions {
  readonly denied = new Set<PermissionName>();
  readonly requests: PermissionName[] = [];

  async request(name: PermissionName): Promise<boolean> {
    this.requests.push(name);
    return !this.denied.has(name);
  }

  async openSystemSettings(): Promise<void> {}
}

class FakeAuthenticator implements DeviceAuthenticator {
  result: AuthenticationResult = 'authenticated';
  isEnrolled = false;
  /** Runs while the prompt is open. */
  onPrompt: () => void = () => undefined;

  isAvailable = async () => this.result !== 'unavailable';

  async enroll(): Promise<AuthenticationResult> {
    const result = await this.authenticate();
    this.isEnrolled = result === 'authenticated';
    return result;
  }

  async authenticate(): Promise<AuthenticationResult> {
    this.onPrompt();
    return this.result;
  }

  async unenroll(): Promise<void> {
    this.isEnrolled = false;
  }
}

class FakePushGateway implements PushGateway {
  isAvailable = true;
  token: string | null = null;
  private readonly handlers = new Set<() => Promise<void>>();

  onWake = (handler: () => Promise<void>) => addListener(this.handlers, handler);

  async register(token: string): Promise<'registered' | 'unavailable'> {
    if (!this.isAvailable) return 'unavailable';
    this.token = token;
    return 'registered';
  }

  /** Resolves when the app has handled the wake. */
  async fireWake(): Promise<void> {
    await Promise.all([...this.handlers].map((handler) => handler()));
  }
}

class FakeNotifier implements Notifier {
  isShowing = false;
  isShowingDiskFull = false;

  constructor(private readonly permissions: FakePermissions) {}

  isAllowed = async () => !this.permissions.denied.has('notifications');

  async showNewMessage(): Promise<void> {
    this.isShowing = true;
    this.isShowingDiskFull = false;
  }

  async showDiskFull(): Promise<void> {
    this.isShowing = false;
    this.isShowingDiskFull = true;
  }

  async cancelAll(): Promise<void> {
    this.isShowing = false;
    this.isShowingDiskFull = false;
  }

  async renameChannels(): Promise<void> {}
}

class FakeScreenWakeLock implements ScreenWakeLock {
  holderCount = 0;

  holdDuring<Result>(work: () => Promise<Result>): Promise<Result> {
    this.holderCount += 1;
    return work().finally(() => (this.holderCount -= 1));
  }
}

class FakeClipboard implements Clipboard {
  text: string | null = null;

  async writeText(text: string): Promise<void> {
    this.text = text;
  }
}

class FakeSharing implements Sharing {
  readonly texts: string[] = [];
  readonly files: Parameters<Sharing['openFile']>[0][] = [];
  readonly urls: string[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async openFile(file: Parameters<Sharing['openFile']>[0]): Promise<void> {
    this.files.push(file);
  }

  async openUrl(url: string): Promise<void> {
    this.urls.push(url);
  }
}

export function createDeviceFakes() {
  const appState = new FakeAppState();
  const permissions = new FakePermissions();
  return {
    network: new FakeNetwork(),
    appState,
    permissions,
    authenticator: new FakeAuthenticator(),
    biometrics: new FakeAuthenticator(),
    // Salted like Argon2, but fast.
    passwordHasher: {
      computeArgon2id: async ({ password, salt }: Argon2Input) =>
        sha256(Uint8Array.of(...salt, ...password)),
    },
    screenWakeLock: new FakeScreenWakeLock(),
    clipboard: new FakeClipboard(),
    sharing: new FakeSharing(),
    haptics: { play: () => undefined },
    screenReader: { isEnabled: async () => false, moveFocus: () => undefined },
    localization: new FakeLocalization(),
    links: new FakeLinks(),
    background: new FakeBackground(appState),
    push: new FakePushGateway(),
    notifier: new FakeNotifier(permissions),
  };
}
