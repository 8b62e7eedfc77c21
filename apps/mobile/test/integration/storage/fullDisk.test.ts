import { DAY_MS, MINUTE_MS } from '../../../src/model/timer';
import { DiskFullError } from '../../../src/platform/errors';
import { createAliasChats, createConversation } from '../../createTestEnvironment';
import { setAppState } from '../helpers';
import { describeStorage } from '../storageInspection';

/** The recipient holds one message, and its disk is full. */
async function createRecipientWithFullDisk() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  const { id } = await environment.sendText(sender, recipientId, 'earlier');
  recipient.platform.disk.setFull(true);
  return { ...conversation, key: { contactId: senderId, id } };
}

describe('a message for a full disk', () => {
  it('waits on the relay, and arrives once there is space', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createRecipientWithFullDisk();
    await environment.sendText(sender, recipientId, 'waiting');
    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);

    recipient.platform.disk.setFull(false);
    await environment.advance(MINUTE_MS);

    expect(await recipient.listBodies(senderId)).toEqual(['earlier', 'waiting']);
    expect(recipient.services.diskSpace.isFull()).toBe(false);
  });

  it('is reported after a restart', async () => {
    const { environment, sender, recipient, recipientId } = await createRecipientWithFullDisk();
    await environment.sendText(sender, recipientId, 'waiting');

    await recipient.restart();
    await environment.waitUntilIdle();

    expect(recipient.services.diskSpace.isFull()).toBe(true);
  });

  it('shows a notification that names the cause', async () => {
    const { environment, sender, recipient, recipientId } = await createRecipientWithFullDisk();
    await setAppState(environment, recipient, 'background');
    await environment.sendText(sender, recipientId, 'waiting');

    void recipient.platform.push.fireWake();
    await environment.waitUntilIdle();

    expect(recipient.platform.notifier.isShowingDiskFull).toBe(true);
  });

  it('keeps its notification although another identity has no stored envelope', async () => {
    const { environment, owner, first } = await createAliasChats();
    owner.platform.disk.setFull(true);
    await setAppState(environment, owner, 'background');
    await environment.sendText(first.peer, first.ownerId, 'waiting');

    void owner.platform.push.fireWake();
    await environment.waitUntilIdle();

    expect(owner.platform.notifier.isShowingDiskFull).toBe(true);
  });

  it('shows no notification when the relay holds no envelope', async () => {
    const { environment, recipient } = await createRecipientWithFullDisk();
    await setAppState(environment, recipient, 'background');

    await recipient.platform.push.fireWake();

    expect(recipient.platform.notifier.isShowingDiskFull).toBe(false);
  });
});

describe('on a full disk', () => {
  it.each([
    [
      'sending',
      ({ messages }, contactId) => messages.sendText({ contactId, body: 'x', replyToId: null }),
    ],
    ['renaming a contact', ({ contacts }, contactId) => contacts.setLocalName(contactId, 'Name')],
    ['changing the nickname', ({ profile }) => profile.setNickname('Name')],
  ])('%s rejects with DiskFullError', async (_name, runAction) => {
    const { recipient, senderId } = await createRecipientWithFullDisk();

    await expect(runAction(recipient.services, senderId)).rejects.toThrow(DiskFullError);
  });

  it('creating a code fails as diskFull', async () => {
    const { recipient } = await createRecipientWithFullDisk();

    const creation = recipient.services.pairing.createCode(null);

    await expect(creation).rejects.toMatchObject({ reason: 'diskFull' });
  });

  it('joining fails as diskFull before the code is claimed', async () => {
    const { environment, recipient } = await createRecipientWithFullDisk();
    const initiator = await environment.createDevice();
    const { code } = await initiator.services.pairing.createCode(null);

    const claim = recipient.services.pairing.claimCode({ code, initiatorId: null }, null);

    await expect(claim).rejects.toMatchObject({ reason: 'diskFull' });
    await environment.waitUntilIdle();
    expect(await initiator.listContacts()).toEqual([]);
  });

  it.each([
    ['deleting a message', ({ messages }, key) => messages.deleteForMe(key)],
    ['clearing the chat', ({ messages }, key) => messages.clearChat(key.contactId, 'me')],
    ['removing the contact', ({ contacts }, key) => contacts.removeContact(key.contactId)],
  ])('%s erases it', async (_name, runAction) => {
    const { recipient, key } = await createRecipientWithFullDisk();

    await runAction(recipient.services, key);

    expect(recipient.platform.databaseFile.includes('earlier')).toBe(false);
  });

  it('a deletion leaves the reserve for the next one', async () => {
    const { recipient, senderId, key } = await createRecipientWithFullDisk();
    await recipient.services.messages.deleteForMe(key);

    await expect(recipient.services.contacts.setTimer(senderId, '5m')).rejects.toThrow(
      DiskFullError,
    );
    await expect(recipient.services.contacts.removeContact(senderId)).resolves.toBeUndefined();
  });

  it('an expired message is erased', async () => {
    const { environment, recipient } = await createRecipientWithFullDisk();

    await environment.advance(DAY_MS);
    await environment.advance(MINUTE_MS);

    expect(recipient.platform.databaseFile.includes('earlier')).toBe(false);
  });

  it('a wipe erases the identity', async () => {
    const { environment, recipient } = await createRecipientWithFullDisk();

    await recipient.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(recipient.runtime.getState()).toEqual({ phase: 'firstLaunch' });
    expect(describeStorage(recipient)).toMatchObject({ privateKey: null, database: null });
  });

  it('a wipe purges the relay', async () => {
    const { environment, recipient } = await createRecipientWithFullDisk();

    await recipient.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.state.pairings).toEqual([]);
  });
});
