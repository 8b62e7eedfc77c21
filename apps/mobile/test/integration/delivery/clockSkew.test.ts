import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { setAppState } from '../helpers';

/** As a user does it: leave the app, change the time in the system settings, and return. */
async function changeSystemTime(environment, device, deltaMs) {
  await setAppState(environment, device, 'background');
  device.platform.clock.shiftWallClock(deltaMs);
  await setAppState(environment, device, 'active');
}

describe('wrong clocks', () => {
  it('orders a reply from a slow phone after its question', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await changeSystemTime(environment, recipient, -2 * MINUTE_MS);

    await environment.sendText(sender, recipientId, 'question');
    await environment.sendText(recipient, senderId, 'reply');

    expect(await sender.listBodies(recipientId)).toEqual(['question', 'reply']);
    expect(await recipient.listBodies(senderId)).toEqual(['question', 'reply']);
  });

  it('orders a reply after a question that is dated 2 minutes ahead', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await changeSystemTime(environment, sender, 2 * MINUTE_MS);
    await environment.sendText(sender, recipientId, 'question');
    await environment.setOnline(sender, true);

    await environment.sendText(recipient, senderId, 'reply');

    expect(await sender.listBodies(recipientId)).toEqual(['question', 'reply']);
    expect(await recipient.listBodies(senderId)).toEqual(['question', 'reply']);
  });

  it('keeps a 1-hour message for 1 hour on a phone that is a day fast', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1h');
    recipient.kill();
    recipient.platform.clock.shiftWallClock(DAY_MS);
    await environment.sendText(sender, recipientId, 'hello');
    await recipient.start();

    await environment.advance(HOUR_MS - 1);
    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
    await environment.advance(1);
    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);
  });

  it('fetches the relay’s time when the clock jumps while connected', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1h');
    await setAppState(environment, recipient, 'inactive');
    recipient.platform.clock.shiftWallClock(DAY_MS);

    await environment.sendText(sender, recipientId, 'hello');

    expect(await recipient.listBodies(senderId)).toEqual(['hello']);
  });

  it('does not extend a countdown when the clock is set back', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await recipient.services.messages.markRead(senderId, [id]);

    await changeSystemTime(environment, recipient, -DAY_MS);
    await environment.advance(30 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('does not extend a countdown when the clock is set back across a restart', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await environment.advance(10 * SECOND_MS);
    await recipient.services.messages.markRead(senderId, [id]);
    recipient.kill();

    recipient.platform.clock.shiftWallClock(-DAY_MS);
    await recipient.start();
    await environment.advance(30 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('does not extend a countdown that began on a fast clock', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await changeSystemTime(environment, recipient, DAY_MS);
    await recipient.services.messages.markRead(senderId, [id]);

    await environment.setOnline(recipient, true);
    await environment.advance(30 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('corrects the times of a message written offline on a fast clock', async () => {
    const { environment, sender, recipientId } = await createConversation('1h');
    await environment.setOnline(sender, false);
    await changeSystemTime(environment, sender, DAY_MS);
    await environment.sendText(sender, recipientId, 'hello');

    await environment.setOnline(sender, true);

    const sentAt = environment.clock.getTime();
    expect(await sender.listMessages(recipientId)).toMatchObject([
      { sentAt, expiresAt: sentAt + HOUR_MS, status: 'delivered' },
    ]);
  });

  it('corrects a pairing deadline set offline on a fast clock, on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(sender, false);
    await changeSystemTime(environment, sender, DAY_MS);
    await sender.services.contacts.setPairingLifetime(recipientId, '1h');

    await environment.setOnline(sender, true);

    const expected = { pairingExpiresAt: environment.clock.getTime() + HOUR_MS };
    expect(await sender.getContact(recipientId)).toMatchObject(expected);
    expect(await recipient.getContact(senderId)).toMatchObject(expected);
  });

  it('does not restore a message when a fast clock is corrected', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1h');
    await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await changeSystemTime(environment, recipient, DAY_MS);
    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);

    await environment.setOnline(recipient, true);

    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);
  });

  it('does not extend a lifetime when the relay’s clock goes back a day', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('1h');
    await environment.sendText(sender, recipientId, 'hello');
    environment.clock.shiftWallClock(-DAY_MS);
    await environment.setOnline(recipient, true);

    await environment.advance(HOUR_MS);

    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);
  });
});

describe('a clock that is 4 minutes fast while offline', () => {
  async function writeOnFastClock() {
    const conversation = await createConversation('5m');
    const { environment, sender, recipientId } = conversation;
    await environment.setOnline(sender, false);
    await changeSystemTime(environment, sender, 4 * MINUTE_MS);
    await environment.sendText(sender, recipientId, 'question');
    const writtenAt = environment.clock.getTime();
    return {
      ...conversation,
      expected: { sentAt: writtenAt, expiresAt: writtenAt + 5 * MINUTE_MS },
    };
  }

  it.each([0, 4.5])(
    'restamps a message that waited %d minutes, on both devices',
    async (minutes) => {
      const { environment, sender, recipient, senderId, recipientId, expected } =
        await writeOnFastClock();
      await environment.advance(minutes * MINUTE_MS);

      await environment.setOnline(sender, true);

      expect(await sender.listMessages(recipientId)).toMatchObject([expected]);
      expect(await recipient.listMessages(senderId)).toMatchObject([expected]);
    },
  );

  it('restamps it after a restart', async () => {
    const { environment, sender, recipientId, expected } = await writeOnFastClock();
    await environment.advance(4.5 * MINUTE_MS);
    await sender.restart();

    await environment.setOnline(sender, true);

    expect(await sender.listMessages(recipientId)).toMatchObject([expected]);
  });

  it('keeps the times of a message that was written before the clock changed', async () => {
    const { environment, sender, recipientId } = await createConversation('1h');
    await environment.setOnline(sender, false);
    const { sentAt, expiresAt } = await environment.sendText(sender, recipientId, 'hello');
    await changeSystemTime(environment, sender, 4 * MINUTE_MS);

    await environment.setOnline(sender, true);

    expect(await sender.listMessages(recipientId)).toMatchObject([{ sentAt, expiresAt }]);
  });
});
