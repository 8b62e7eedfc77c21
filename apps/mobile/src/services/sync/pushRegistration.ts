import { randomBytes } from '@noble/hashes/utils.js';

import { readSetting, writeSetting } from '../../db/settingsRepository';
import { encodeHex } from '../../model/encoding';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';

const TOKEN_BYTES = 32;

/**
 * If a push service is connected, gives it and the relay one random token: once per process, and
 * again for each new pairing, because the relay deletes a token that has been unused for 7 days.
 */
export function startPushRegistration(
  context: Pick<ServiceContext, 'database' | 'events' | 'http' | 'platform' | 'scope' | 'socket'>,
): void {
  const { database, events, http, platform, scope, socket } = context;
  let isRegistered = false;

  async function loadToken(): Promise<string> {
    const storedToken = await database.read((reader) => readSetting(reader, 'pushToken'));
    if (storedToken) return storedToken;
    const token = encodeHex(randomBytes(TOKEN_BYTES));
    await database.write((transaction) => writeSetting(transaction, 'pushToken', token));
    return token;
  }

  const registrationTask = new BackgroundTask(scope, async () => {
    if (isRegistered || !socket.isConnected()) return;
    const token = await loadToken();
    if ((await platform.push.register(token)) === 'unavailable' || scope.isStopped) return;
    await http.registerPushToken(token);
    isRegistered = true;
  });

  events.on('synchronized', registrationTask.request);
  events.on('pairingStarted', () => {
    isRegistered = false;
    registrationTask.request();
  });
}
