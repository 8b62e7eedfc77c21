import { Buffer } from 'node:buffer';

import { RETRY_DELAYS_MS } from '../../../src/model/retry';
import { MINUTE_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, listStatuses } from '../helpers';
import { sendFile } from '../mediaActions';

/** Three messages and an upload have exhausted their retries, and the relay is reachable again. */
async function createFailedMessages() {
  const conversation = await createConversation();
  const { environment, sender, recipientId } = conversation;
  environment.relay.setReachable(false);
  const original = await environment.sendText(sender, recipientId, 'original');
  await environment.sendText(sender, recipientId, 'reply', original.id);
  await environment.sendText(sender, recipientId, 'third');
  await sendFile(conversation, { bytes: Buffer.from('content') });
  await exhaustRetries(environment);
  environment.relay.setReachable(true);
  await environment.advance(MINUTE_MS);
  return conversation;
}

describe('a relay outage that is longer than the retries', () => {
  it('counts the messages as failed', async () => {
    const { sender, recipientId } = await createFailedMessages();

    expect(await sender.getContact(recipientId)).toMatchObject({ failedCount: 4, pendingCount: 0 });
  });

  it('sends no failed message when the relay is reachable again', async () => {
    const { recipient, senderId } = await createFailedMessages();

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('resends all of them in order', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createFailedMessages();

    await sender.services.messages.resendAll(recipientId);
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['original', 'reply', 'third', null]);
    expect(await listStatuses(sender, recipientId)).toEqual(Array(4).fill('delivered'));
  });

  it('resends each message once when asked twice', async () => {
    const { environment, sender, recipient, recipientId } = await createFailedMessages();
    const { messages } = sender.services;

    await Promise.all([messages.resendAll(recipientId), messages.resendAll(recipientId)]);
    await environment.waitUntilIdle();

    const { acceptedEnvelopes } = environment.relay;
    expect(acceptedEnvelopes.filter(({ to }) => to === recipient.deviceId)).toHaveLength(4);
  });
});

describe('a message that fails while later ones have retries left', () => {
  /** The relay becomes reachable as soon as the original has failed. */
  async function failOriginal() {
    const conversation = await createConversation();
    const { environment, sender, recipientId } = conversation;
    environment.relay.setReachable(false);
    const original = await environment.sendText(sender, recipientId, 'original');
    for (const delayMs of RETRY_DELAYS_MS.slice(0, -1)) await environment.advance(delayMs);
    const reply = await environment.sendText(sender, recipientId, 'reply', original.id);
    await environment.sendText(sender, recipientId, 'second reply', reply.id);
    await environment.sendText(sender, recipientId, 'unrelated');
    await environment.advance(RETRY_DELAYS_MS.at(-1));
    environment.relay.setReachable(true);
    await environment.advance(MINUTE_MS);
    return conversation;
  }

  it('fails its replies, and no other message', async () => {
    const { sender, recipientId } = await failOriginal();

    const expectedStatuses = ['failed', 'failed', 'failed', 'delivered'];
    expect(await listStatuses(sender, recipientId)).toEqual(expectedStatuses);
  });

  it('arrives before its replies when all are resent', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await failOriginal();

    await sender.services.messages.resendAll(recipientId);
    await environment.waitUntilIdle();

    const expectedBodies = ['unrelated', 'original', 'reply', 'second reply'];
    expect(await recipient.listBodies(senderId)).toEqual(expectedBodies);
  });
});
