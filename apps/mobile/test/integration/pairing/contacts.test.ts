import { HOUR_MS, SECOND_MS } from '../../../src/model/timer';
import { createVerificationPayload } from '../../../src/model/verification';
import { createConversation } from '../../createTestEnvironment';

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
