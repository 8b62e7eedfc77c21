import { MINUTE_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, REFUSE_SENDS, reverseQueue } from '../helpers';

describe('reactions', () => {
  it('shows a reaction on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');

    await recipient.services.messages.setReaction({ contactId: senderId, id }, '👍');
    await environment.waitUntilIdle();

    expect(await recipient.listMessages(senderId)).toMatchObject([{ ownReaction: '👍' }]);
    expect(await sender.listMessages(recipientId)).toMatchObject([{ peerReaction: '👍' }]);
  });

  it('keeps a removal that arrives before the reaction that it removes', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(sender, false);
    await recipient.services.messages.setReaction({ contactId: senderId, id }, '👍');
    await recipient.services.messages.setReaction({ contactId: senderId, id }, null);
    await environment.waitUntilIdle();

    reverseQueue(environment, sender.deviceId);
    await environment.setOnline(sender, true);

    expect(await sender.listMessages(recipientId)).toMatchObject([{ peerReaction: null }]);
  });

  it('shows a reaction that arrives before its refused message', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await sender.services.messages.setReaction(message, '👍');
    environment.relay.injectFault({ ...REFUSE_SENDS, count: 1 });

    await environment.setOnline(sender, true);
    await environment.advance(MINUTE_MS);

    expect(await recipient.listMessages(senderId)).toMatchObject([{ peerReaction: '👍' }]);
  });

  it('keeps the last of the reactions that arrive before their message', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await sender.services.messages.setReaction(message, '👍');
    await sender.services.messages.setReaction(message, '😂');
    await environment.waitUntilIdle();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(await recipient.listMessages(senderId)).toMatchObject([{ peerReaction: '😂' }]);
  });

  it.each(['sender', 'recipient'])(
    'stores no reaction to a message that its %s deleted',
    async (role) => {
      const { environment, sender, recipient, senderId, recipientId } = await createConversation();
      const { id } = await environment.sendText(sender, recipientId, 'hello');
      const sides = [
        { device: sender, key: { contactId: recipientId, id } },
        { device: recipient, key: { contactId: senderId, id } },
      ];
      const [deleter, reactor] = role === 'sender' ? sides : sides.reverse();
      await deleter.device.services.messages.deleteForMe(deleter.key);

      await reactor.device.services.messages.setReaction(reactor.key, '😮');
      await environment.waitUntilIdle();

      expect(deleter.device.platform.databaseFile.includes('😮')).toBe(false);
    },
  );

  it('deletes a queued reaction with its message', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('5m');
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await recipient.services.messages.setReaction({ contactId: senderId, id }, '😮');

    await environment.advance(5 * MINUTE_MS);

    expect(recipient.platform.databaseFile.includes('😮')).toBe(false);
  });

  it('sends a reaction again with its resent message', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    environment.relay.injectFault(REFUSE_SENDS);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await sender.services.messages.setReaction(message, '🙏');
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await sender.services.messages.resend(message);
    await environment.waitUntilIdle();

    expect(await recipient.listMessages(senderId)).toMatchObject([{ peerReaction: '🙏' }]);
  });
});
