import { createConversation } from '../../createTestEnvironment';
import { failWrites } from './wipeFixtures';

/** The recipient is offline, so the request waits on the relay. */
async function createUnconfirmedDeletion() {
  const conversation = await createConversation('1d');
  const { environment, sender, recipient, recipientId } = conversation;
  const message = await environment.sendText(sender, recipientId, 'regret');
  await environment.setOnline(recipient, false);
  await sender.services.messages.deleteForBoth(message);
  await environment.waitUntilIdle();
  return conversation;
}

describe('a wipe with unconfirmed deletion requests', () => {
  it('leaves the request for the peer', async () => {
    const { environment, sender, recipient, senderId } = await createUnconfirmedDeletion();

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();
    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('leaves no other envelope on the relay', async () => {
    const { environment, sender, recipient, recipientId } = await createUnconfirmedDeletion();
    await environment.sendText(sender, recipientId, 'undelivered');

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('leaves the request of a removed contact', async () => {
    const { environment, sender, recipient, recipientId } = await createUnconfirmedDeletion();
    await sender.services.contacts.removeContact(recipientId);
    await environment.waitUntilIdle();

    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('leaves the request when a later start has to delete the key', async () => {
    const { environment, sender, recipient } = await createUnconfirmedDeletion();
    failWrites(sender, (methodName) => methodName === 'deletePrivateKey');
    await sender.runtime.wipeIdentity();
    await environment.waitUntilIdle();
    failWrites(sender, () => false);

    await sender.restart();
    await environment.waitUntilIdle();

    expect(environment.relay.getEnvelopes(recipient.deviceId)).toHaveLength(1);
  });

  it('counts the requests that stay and those that cannot be sent', async () => {
    const { environment, sender, recipientId } = await createUnconfirmedDeletion();
    const message = await environment.sendText(sender, recipientId, 'another');
    await environment.setOnline(sender, false);
    await sender.services.messages.deleteForBoth(message);

    const counts = await sender.services.messages.countDeletionRequests();

    expect(counts).toEqual({ keptCount: 1, lostCount: 1 });
  });

  it('stops counting a request once the peer has confirmed it', async () => {
    const { environment, sender, recipient } = await createUnconfirmedDeletion();

    await environment.setOnline(recipient, true);

    expect((await sender.services.messages.countDeletionRequests()).keptCount).toBe(0);
  });
});
