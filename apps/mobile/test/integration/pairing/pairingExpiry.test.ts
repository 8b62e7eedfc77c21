import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { setAppState } from '../helpers';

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

describe('a 1-day pairing on a phone whose date moves 2 days ahead', () => {
  async function moveDateInBackground() {
    const conversation = await createConversation();
    const { environment, sender, recipientId } = conversation;
    await sender.services.contacts.setPairingLifetime(recipientId, '1d');
    await setAppState(environment, sender, 'background');
    sender.platform.clock.shiftWallClock(2 * DAY_MS);
    const isStored = () => sender.platform.databaseFile.includes(recipientId);
    return { ...conversation, isStored };
  }

  it('survives the return to the foreground', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await moveDateInBackground();
    await environment.advance(MINUTE_MS);

    await setAppState(environment, sender, 'active');
    await environment.sendText(sender, recipientId, 'hello');

    expect(await recipient.listBodies(senderId)).toContain('hello');
  });

  it('survives two starts without a response from the relay', async () => {
    const { environment, sender, recipientId } = await moveDateInBackground();
    await sender.restart();
    await environment.waitUntilIdle();
    await sender.restart();
    await environment.waitUntilIdle();

    await setAppState(environment, sender, 'active');

    expect(await sender.getContact(recipientId)).toBeDefined();
  });

  it('is hidden until the relay responds, and then included in contactsChanged', async () => {
    const { environment, sender, recipientId } = await moveDateInBackground();
    environment.relay.setReachable(false);
    await setAppState(environment, sender, 'active');
    expect(await sender.getContact(recipientId)).toBeUndefined();
    const listener = jest.fn();
    sender.services.events.on('contactsChanged', listener);

    environment.relay.setReachable(true);
    await environment.advance(SECOND_MS);

    expect(await sender.getContact(recipientId)).toBeDefined();
    expect(listener).toHaveBeenCalledWith({ contactIds: [recipientId] });
  });

  it('is deleted once the relay confirms the date', async () => {
    const { environment, sender, isStored } = await moveDateInBackground();
    environment.clock.advance(2 * DAY_MS);

    await setAppState(environment, sender, 'active');

    expect(isStored()).toBe(false);
  });

  it.each([
    ['without a network', ({ sender }) => sender.platform.network.setConnected(false)],
    [
      'when the relay stays unreachable',
      ({ environment }) => environment.relay.setReachable(false),
    ],
  ])('ends %s', async (_situation, goOffline) => {
    const conversation = await moveDateInBackground();
    const { environment, sender, recipientId } = conversation;
    goOffline(conversation);
    await setAppState(environment, sender, 'active');
    await environment.advance(MINUTE_MS);

    environment.relay.setReachable(true);
    await environment.setOnline(sender, true);

    expect(await sender.getContact(recipientId)).toBeUndefined();
  });
});
