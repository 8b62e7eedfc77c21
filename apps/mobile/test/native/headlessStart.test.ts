import './mocks/nativeModules';
import notifee from '@notifee/react-native';
import { open as openOpSqlite } from '@op-engineering/op-sqlite';
import { AppState, Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { getGenericPassword, setGenericPassword } from 'react-native-keychain';
import { createNetworkTransport } from '../../src/api/networkTransport';
import { createNativePlatform } from '../../src/native';
import { getRelayUrl } from '../../src/native/relayUrl';
import { Runtime } from '../../src/services/runtime';
import { createTestDevice } from '../createTestDevice';
import { startDevelopmentRelay } from '../relay/startDevelopmentRelay';
import { createSqlCipherHandle, openSqlCipher } from '../sqlCipherDriver';
import { waitUntil } from '../waitUntil';

jest.mock('../../src/native/relayUrl');

/** These belong to the phone, so they keep their state when its process starts again. */
const SYSTEM_MODULES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  'react-native-background-fetch',
  'react-native-keychain',
  'react-native/Libraries/AppState/AppState',
  'react-native/Libraries/Utilities/Platform',
  '../../src/native/relayUrl',
];

const runtimes = [];
let relay;

beforeAll(async () => {
  relay = await startDevelopmentRelay();
  getRelayUrl.mockReturnValue(relay.url);
  openOpSqlite.mockImplementation(({ location, name, encryptionKey }) => {
    const handle = createSqlCipherHandle(openSqlCipher(`${location}/${name}`, encryptionKey));
    return {
      execute: async (sql, parameters) => ({ rows: await handle.execute(sql, parameters) }),
      closeAsync: handle.close,
    };
  });
  setGenericPassword.mockImplementation(async (_username, password) => {
    getGenericPassword.mockResolvedValue({ password });
    return true;
  });
  for (const name of SYSTEM_MODULES) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    const instance = require(name);
    jest.doMock(name, () => instance);
  }
}, 120_000);

afterEach(async () => {
  await Promise.all(runtimes.splice(0).map((runtime) => runtime.stop()));
  getGenericPassword.mockResolvedValue(false);
});
afterAll(() => relay.stop());

/** Pairs a phone with a sender, chooses `mode` and `language`, and ends the phone's process. */
async function preparePhone(operatingSystem, mode, language = 'system') {
  Platform.OS = operatingSystem;
  AppState.currentState = 'active';
  const sender = await createTestDevice({ transport: createNetworkTransport(relay.url) });
  const phone = new Runtime(createNativePlatform());
  runtimes.push(sender.runtime, phone);
  await phone.start();
  await phone.createIdentity('');
  const { pairing, delivery } = phone.getState().services;
  const { code } = await pairing.createCode('Kite');
  const { contactId } = await sender.services.pairing.claimCode(
    { code, initiatorId: null },
    'Wren',
  );
  await waitUntil(async () => (await phone.getState().services.contacts.listContacts()).length);
  await delivery.chooseMode(mode);
  await phone.setLanguageChoice(language);
  await phone.stop();
  notifee.displayNotification.mockClear();

  const getStatus = async () => (await sender.listMessages(contactId)).at(-1).status;
  return {
    getStatus,
    async sendMessage() {
      await sender.services.messages.sendText({ contactId, body: 'hello', replyToId: null });
      await waitUntil(async () => (await getStatus()) !== 'pending');
    },
  };
}

/** Evaluates index.js as a new process does, and never renders its component. */
function startInBackground() {
  AppState.currentState = 'background';
  jest.isolateModules(() => {
    const { prototype } = jest.requireActual('../../src/services/runtime').Runtime;
    const start = jest.spyOn(prototype, 'start');
    jest.requireActual('../../index');
    runtimes.push(start.mock.contexts[0]);
  });
}

function runHeadlessTask() {
  const [task] = BackgroundFetch.registerHeadlessTask.mock.lastCall;
  return task({ taskId: 'wake', timeout: false });
}

function listNotificationTitles() {
  return [...new Set(notifee.displayNotification.mock.calls.map(([{ title }]) => title))];
}

describe('a start through index.js without a UI', () => {
  it("takes a message to a notification in Android's headless task", async () => {
    const { sendMessage, getStatus } = await preparePhone('android', 'periodic');
    await sendMessage();
    startInBackground();

    await runHeadlessTask();

    expect(listNotificationTitles()).toEqual(['New message']);
    expect(BackgroundFetch.configure).not.toHaveBeenCalled();
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('wake');
    await waitUntil(async () => (await getStatus()) === 'delivered');
  });

  it("takes a message to a notification in iOS's background fetch", async () => {
    const { sendMessage } = await preparePhone('ios', 'periodic');
    await sendMessage();
    startInBackground();
    const [, onFetch] = BackgroundFetch.configure.mock.lastCall;

    onFetch('wake');
    await waitUntil(() => BackgroundFetch.finish.mock.calls.length);

    expect(listNotificationTitles()).toEqual(['New message']);
  });

  it("notifies in the language chosen in Settings, not in the phone's", async () => {
    const { sendMessage } = await preparePhone('android', 'periodic', 'es');
    await sendMessage();
    startInBackground();

    await runHeadlessTask();

    expect(listNotificationTitles()).toEqual(['Mensaje nuevo']);
  });

  it('restarts the foreground service, which notifies of a later message without a wake', async () => {
    const { sendMessage } = await preparePhone('android', 'instant');
    startInBackground();
    await runHeadlessTask();
    expect(listNotificationTitles()).toEqual(['Ready for messages']);

    await sendMessage();

    await waitUntil(() => listNotificationTitles().includes('New message'));
  });
});
