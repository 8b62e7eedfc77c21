import { createConversation } from '../../createTestEnvironment';
import { setAppState, SKIP_OFFERS } from '../helpers';

describe('connection status', () => {
  it('is offline while the relay is unreachable', async () => {
    const { environment, sender } = await createConversation();
    environment.relay.setReachable(false);
    await environment.waitUntilIdle();

    expect(sender.services.connection.getStatus()).toBe('offline');
  });

  it('is never offline during a return to the foreground', async () => {
    const { environment, sender } = await createConversation();
    const statuses: string[] = [];
    sender.services.events.on('connectionChanged', (status) => statuses.push(status));

    await setAppState(environment, sender, 'background');
    await setAppState(environment, sender, 'active');

    expect(statuses).toEqual(['connecting', 'online']);
  });

  it('sends what is queued before it disconnects in the background', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await sender.services.messages.sendText({ contactId: recipientId, body: 'a', replyToId: null });

    await setAppState(environment, sender, 'background');

    expect(await recipient.listBodies(senderId)).toEqual(['a']);
    expect(environment.relay.hasSocket(sender.deviceId)).toBe(false);
  });

  it('connects briefly for a message that is queued in the background', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await setAppState(environment, sender, 'background');

    await environment.sendText(sender, recipientId, 'hello');

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
    expect(environment.relay.hasSocket(sender.deviceId)).toBe(false);
  });

  it('pulls before it disconnects in the background', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation();
    environment.relay.injectFault(SKIP_OFFERS);
    environment.relay.injectFault({
      operation: 'envelope:pull',
      deviceId: recipient.deviceId,
      effect: 'refuse',
      code: 'unavailable',
    });
    await environment.sendText(sender, recipientId, 'hello');

    await setAppState(environment, recipient, 'background');

    expect(recipient.platform.notifier.isShowing).toBe(true);
  });
});
