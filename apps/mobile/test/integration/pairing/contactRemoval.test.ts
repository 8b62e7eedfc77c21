import { DAY_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, listStatuses, REFUSE_SENDS, STALL_PAIRING_CHECKS } from '../helpers';

async function removeWhileSendsAreRefused() {
  const conversation = await createConversation();
  const { environment, sender, recipientId } = conversation;
  const message = await environment.sendText(sender, recipientId, 'hello');
  environment.relay.injectFault(REFUSE_SENDS);
  await sender.services.messages.deleteForBoth(message);
  await sender.services.contacts.removeContact(recipientId);
  return conversation;
}

describe('removing a contact', () => {
  it('leaves no trace of the contact', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    await environment.sendText(sender, recipientId, 'hello');

    await sender.services.contacts.removeContact(recipientId);
    await environment.waitUntilIdle();

    expect(sender.platform.databaseFile.includes(recipient.deviceId)).toBe(false);
  });

  it('sends a last deletion request and then unpairs, when done offline', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(sender, false);
    await sender.services.messages.deleteForBoth(message);
    await sender.services.contacts.removeContact(recipientId);
    await sender.restart();

    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
    expect(environment.relay.state.isPaired(sender.deviceId, recipient.deviceId)).toBe(false);
  });

  it('sends a refused deletion request before it unpairs', async () => {
    const { environment, recipient, senderId } = await removeWhileSendsAreRefused();
    await exhaustRetries(environment);

    environment.relay.clearFaults();
    await environment.advance(32 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
    expect(environment.relay.state.pairings).toEqual([]);
  });

  it('unpairs after 7 days if the relay keeps refusing the last control message', async () => {
    const { environment } = await removeWhileSendsAreRefused();
    await exhaustRetries(environment);

    await environment.advance(7 * DAY_MS);

    expect(environment.relay.state.pairings).toEqual([]);
  });

  it('pairs with someone else while a deletion request is refused', async () => {
    const { environment, sender } = await removeWhileSendsAreRefused();

    await environment.pairDevices(sender, await environment.createDevice());

    expect(await sender.listContacts()).toHaveLength(1);
  });

  it('sends a refused deletion request through a new pairing', async () => {
    const { environment, sender, recipient, senderId } = await removeWhileSendsAreRefused();
    await environment.pairDevices(recipient, sender);

    environment.relay.clearFaults();
    await environment.advance(2 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('ends the peer’s pairing at its next send', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault(STALL_PAIRING_CHECKS);
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();

    await environment.sendText(sender, recipientId, 'hello');

    expect(await listStatuses(sender, recipientId)).toEqual(['failed']);
    await expect(environment.sendText(sender, recipientId, 'again')).rejects.toMatchObject({
      reason: 'pairingEnded',
    });
  });

  it.each(['initiator', 'joiner'])('pairs again with the remover as the %s', async (role) => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.sendText(sender, recipientId, 'before');
    await recipient.services.contacts.removeContact(senderId);

    if (role === 'initiator') await environment.pairDevices(recipient, sender);
    else await environment.pairDevices(sender, recipient);
    await environment.sendText(sender, recipientId, 'after');

    expect(await sender.listBodies(recipientId)).toEqual(['before', 'after']);
    expect(await recipient.listBodies(await recipient.getContactId(sender))).toEqual(['after']);
  });

  it('encrypts a waiting message again for a new session', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault({ ...REFUSE_SENDS, count: 1 });
    await environment.sendText(sender, recipientId, 'waiting');
    await recipient.services.contacts.removeContact(senderId);

    await environment.pairDevices(recipient, sender);

    expect(await recipient.listBodies(await recipient.getContactId(sender))).toEqual(['waiting']);
  });

  it('creates no code while an unpair is unfinished', async () => {
    const { environment, sender, recipientId } = await createConversation();
    const operation = 'DELETE /pairings/:deviceId';
    environment.relay.injectFault({ operation, effect: 'disconnect', count: Infinity });
    await sender.services.contacts.removeContact(recipientId);

    await expect(sender.services.pairing.createCode('Kite')).rejects.toMatchObject({
      reason: 'relayUnreachable',
    });
  });
});
