import { randomBytes } from '@noble/hashes/utils.js';

import { hasContacts } from '../../db/contactRepository';
import { readSetting, writeSetting } from '../../db/settingsRepository';
import { encodeHex } from '../../model/encoding';
import { BackgroundTask } from '../backgroundTask';
import type { ServiceContext } from '../context';
import type { AppLock } from '../identity/appLock';

const TOKEN_BYTES = 32;

/**
 * Gives the gateway and the relay one random token, once per process. The notification permission
 * is requested once, when there is a gateway and a first contact who could write.
 */
export function startPushRegistration(
  context: Pick<ServiceContext, 'database' | 'events' | 'http' | 'platform' | 'scope' | 'socket'>,
  appLock: AppLock,
): void {
  const { database, events, http, platform, scope, socket } = context;
  let isRegistered = false;
  let hasRequestedPermission = false;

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
    permissionTask.request();
  });

  const permissionTask = new BackgroundTask(scope, async () => {
    const isInUse = platform.appState.getState() === 'active' && !appLock.isLocked();
    if (!isRegistered || hasRequestedPermission || !isInUse) return;
    if (!(await database.read(hasContacts))) return;

    const key = 'hasRequestedNotifications';
    if (!(await database.read((reader) => readSetting(reader, key)))) {
      await database.write((transaction) => writeSetting(transaction, key, true));
      await appLock.runSystemPrompt(() => platform.permissions.request('notifications'));
    }
    hasRequestedPermission = true;
  });

  socket.events.on('connected', registrationTask.request);
  events.on('contactsChanged', permissionTask.request);
}
