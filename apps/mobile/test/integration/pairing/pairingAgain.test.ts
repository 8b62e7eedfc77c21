import { Buffer } from 'node:buffer';

import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import {
  exhaustRetries,
  listStatuses,
  REFUSE_SENDS,
  SKIP_OFFERS,
  STALL_PAIRING_CHECKS,
} from '../helpers';
import { readOpenedFile, sendFile, UPLOAD } from '../mediaActions';

/** The recipient has removed the sender, who does not know it yet and has an open code. */
async function createCodeAfterRemoval() {
  const conversation = await createConversation();
  const { environment, sender, recipient, senderId } = conversation;
  environment.relay.injectFault(STALL_PAIRING_CHECKS);
  await recipient.services.contacts.removeContact(senderId);
  await environment.waitUntilIdle();
  const { code } = await sender.services.pairing.createCode('Kite');
  const claimCode = async () =>
    (await recipient.services.pairing.claimCode({ code, initiatorId: null }, 'Wren')).contactId;
  return { ...conversation, claimCode };
}

describe('pairing again after a removal', () => {
  it('delivers a message that was written offline before the claim', async () => {
    const { environment, sender, recipient, recipientId, claimCode } =
      await createCodeAfterRemoval();
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');
    const senderId = await claimCode();

    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('collects the claim before it sends anything', async () => {
    const { environment, sender, recipientId, claimCode } = await createCodeAfterRemoval();
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');
    await claimCode();
    await environment.waitUntilIdle();
    environment.relay.requests.length = 0;

    await environment.setOnline(sender, true);

    const operations = environment.relay.requests
      .map(({ operation }) => operation)
      .filter((operation) => operation === 'GET /codes/:code' || operation === 'envelope:send');
    expect(operations[0]).toBe('GET /codes/:code');
  });

  it('delivers a message that the relay accepted between the claim and its collection', async () => {
    const { environment, sender, recipient, recipientId, claimCode } =
      await createCodeAfterRemoval();
    environment.relay.injectFault({
      operation: 'GET /codes/:code',
      effect: 'disconnect',
      count: Infinity,
    });
    const senderId = await claimCode();
    await environment.sendText(sender, recipientId, 'hello');
    expect(await listStatuses(sender, recipientId)).toEqual(['sent']);

    environment.relay.clearFaults();
    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('uploads an undelivered file again', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId } = conversation;
    await environment.setOnline(recipient, false);
    const { outgoingKey } = await sendFile(conversation, { bytes: Buffer.from('content') });
    await recipient.services.contacts.removeContact(senderId);
    await environment.setOnline(recipient, true);

    await environment.pairDevices(sender, recipient);

    const key = { contactId: await recipient.getContactId(sender), id: outgoingKey.id };
    expect((await readOpenedFile(recipient, key)).toString()).toBe('content');
  });

  it('resumes that upload at the next connection if it exhausts its retries', async () => {
    const conversation = await createConversation();
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    await environment.setOnline(recipient, false);
    await sendFile(conversation, { bytes: Buffer.from('content') });
    await recipient.services.contacts.removeContact(senderId);
    await environment.setOnline(recipient, true);
    environment.relay.injectFault({
      operation: UPLOAD,
      effect: 'disconnect',
      count: RETRY_DELAYS_MS.length + 1,
    });
    await environment.pairDevices(sender, recipient);
    await exhaustRetries(environment);

    await environment.setOnline(sender, false);
    await environment.setOnline(sender, true);

    expect(await listStatuses(sender, recipientId)).toEqual(['delivered']);
  });

  it('lets a joiner open the previous session’s last deletion request', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    environment.relay.injectFault(SKIP_OFFERS);
    environment.relay.makeSocketsUnresponsive(recipient.deviceId);
    await sender.services.messages.deleteForBoth(message);
    await sender.services.contacts.removeContact(recipientId);
    const { code } = await sender.services.pairing.createCode('Kite');
    environment.relay.closeSockets(recipient.deviceId);
    await environment.waitUntilIdle();

    await recipient.services.pairing.claimCode({ code, initiatorId: null }, 'Wren');
    await environment.advance(2 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('lets an initiator open that request when a duplicate envelope precedes it', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    const message = await environment.sendText(sender, recipientId, 'hello');
    const { code } = await recipient.services.pairing.createCode('Kite');
    await environment.setOnline(recipient, false);
    relay.deliverEnvelope(relay.acceptedEnvelopes.findLast(({ to }) => to === recipient.deviceId));
    await sender.services.messages.deleteForBoth(message);
    await sender.services.contacts.removeContact(recipientId);
    await sender.services.pairing.claimCode({ code, initiatorId: null }, 'Wren');

    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it.each(['initiator', 'joiner'])('keeps the %s’s session while its pulls fail', async (role) => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    const { deviceId } = recipient;
    environment.relay.injectFault({ ...REFUSE_SENDS, operation: 'envelope:pull', deviceId });
    await sender.services.messages.deleteForBoth(message);
    await sender.services.contacts.removeContact(recipientId);
    const [initiator, joiner] = role === 'initiator' ? [recipient, sender] : [sender, recipient];
    await environment.pairDevices(initiator, joiner).catch(() => undefined);
    await environment.advance(MINUTE_MS);

    environment.relay.clearFaults();
    await environment.advance(MINUTE_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('gives the removed contact a new ID', async () => {
    const { senderId, claimCode } = await createCodeAfterRemoval();

    expect(await claimCode()).not.toBe(senderId);
  });
});

describe('pairing again after a connection expiry was set', () => {
  async function pairAgainWithDeadline(setter: 'remover' | 'peer') {
    const conversation = await createConversation('1d');
    const { environment, sender, recipient, senderId, recipientId } = conversation;
    await environment.sendText(sender, recipientId, 'old');
    if (setter === 'remover') await recipient.services.contacts.setPairingLifetime(senderId, '1h');
    await environment.waitUntilIdle();
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();
    const removeFault = environment.relay.injectFault({
      ...REFUSE_SENDS,
      deviceId: sender.deviceId,
    });
    if (setter === 'peer') await sender.services.contacts.setPairingLifetime(recipientId, '1h');
    await environment.pairDevices(sender, recipient);
    removeFault();
    return conversation;
  }

  it.each(['remover', 'peer'] as const)('drops the deadline that the %s set', async (setter) => {
    const { environment, sender, recipient } = await pairAgainWithDeadline(setter);

    await environment.advance(MINUTE_MS);
    await environment.advance(HOUR_MS);

    for (const device of [sender, recipient]) {
      expect(await device.listContacts()).toMatchObject([{ pairingExpiresAt: null }]);
    }
  });

  it('deletes only the previous pairing’s messages at that deadline', async () => {
    const { environment, sender, recipientId } = await pairAgainWithDeadline('remover');
    await environment.sendText(sender, recipientId, 'new');

    await environment.advance(HOUR_MS);

    expect(await sender.listBodies(recipientId)).toEqual(['readUnconfirmed', 'new']);
  });
});
