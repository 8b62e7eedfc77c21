import type { KeyStore, PreferenceStore } from '../../src/platform';
import { FakeDisk } from './fakeDisk';

export class FakeKeyStore implements KeyStore {
  privateKey: Uint8Array | null = null;
  pendingPurges: string | null = null;
  successor: string | null = null;
  /** How many of the next reads reject, as they do while the phone is locked. */
  failingReadCount = 0;

  async readPrivateKey(): Promise<Uint8Array | null> {
    if (this.failingReadCount > 0) {
      this.failingReadCount -= 1;
      throw new Error('The keystore is locked');
    }
    return this.privateKey;
  }

  async writePrivateKey(privateKey: Uint8Array): Promise<void> {
    this.privateKey = privateKey;
  }

  async deletePrivateKey(): Promise<void> {
    this.privateKey = null;
  }

  async readPendingPurges(): Promise<string | null> {
    return this.pendingPurges;
  }

  async writePendingPurges(json: string): Promise<void> {
    this.pendingPurges = json;
  }

  async deletePendingPurges(): Promise<void> {
    this.pendingPurges = null;
  }

  async readSuccessor(): Promise<string | null> {
    return this.successor;
  }

  async writeSuccessor(json: string): Promise<void> {
    this.successor = json;
  }

  async deleteSuccessor(): Promise<void> {
    this.successor = null;
  }
}

export class FakePreferences implements PreferenceStore {
  readonly items = new Map<string, string>();

  constructor(private readonly disk = new FakeDisk()) {}

  async getItem(key: string): Promise<string | null> {
    return this.items.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.disk.assertFreeSpace();
    this.items.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    if (this.items.has(key)) this.disk.assertFreeSpace();
    this.items.delete(key);
  }
}
