import { DAY_MS, HOUR_MS, SECOND_MS } from '../../src/model/timer';
import { createVerificationPayload } from '../../src/model/verification';
import { createConversation } from '../createTestEnvironment';
import { exhaustRetries, listStatuses, REFUSE_SENDS, STALL_PAIRING_CHECKS } from './helpers';

describe('contact details', () => {
  it('lists the most recently active contact first', async () => {
    const { environment, sender, recipient, senderId } = await createConversation();
    const laterContact = await environment.createDevice();
    await environment.advance(HOUR_MS);
    await environment.pairDevices(sender, laterContact);
    await environment.advance(HOUR_MS);

    await environment.sendText(recipient, senderId, 'hello');

    expect(await sender.listContacts()).toMatchObject([
      { deviceId: recipient.deviceId, unreadCount: 1 },
      { deviceId: laterContact.deviceId, unreadCount: 0 },
    ]);
  });

  it('reports the status of the last outgoing message, also after a reply', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1h');
    await environment.sendText(sender, recipientId, 'hello');
    await environment.sendText(recipient, senderId, 'hi');

    expect(await sender.getContact(recipientId)).toMatchObject({ lastOutgoingStatus: 'delivered' });
  });

  it('reports no last message once every message has expired', async () => {
    const { environment, sender, recipientId } = await createConversation('1h');
    await environment.sendText(sender, recipientId, 'hello');

    await environment.advance(HOUR_MS + SECOND_MS);

    expect(await sender.getContact(recipientId)).toMatchObject({
      lastMessageAt: null,
      lastOutgoingStatus: null,
    });
  });

  it('stores a local name without contacting the relay', async () => {
    const { environment, sender, recipientId } = await createConversation();
    environment.relay.requests.length = 0;

    await sender.services.contacts.setLocalName(recipientId, ' Work ');
    await environment.waitUntilIdle();

    expect((await sender.getContact(recipientId)).localName).toBe('Work');
    expect(environment.relay.requests).toEqual([]);
  });
});

describe('verification', () => {
  it('marks the contact verified after scanning its code', async () => {
    const { sender, recipient, senderId, recipientId } = await createConversation();
    const payload = recipient.services.contacts.getVerificationPayload(
      await recipient.getContact(senderId),
    );

    expect(
      await sender.services.contacts.verifyScan(await sender.getContact(recipientId), payload),
    ).toBe('verified');
    expect((await sender.getContact(recipientId)).isVerified).toBe(true);
  });

  it('keeps the mark after scanning another chat’s code', async () => {
    const { sender, recipient, recipientId } = await createConversation();
    await sender.services.contacts.setVerified(recipientId, true);
    const payload = createVerificationPayload(recipient.deviceId, 'f'.repeat(64));

    expect(
      await sender.services.contacts.verifyScan(await sender.getContact(recipientId), payload),
    ).toBe('mismatch');
    expect((await sender.getContact(recipientId)).isVerified).toBe(true);
  });

  it('keeps the mark after scanning an unrelated code', async () => {
    const { sender, recipientId } = await createConversation();
    await sender.services.contacts.setVerified(recipientId, true);

    const result = await sender.services.contacts.verifyScan(
      await sender.getContact(recipientId),
      'https://example.com',
    );

    expect(result).toBe('notVerificationCode');
    expect((await sender.getContact(recipientId)).isVerified).toBe(true);
  });
});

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

describe('expiring pairings', () => {
  it('keeps the earliest deadline on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    await sender.services.contacts.setPairingLifetime(recipientId, '1d');
    await recipient.services.contacts.setPairingLifetime(senderId, '7d');

    await environment.setOnline(recipient, true);

    const expected = { pairingExpiresAt: environment.clock.getTime() + DAY_MS };
    expect(await sender.getContact(recipientId)).toMatchObject(expected);
    expect(await recipient.getContact(senderId)).toMatchObject(expected);
  });

  it('shows the peer a notice that is not counted as unread', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();

    await sender.services.contacts.setPairingLifetime(recipientId, '1h');
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['pairingExpirySet']);
    expect((await recipient.getContact(senderId)).unreadCount).toBe(0);
  });

  it('deletes the contact and its messages on both devices while offline', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation('7d');
    await sender.services.contacts.setPairingLifetime(recipientId, '1h');
    await environment.sendText(sender, recipientId, 'marker-83be');
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, false);

    await environment.advance(HOUR_MS);

    for (const device of [sender, recipient]) {
      expect(await device.listContacts()).toEqual([]);
      expect(device.platform.databaseFile.includes('marker-83be')).toBe(false);
    }
  });

  it('reaches the peer and the relay even if the deadline passed offline', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await sender.services.contacts.setPairingLifetime(recipientId, '1h');
    await environment.advance(DAY_MS);

    await environment.setOnline(sender, true);

    expect(await recipient.listContacts()).toEqual([]);
    expect(environment.relay.state.isPaired(sender.deviceId, recipient.deviceId)).toBe(false);
  });
});
