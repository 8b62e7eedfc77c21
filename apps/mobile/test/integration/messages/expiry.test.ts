import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  TIMER_DURATIONS_MS,
} from '../../../src/model/timer';
import { createConversation } from '../../createTestEnvironment';
import { setAppState } from '../helpers';
import { getMessage, listTemporaryFiles, sendFile } from '../mediaActions';

const MARKER = 'marker-5f1c9d';

async function listCopies(sender, recipient) {
  return [
    ...(await sender.listBodies(await sender.getContactId(recipient))),
    ...(await recipient.listBodies(await recipient.getContactId(sender))),
  ];
}

describe('timers', () => {
  it.each(['5m', '1h', '1d', '7d'] as const)(
    'ends %s after sending, on both devices',
    async (timer) => {
      const { environment, sender, recipient, senderId, recipientId } =
        await createConversation(timer);
      const { id } = await environment.sendText(sender, recipientId, 'hello');
      await recipient.services.messages.markRead(senderId, [id]);

      await environment.advance(TIMER_DURATIONS_MS[timer] - 1);
      expect(await listCopies(sender, recipient)).toEqual(['hello', 'hello']);
      await environment.advance(1);
      expect(await listCopies(sender, recipient)).toEqual([]);
    },
  );

  it('ends 30 seconds after reading, on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.advance(HOUR_MS);
    await recipient.services.messages.markRead(senderId, [id]);

    await environment.advance(30 * SECOND_MS - 1);
    expect(await listCopies(sender, recipient)).toEqual(['hello', 'hello']);
    await environment.advance(1);
    expect(await listCopies(sender, recipient)).toEqual([]);
  });

  it('emits messagesChanged at the deadline, between two sweeps', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.advance(29 * SECOND_MS);
    const listener = jest.fn();
    recipient.services.events.on('messagesChanged', listener);

    await environment.advance(SECOND_MS);

    expect(listener).toHaveBeenCalledWith({ contactId: senderId, ids: [id] });
  });

  it('does not restart the countdown when a message is read again', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.advance(20 * SECOND_MS);

    await recipient.services.messages.markRead(senderId, [id]);
    await environment.advance(10 * SECOND_MS);

    expect(await recipient.listBodies(senderId)).toEqual([]);
  });

  it('omits a message that expired while the app was closed from the first page', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await recipient.services.messages.markRead(senderId, [id]);
    recipient.kill();
    await environment.advance(MINUTE_MS);
    recipient.onStatement = (sql) => {
      if (sql.startsWith('DELETE')) throw new Error('The sweep has not run yet');
    };

    await recipient.start();

    expect((await recipient.services.messages.loadInitialPage(senderId)).messages).toEqual([]);
  });

  it('does not restore an expired message when its envelope is delivered again', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    const envelope = environment.relay.acceptedEnvelopes.findLast(
      ({ to }) => to === recipient.deviceId,
    );
    await recipient.services.messages.markRead(senderId, [id]);
    await environment.advance(MINUTE_MS);

    environment.relay.deliverEnvelope(envelope);
    await environment.waitUntilIdle();

    expect(await recipient.listBodies(senderId)).toEqual([]);
    expect(environment.relay.getEnvelopes(recipient.deviceId)).toEqual([]);
  });

  it('leaves no trace of an expired message in storage', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const hasMarker = ({ platform }) =>
      platform.databaseFile.includes(MARKER) ||
      JSON.stringify([...platform.preferences.items]).includes(MARKER);
    await sender.services.contacts.saveDraft(recipientId, { text: MARKER, replyToId: null });
    const { id } = await environment.sendText(sender, recipientId, `${MARKER} `.repeat(500));
    await environment.sendText(recipient, senderId, 'reply', id);
    expect([sender, recipient].map(hasMarker)).toEqual([true, true]);

    await recipient.services.messages.markFinished({ contactId: senderId, id });
    await recipient.services.messages.markClosed({ contactId: senderId, id });
    await environment.advance(30 * SECOND_MS);

    expect([sender, recipient].map(hasMarker)).toEqual([false, false]);
  });

  it('deletes the ID of an expired message after 15 days', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation('5m');
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    await environment.advance(5 * MINUTE_MS);

    await environment.advance(15 * DAY_MS);

    expect(recipient.platform.databaseFile.includes(id)).toBe(false);
  });
});

describe('expiry before delivery', () => {
  it('never sends a message that expired in the outbox', async () => {
    const { environment, sender, recipientId } = await createConversation('5m');
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');
    await environment.advance(5 * MINUTE_MS);
    environment.relay.acceptedEnvelopes.length = 0;

    await environment.setOnline(sender, true);

    expect(environment.relay.acceptedEnvelopes).toEqual([]);
  });

  it('leaves a notice on both devices', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('5m');
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'hello');
    await environment.advance(5 * MINUTE_MS);

    await environment.setOnline(recipient, true);

    expect(await sender.listMessages(recipientId)).toMatchObject([
      { notice: 'deliveryUnconfirmed', body: null },
    ]);
    expect(await recipient.listBodies(senderId)).toEqual(['expiredUnread']);
  });

  it('corrects the notice when a late delivered receipt arrives', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation('5m');
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, true);
    await environment.advance(5 * MINUTE_MS);
    expect(await sender.listBodies(recipientId)).toEqual(['deliveryUnconfirmed']);

    await environment.setOnline(sender, true);

    expect(await sender.listBodies(recipientId)).toEqual(['readUnconfirmed']);
  });

  it('removes the notice after a day', async () => {
    const { environment, sender, recipientId } = await createConversation('5m');
    await environment.setOnline(sender, false);
    await environment.sendText(sender, recipientId, 'hello');
    await environment.advance(5 * MINUTE_MS);

    await environment.advance(DAY_MS);

    expect(await sender.listBodies(recipientId)).toEqual([]);
  });
});

describe('expiry in the background', () => {
  it('deletes on return what expired while the phone slept', async () => {
    const { environment, sender, recipient, recipientId } = await createConversation('1h');
    await environment.sendText(sender, recipientId, MARKER);
    await environment.setOnline(recipient, false);
    await setAppState(environment, recipient, 'background');

    recipient.platform.clock.shiftWallClock(HOUR_MS);
    await setAppState(environment, recipient, 'active');

    expect(recipient.platform.databaseFile.includes(MARKER)).toBe(false);
  });
});

describe('a deadline while the disk is full', () => {
  function failCommit(sql) {
    if (sql === 'COMMIT') throw new Error('database or disk is full');
  }

  it('still emits messagesChanged, so that an open chat removes it', async () => {
    const { environment, sender, recipient, senderId, recipientId } =
      await createConversation('5m');
    const { id } = await environment.sendText(sender, recipientId, 'hello');
    const onMessagesChanged = jest.fn();
    recipient.services.events.on('messagesChanged', onMessagesChanged);
    recipient.onStatement = failCommit;

    await environment.advance(5 * MINUTE_MS);

    expect(onMessagesChanged).toHaveBeenCalledWith({ contactId: senderId, ids: [id] });
  });

  it('still deletes the plaintext of an open file', async () => {
    const conversation = await createConversation('5m');
    const { environment, recipient } = conversation;
    const { incomingKey } = await sendFile(conversation, { bytes: new Uint8Array(1) });
    await recipient.services.media.openMedia(incomingKey);
    const { expiresAt } = await getMessage(recipient, incomingKey);
    recipient.onStatement = failCommit;

    await environment.advance(expiresAt + SECOND_MS - recipient.services.clock.getTime());

    expect(listTemporaryFiles(recipient)).toEqual([]);
  });
});
