import { createConversation } from '../../createTestEnvironment';

async function createChat() {
  const conversation = await createConversation('7d');
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  await environment.sendText(sender, recipientId, 'own 1');
  await environment.sendText(recipient, senderId, 'theirs');
  await environment.sendText(sender, recipientId, 'own 2');
  return conversation;
}

describe('Clear chat', () => {
  it('for me empties only this device', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createChat();

    await sender.services.messages.clearChat(recipientId, 'me');
    await environment.waitUntilIdle();

    expect(await sender.listBodies(recipientId)).toEqual([]);
    expect(await recipient.listBodies(senderId)).toEqual(['own 1', 'theirs', 'own 2']);
  });

  it('for both leaves the peer its own messages', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createChat();

    await sender.services.messages.clearChat(recipientId, 'both');
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual(['theirs']);
  });

  it('for both shows one notice until the peer has confirmed', async () => {
    const { environment, sender, recipient, recipientId } = await createChat();
    await environment.setOnline(recipient, false);
    await sender.services.messages.clearChat(recipientId, 'both');
    await environment.waitUntilIdle();
    expect(await sender.listBodies(recipientId)).toEqual(['deletionPending']);

    await environment.setOnline(recipient, true);

    expect(await sender.listBodies(recipientId)).toEqual(['deletionConfirmed']);
  });

  it('for both stays pending while one request is unconfirmed', async () => {
    const { environment, sender, recipient, recipientId } = await createChat();
    await environment.setOnline(recipient, false);
    await sender.services.messages.clearChat(recipientId, 'both');
    await environment.waitUntilIdle();
    const [lostRequest] = environment.relay.getEnvelopes(recipient.deviceId);
    environment.relay.state.deleteEnvelopes(({ id }) => id === lostRequest.id);

    await environment.setOnline(recipient, true);

    expect(await sender.listBodies(recipientId)).toEqual(['deletionPending']);
  });
});
