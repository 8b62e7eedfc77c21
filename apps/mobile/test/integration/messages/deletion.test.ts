import { createConversation } from '../../createTestEnvironment';
import { exhaustRetries, reverseQueue, STALL_PAIRING_CHECKS } from '../helpers';

describe('deletion', () => {
  it('deletes only the local copy with Delete for me', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');

    await sender.services.messages.deleteForMe(message);
    await environment.waitUntilIdle();

    expect(await sender.listBodies(recipientId)).toEqual([]);
    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('never sends a pending message that was deleted', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    const message = await environment.sendText(sender, recipientId, 'hello');

    await sender.services.messages.deleteForMe(message);
    await environment.setOnline(sender, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it.each([true, false])('reports wasPending=%s for Delete for me', async (wasPending) => {
    const { environment, sender, recipientId } = await createConversation();
    await environment.setOnline(sender, !wasPending);
    const message = await environment.sendText(sender, recipientId, 'hello');

    expect(await sender.services.messages.deleteForMe(message)).toEqual({ wasPending });
  });

  it('stops waiting for a confirmation when the relay refuses the request as not_paired', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    environment.relay.injectFault(STALL_PAIRING_CHECKS);
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();

    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    expect(await sender.listBodies(recipientId)).toEqual(['deletionUnconfirmed']);
  });

  it('does not wait for a confirmation if the pairing is known to have ended', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();

    await sender.services.messages.deleteForBoth(message);

    expect(await sender.listBodies(recipientId)).toEqual(['deletionUnconfirmed']);
  });

  it('deletes the peer’s copy with Delete for both', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');

    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('waits for the peer’s confirmation, across a restart', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);

    await sender.services.messages.deleteForBoth(message);
    await sender.restart();
    await environment.waitUntilIdle();
    expect(await sender.listBodies(recipientId)).toEqual(['deletionPending']);

    await environment.setOnline(recipient, true);
    expect(await sender.listBodies(recipientId)).toEqual(['deletionConfirmed']);
  });

  it('never shows a message whose deletion request arrived first', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    const message = await environment.sendText(sender, recipientId, 'hello');
    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('does not restore a deleted message when its sender resends it', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    await environment.setOnline(recipient, false);
    relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
    const message = await environment.sendText(sender, recipientId, 'hello');
    relay.setReachable(false);
    await exhaustRetries(environment);
    await environment.setOnline(sender, false);
    relay.setReachable(true);
    await environment.setOnline(recipient, true);
    await recipient.services.messages.deleteForMe({ contactId: senderId, id: message.id });

    await sender.services.messages.resend(message);
    await environment.setOnline(sender, true);

    expect(relay.acceptedEnvelopes.filter(({ to }) => to === recipient.deviceId)).toHaveLength(2);
    expect(await recipient.listBodies(senderId)).toEqual([]);
  });
});
