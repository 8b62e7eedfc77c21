import { TRIAL_DURATION_MS } from '../../src/model/subscription';
import { MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { createConversation } from '../createTestEnvironment';
import { exhaustRetries, REFUSE_SENDS, reverseQueue } from './helpers';
import { prepareFile, UPLOAD } from './mediaActions';

const ORIGINAL = 'Meet at nine';
const EDITED = 'Meet at ten';

async function createEditing(timer = '1h') {
  const conversation = await createConversation(timer);
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  const getSent = async () => (await sender.listMessages(recipientId))[0];
  const getReceived = async () => (await recipient.listMessages(senderId))[0];
  return {
    ...conversation,
    getSent,
    getReceived,
    send: () => environment.sendText(sender, recipientId, ORIGINAL),
    async sendCaption() {
      const attachment = await prepareFile(sender, { bytes: Uint8Array.of(1) });
      const message = { contactId: recipientId, caption: ORIGINAL, replyToId: null };
      await sender.services.media.sendStagedAttachments({ ...message, attachments: [attachment] });
      await environment.waitUntilIdle();
    },
    async edit(input = EDITED) {
      await sender.services.messages.editMessage(await getSent(), input);
      await environment.waitUntilIdle();
    },
    async read() {
      await recipient.services.messages.markRead(senderId, [(await getReceived()).id]);
      await environment.waitUntilIdle();
    },
  };
}

/** The relay stores the message, but the sender never learns so. */
async function failAfterAcceptance(environment, sender, send) {
  environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
  await send();
  environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: sender.deviceId });
  await environment.advance(15 * SECOND_MS);
  await exhaustRetries(environment);
  environment.relay.clearFaults();
}

describe('an edit', () => {
  it('replaces the text and marks it on both devices', async () => {
    const { send, edit, getSent, getReceived } = await createEditing();
    await send();

    await edit();

    const expected = { body: EDITED, revision: 1, isEditPending: false };
    expect([await getSent(), await getReceived()]).toMatchObject([expected, expected]);
  });

  it('is pending until the peer confirms it', async () => {
    const { environment, recipient, send, edit, getSent } = await createEditing();
    await send();
    await environment.setOnline(recipient, false);

    await edit();
    expect((await getSent()).isEditPending).toBe(true);

    await environment.setOnline(recipient, true);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it('is not confirmed by the confirmation of an earlier one', async () => {
    const { environment, sender, recipient, send, edit, getSent } = await createEditing();
    await send();
    await environment.setOnline(recipient, false);
    await edit('first edit');
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: sender.deviceId });
    await edit('second edit');

    await environment.setOnline(recipient, true);

    expect((await getSent()).isEditPending).toBe(true);
  });

  it('is retried for longer than a message, and survives a restart', async () => {
    const { environment, sender, send, edit, getReceived } = await createEditing();
    await send();
    environment.relay.injectFault(REFUSE_SENDS);
    await edit();
    await exhaustRetries(environment);

    environment.relay.clearFaults();
    await sender.restart();
    await environment.waitUntilIdle();

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('leaves no earlier text in either database', async () => {
    const { sender, recipient, send, edit } = await createEditing();
    await send();

    await edit('intermediate text');
    await edit();

    for (const { platform } of [sender, recipient]) {
      const texts = [ORIGINAL, 'intermediate text', EDITED];
      expect(texts.filter((text) => platform.databaseFile.includes(text))).toEqual([EDITED]);
    }
  });

  it('changes no time, position or status', async () => {
    const { environment, send, read, edit, getSent, getReceived } = await createEditing();
    await send();
    await read();
    const listStates = async () =>
      [await getSent(), await getReceived()].map(({ sentAt, expiresAt, readAt, status }) => [
        sentAt,
        expiresAt,
        readAt,
        status,
      ]);
    const expectedStates = await listStates();
    await environment.advance(10 * MINUTE_MS);

    await edit();

    expect(await listStates()).toEqual(expectedStates);
  });

  it('announces the replies that quote its target', async () => {
    const { environment, sender, recipient, senderId, send, edit } = await createEditing();
    const reply = await environment.sendText(recipient, senderId, 'Why?', (await send()).id);
    const changedIds = [];
    sender.services.events.on('messagesChanged', ({ ids }) => changedIds.push(...ids));

    await edit();

    expect(changedIds).toContain(reply.id);
  });

  it('does not mark a message whose text is unchanged', async () => {
    const { send, edit, getSent } = await createEditing();
    await send();

    await edit(` ${ORIGINAL}\n`);

    expect((await getSent()).revision).toBe(0);
  });

  it.each([
    ['empty', '\u200B'],
    ['tooLong', 'a'.repeat(10_001)],
  ])('is refused as %s', async (reason, input) => {
    const { send, edit } = await createEditing();
    await send();

    await expect(edit(input)).rejects.toMatchObject({ reason });
  });

  it('is refused after the trial', async () => {
    const { environment, send, edit } = await createEditing();
    await environment.advance(TRIAL_DURATION_MS - MINUTE_MS);
    await send();
    await environment.advance(MINUTE_MS);

    await expect(edit()).rejects.toMatchObject({ reason: 'subscriptionRequired' });
  });

  it("is refused for the peer's message", async () => {
    const { recipient, send, getReceived } = await createEditing();
    await send();

    const result = recipient.services.messages.editMessage(await getReceived(), EDITED);

    await expect(result).rejects.toMatchObject({ reason: 'notEditable' });
  });
});

describe('an edit of a caption', () => {
  it.each([
    [EDITED, EDITED],
    ['', null],
  ])('to %j sets it to %j', async (input, expectedBody) => {
    const { sendCaption, edit, getReceived } = await createEditing();
    await sendCaption();

    await edit(input);

    expect(await getReceived()).toMatchObject({ body: expectedBody, media: { state: 'ready' } });
  });

  it('has the limit of a caption', async () => {
    const { sendCaption, edit } = await createEditing();
    await sendCaption();

    await expect(edit('a'.repeat(2_001))).rejects.toMatchObject({ reason: 'tooLong' });
  });

  it('waits for the upload', async () => {
    const { environment, sendCaption, edit, getReceived } = await createEditing();
    environment.relay.injectFault({ operation: UPLOAD, effect: 'disconnect' });
    await sendCaption();

    await edit();
    expect(await getReceived()).toBeUndefined();

    await environment.advance(MINUTE_MS);
    expect((await getReceived()).body).toBe(EDITED);
  });
});

describe('an edit of an "After read" message', () => {
  it('leaves it unread', async () => {
    const { send, edit, getReceived } = await createEditing('afterRead');
    await send();

    await edit();

    expect(await getReceived()).toMatchObject({ body: EDITED, status: 'delivered', readAt: null });
  });

  it('is refused once it has been read', async () => {
    const { send, read, edit } = await createEditing('afterRead');
    await send();
    await read();

    await expect(edit()).rejects.toMatchObject({ reason: 'notEditable' });
  });

  it('is not applied or confirmed if it crosses the reveal', async () => {
    const { environment, sender, send, read, edit, getSent, getReceived } =
      await createEditing('afterRead');
    await send();
    await environment.setOnline(sender, false);
    await edit();
    await read();

    await environment.setOnline(sender, true);

    expect(await getReceived()).toMatchObject({ body: ORIGINAL, revision: 0 });
    expect(await getSent()).toMatchObject({ status: 'read', isEditPending: true });
  });

  it('is not applied to media that has been opened', async () => {
    const { environment, sender, recipient, sendCaption, edit, getReceived } =
      await createEditing('afterRead');
    await sendCaption();
    await environment.setOnline(sender, false);
    await edit();
    await recipient.services.messages.saveProgress(await getReceived(), 0);

    await environment.setOnline(sender, true);

    expect((await getReceived()).body).toBe(ORIGINAL);
  });
});

describe('an edit that crosses', () => {
  it('a later edit loses', async () => {
    const { environment, recipient, send, edit, getSent, getReceived } = await createEditing();
    await send();
    await environment.setOnline(recipient, false);
    await edit('first edit');
    await edit();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect((await getReceived()).body).toBe(EDITED);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it("its target wins, with the target's deadline", async () => {
    const { environment, recipient, senderId, send, edit } = await createEditing();
    await environment.setOnline(recipient, false);
    const { sentAt, expiresAt } = await send();
    await environment.advance(10 * MINUTE_MS);
    await edit();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(await recipient.listMessages(senderId)).toMatchObject([
      { body: EDITED, revision: 1, sentAt, expiresAt },
    ]);
  });

  it('the first send replaces it', async () => {
    const { environment, sender, send, edit, getReceived } = await createEditing();
    await environment.setOnline(sender, false);
    await send();
    await edit();
    environment.relay.acceptedEnvelopes.length = 0;

    await environment.setOnline(sender, true);

    const { acceptedEnvelopes } = environment.relay;
    expect(acceptedEnvelopes.filter(({ from }) => from === sender.deviceId)).toHaveLength(1);
    expect((await getReceived()).body).toBe(EDITED);
  });

  it('a failure goes with the resend, and not before', async () => {
    const { environment, sender, send, edit, getSent, getReceived } = await createEditing();
    environment.relay.injectFault(REFUSE_SENDS);
    const message = await send();
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await edit();
    expect(await getReceived()).toBeUndefined();

    await sender.services.messages.resend(message);
    await environment.waitUntilIdle();
    expect((await getReceived()).body).toBe(EDITED);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it('the late receipt of a failed message is sent', async () => {
    const { environment, sender, recipient, send, edit, getSent, getReceived } =
      await createEditing();
    await environment.setOnline(recipient, false);
    await failAfterAcceptance(environment, sender, send);
    await edit();
    expect((await getSent()).status).toBe('failed');

    await environment.setOnline(recipient, true);

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('a resend moves both copies', async () => {
    const { environment, sender, recipient, send, edit, getSent, getReceived } =
      await createEditing();
    await environment.setOnline(recipient, false);
    await failAfterAcceptance(environment, sender, send);
    await edit();
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, true);
    await sender.services.messages.resend(await getSent());

    await environment.setOnline(sender, true);

    expect(await getReceived()).toMatchObject({ body: EDITED, sentAt: (await getSent()).sentAt });
  });

  it("the recipient's deletion is not stored", async () => {
    const { recipient, senderId, send, edit, getReceived } = await createEditing();
    await send();
    await recipient.services.messages.deleteForMe(await getReceived());

    await edit();

    expect(await recipient.listMessages(senderId)).toEqual([]);
    expect(recipient.platform.databaseFile.includes(EDITED)).toBe(false);
  });

  it('a deletion for both is not stored', async () => {
    const { environment, sender, recipient, send, edit } = await createEditing();
    await environment.setOnline(recipient, false);
    const message = await send();
    await edit();
    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(recipient.platform.databaseFile.includes(EDITED)).toBe(false);
  });

  it('the deadline is stored on neither device', async () => {
    const { environment, sender, recipient, send, edit } = await createEditing('5m');
    await environment.setOnline(recipient, false);
    await send();
    await environment.advance(4 * MINUTE_MS);
    await edit();
    await environment.advance(MINUTE_MS);

    await environment.setOnline(recipient, true);

    for (const { platform } of [sender, recipient]) {
      expect(platform.databaseFile.includes(EDITED)).toBe(false);
    }
  });

  it('a new session is sent again', async () => {
    const { environment, sender, recipient, send, edit, getReceived } = await createEditing();
    await send();
    await environment.setOnline(recipient, false);
    await edit();
    environment.relay.state.deleteEnvelopes(() => true);
    environment.relay.state.deletePairing(sender.deviceId, recipient.deviceId);
    await environment.setOnline(recipient, true);

    await environment.pairDevices(recipient, sender);

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('a removal and a new pairing does not bring its target back', async () => {
    const { environment, sender, recipient, senderId, send, edit } = await createEditing();
    await send();
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();
    await environment.pairDevices(sender, recipient);

    await edit();

    expect(await recipient.listMessages(await recipient.getContactId(sender))).toEqual([]);
  });
});
