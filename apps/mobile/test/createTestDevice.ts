import type { RelayTransport } from '../src/api/transport';
import type { Contact } from '../src/model/contact';
import type { Message } from '../src/model/message';
import type { Platform, DatabaseHandle } from '../src/platform';
import type { Services } from '../src/services';
import { Runtime } from '../src/services/runtime';
import { createFakePlatform, type FakePlatform } from './fakes/createFakePlatform';
import type { FakeClock } from './fakes/fakeClock';
import { createDatabaseDriver } from './fakes/fakeDatabaseFile';

const WRITE_METHOD = /^(write|append|delete|create|set|remove|save)/;

export interface TestDeviceOptions {
  transport: RelayTransport;
  clock?: FakeClock;
  nickname?: string;
  /** Set to false to leave the device at First launch. */
  hasIdentity?: boolean;
}

export async function createTestDevice({
  transport,
  clock,
  nickname = '',
  hasIdentity = true,
}: TestDeviceOptions): Promise<TestDevice> {
  const device = new TestDevice(await createFakePlatform(clock), transport);
  await device.start();
  if (hasIdentity) await device.runtime.createIdentity(nickname);
  return device;
}

/** The real Runtime on fake storage, which outlives each simulated process. */
export class TestDevice {
  runtime!: Runtime;
  /** Storage calls so far. While it stays constant, the device is idle. */
  operationCount = 0;
  /** The errors of background tasks, which the app retries and does not log. */
  readonly taskErrors: unknown[] = [];
  /** Runs before each SQL statement. It can throw to model a storage failure. */
  onStatement: (sql: string) => void = () => undefined;
  /** Runs before each storage write. It can throw to model a failure. */
  onWrite: (methodName: string) => void = () => undefined;

  private process = { isKilled: true };
  private writesUntilKill = Infinity;

  constructor(
    readonly platform: FakePlatform,
    private readonly transport: RelayTransport,
  ) {}

  get services(): Services {
    const state = this.runtime.getState();
    if (state.phase !== 'ready') throw new Error(`No services in phase=${state.phase}`);
    return state.services;
  }

  get deviceId(): string {
    return this.services.deviceId;
  }

  get isKilled(): boolean {
    return this.process.isKilled;
  }

  async start(): Promise<void> {
    this.process = { isKilled: false };
    this.runtime = new Runtime(this.createProcessPlatform(), this.transport);
    const recordError = (error: unknown) => this.taskErrors.push(error);
    this.runtime.events.on('taskFailed', recordError);
    this.runtime.events.on('stateChanged', (state) => {
      if (state.phase === 'ready') state.services.events.on('taskFailed', recordError);
    });
    await this.runtime.start();
  }

  /** Ends the process immediately: no further call reaches storage. */
  kill(): void {
    if (this.isKilled) return;
    this.process.isKilled = true;
    this.writesUntilKill = Infinity;
    this.runtime.stop().catch(() => undefined);
  }

  /** Lets `writeCount` more writes or commits succeed, and kills the process before the next. */
  killAfterWrites(writeCount: number): void {
    this.writesUntilKill = writeCount;
  }

  async restart(): Promise<void> {
    this.kill();
    await this.start();
  }

  listContacts(): Promise<Contact[]> {
    return this.services.contacts.listContacts();
  }

  async getContact(contactId: string): Promise<Contact | undefined> {
    return (await this.services.contacts.getContacts([contactId]))[0];
  }

  /** This device's contact ID for `peer`. */
  async getContactId(peer: { deviceId: string }): Promise<string> {
    const contacts = await this.listContacts();
    const contact = contacts.find(({ deviceId }) => deviceId === peer.deviceId);
    if (!contact) throw new Error(`No contact has deviceId=${peer.deviceId}`);
    return contact.id;
  }

  /** The whole conversation, notices included. */
  async listMessages(contactId: string): Promise<Message[]> {
    let page = await this.services.messages.loadPageBefore(contactId, null);
    const messages = page.messages;
    while (page.hasMore) {
      page = await this.services.messages.loadPageBefore(contactId, messages[0]);
      messages.unshift(...page.messages);
    }
    return messages;
  }

  /** The body of each message, or the kind of each notice. */
  async listBodies(contactId: string): Promise<(string | null)[]> {
    return (await this.listMessages(contactId)).map((message) => message.notice ?? message.body);
  }

  private createProcessPlatform(): Platform {
    const { platform, process } = this;
    const driver = createDatabaseDriver(this.guardStorage(platform.databaseFile), platform.disk);
    const guardHandle = (handle: DatabaseHandle): DatabaseHandle => ({
      close: () => handle.close(),
      execute: async (sql, parameters) => {
        this.recordOperation(process, false);
        this.onStatement(sql);
        return handle.execute(sql, parameters);
      },
    });
    return {
      ...platform,
      keyStore: this.guardStorage(platform.keyStore),
      preferences: this.guardStorage(platform.preferences),
      files: this.guardStorage(platform.files),
      database: { ...driver, open: async (key) => guardHandle(await driver.open(key)) },
    };
  }

  private guardStorage<Storage extends object>(storage: Storage): Storage {
    const { process } = this;
    return new Proxy(storage, {
      get: (target, name) => {
        const member = Reflect.get(target, name);
        if (typeof member !== 'function') return member;
        return async (...parameters: unknown[]) => {
          const isWrite = WRITE_METHOD.test(String(name));
          this.recordOperation(process, isWrite);
          if (isWrite) this.onWrite(String(name));
          return member.apply(target, parameters);
        };
      },
    });
  }

  private recordOperation(process: { isKilled: boolean }, isWrite: boolean): void {
    if (isWrite && !process.isKilled) {
      if (this.writesUntilKill === 0) this.kill();
      this.writesUntilKill -= 1;
    }
    if (process.isKilled) throw new Error('The process has been killed');
    this.operationCount += 1;
  }
}
