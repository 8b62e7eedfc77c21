import { DAY_MS, SECOND_MS } from '../../../src/model/timer';
import type { TestDevice } from '../../createTestDevice';
import releasedConversations from '../../fixtures/released/ownerConversations.json';
import scenario from '../../fixtures/released/scenario.json';
import { restoreDevice, restoreRelay } from '../../restoreReleasedData';
import { waitUntil } from '../../waitUntil';
import { findPlaintext } from '../storageInspection';
import { findContactId, findMessage, readDocument } from './releasedMessages';

/** The release used "connection" in the names that now use "pairing". */
const conversations: typeof releasedConversations = JSON.parse(
  JSON.stringify(releasedConversations).replaceAll('"connectionExpir', '"pairingExpir'),
);

async function restoreOfflineOwner(): Promise<TestDevice> {
  return restoreDevice(await restoreRelay(), 'owner', { isOnline: false });
}

const RELEASED_NO_DEADLINE = 8_640_000_000_000_000;
const RELEASED_PUSH_TOKEN = 'd418e7a6161628d20d7f8e5c8c1222ec9a90882fd5863a386f14875f74dbe093';

describe('released data, opened offline', () => {
  it('keeps every contact', async () => {
    const owner = await restoreOfflineOwner();

    expect(await owner.listContacts()).toMatchObject(conversations.map(({ contact }) => contact));
  });

  it('leaves every contact with the device key', async () => {
    const owner = await restoreOfflineOwner();

    expect(await owner.listContacts()).toMatchObject(
      conversations.map(() => ({ identityId: owner.deviceId, isAlias: false })),
    );
  });

  it('keeps the push token', async () => {
    const owner = await restoreOfflineOwner();

    owner.platform.network.setConnected(true);
    await waitUntil(() => owner.platform.push.token !== null);

    expect(owner.platform.push.token).toBe(RELEASED_PUSH_TOKEN);
  });

  it.each(conversations)('keeps every message with $contact.nickname', async (conversation) => {
    const owner = await restoreOfflineOwner();
    const contactId = await findContactId(owner, conversation.contact.nickname);

    expect(await owner.listMessages(contactId)).toMatchObject(
      conversation.messages.map(({ expiresAt, ...message }) =>
        expiresAt === RELEASED_NO_DEADLINE ? message : { ...message, expiresAt },
      ),
    );
  });

  it('gives an unread "After read" message 7 days from the migration', async () => {
    const environment = await restoreRelay();
    environment.clock.advance(2 * DAY_MS);
    const owner = await restoreDevice(environment, 'owner', { isOnline: false });

    const { expiresAt } = await findMessage(owner, 'Peer', 'unread, after read');

    expect(expiresAt).toBe(environment.clock.getTime() + 7 * DAY_MS);
  });

  it('keeps the draft', async () => {
    const owner = await restoreOfflineOwner();

    const draft = await owner.services.contacts.getDraft(await findContactId(owner, 'Peer'));

    expect(draft).toEqual({ text: 'draft', replyToId: null });
  });

  it('gives the draft 1 day from the migration', async () => {
    const environment = await restoreRelay();
    const owner = await restoreDevice(environment, 'owner', { isOnline: false });

    await environment.advance(DAY_MS);

    expect(
      await owner.services.contacts.getDraft(await findContactId(owner, 'Peer')),
    ).toMatchObject({ text: '' });
  });

  it('opens a downloaded file', async () => {
    const owner = await restoreOfflineOwner();

    expect(await readDocument(owner, 'Peer', 'ready.txt')).toBe('Contents of ready.txt');
  });

  it('keeps the nickname', async () => {
    const owner = await restoreOfflineOwner();

    expect(owner.services.profile.getNickname()).toBe('Owner');
  });

  it('keeps the appearance', async () => {
    const owner = await restoreOfflineOwner();

    expect(owner.runtime.getAppearance()).toBe('dark');
  });

  it('moves the nickname into the database', async () => {
    const owner = await restoreOfflineOwner();

    await owner.restart();

    expect(owner.services.profile.getNickname()).toBe('Owner');
    expect(await findPlaintext(owner, ['Owner'])).toEqual([]);
  });

  it('moves a pending purge into the keystore', async () => {
    const joiner = await restoreDevice(await restoreRelay(), 'joiner', { isOnline: false });

    expect(joiner.platform.keyStore.pendingPurges).toContain(scenario.wipedDeviceId);
    expect(await findPlaintext(joiner, [scenario.wipedDeviceId])).toEqual([]);
  });

  it('finishes an interrupted wipe', async () => {
    const owner = await restoreOfflineOwner();
    await owner.platform.preferences.setItem('isWiping', 'true');

    await owner.restart();

    expect(owner.runtime.getState()).toEqual({ phase: 'firstLaunch' });
  });

  it('keeps the subscription and the trial date', async () => {
    const owner = await restoreOfflineOwner();

    expect(owner.services.subscription.getSubscription()).toMatchObject({
      active: true,
      trialEndsAt: Date.UTC(2026, 5, 8, 12),
    });
  });

  it('keeps the app lock', async () => {
    const joiner = await restoreDevice(await restoreRelay(), 'joiner', { isOnline: false });

    expect(joiner.services.appLock.isLocked()).toBe(true);
    expect(joiner.services.appLock.getDelayMs()).toBe(60 * SECOND_MS);
  });
});
