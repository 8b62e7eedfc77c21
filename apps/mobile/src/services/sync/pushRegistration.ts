import { randomBytes } from '@noble/hashes/utils.js';

import { findPushToken, savePushToken } from '../../db/identityRepository';
import { encodeHex } from '../../model/encoding';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';

const TOKEN_BYTES = 32;

type PushContext = Pick<
  IdentityContext,
  'database' | 'http' | 'identityId' | 'platform' | 'scope' | 'socket'
>;

/** If a push service is connected, gives it and the relay one identity's random token. */
export class PushRegistration {
  private readonly task: BackgroundTask;
  private isRegistered = false;

  constructor(private readonly context: PushContext) {
    this.task = new BackgroundTask(context.scope, () => this.registerToken());
  }

  /** Registers once per process. */
  request(): void {
    this.task.request();
  }

  /** For each new pairing, because the relay deletes a token that has been unused for 7 days. */
  renew(): void {
    this.isRegistered = false;
    this.task.request();
  }

  private async registerToken(): Promise<void> {
    const { http, platform, scope, socket } = this.context;
    if (this.isRegistered || !socket.isConnected()) return;
    const token = await this.loadToken();
    if ((await platform.push.register(token)) === 'unavailable' || scope.isStopped) return;
    await http.registerPushToken(token);
    this.isRegistered = true;
  }

  private async loadToken(): Promise<string> {
    const { database, identityId } = this.context;
    const storedToken = await database.read((reader) => findPushToken(reader, identityId));
    if (storedToken) return storedToken;
    const token = encodeHex(randomBytes(TOKEN_BYTES));
    await database.write((transaction) => savePushToken(transaction, identityId, token));
    return token;
  }
}
