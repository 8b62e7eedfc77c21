import { TRIAL_DURATION_MS } from '../../src/model/subscription';
import { MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { createConversation } from '../createTestEnvironment';
import { exhaustRetries, REFUSE_SENDS, reverseQueue } from './helpers';
import { stageFile, UPLOAD } from './mediaActions';

const ORIGINAL = 'Meet at nine';
const EDITED = 'Meet at ten';

async function createEditScenario(timer = '1h') {
  const conversation = await createConversation(timer);
  const { environment, sender, recipient, senderId, recipientId } = conversation;
  const getSent = async () => (await sender.listMessages(recipientId))[0];
  const getReceived = async () => (await recipient.listMessages(senderId))[0];
  return {
    ...conversation,
    getSent,
    getReceived,
    sendOriginal: () => environment.sendText(sender, recipientId, ORIGINAL),
    async sendCaption() {
      const attachment = await stageFile(sender, { bytes: Uint8Array.of(1) });
      const message = { contactId: recipientId, caption: ORIGINAL, replyToId: null };
      await sender.services.media.sendStagedAttachments({ ...message, attachments: [attachment] });
      await environment.waitUntilIdle();
    },
    async editMessage(input = EDITED) {
      await sender.services.messages.editMessage(await getSent(), input);
      await environment.waitUntilIdle();
    },
    async readMessage() {
      await recipient.services.messages.markRead(senderId, [(await getReceived()).id]);
      await environment.waitUntilIdle();
    },
  };
}

/** The relay stores the message, but the acknowledgment is lost. */
async function failAfterAcceptance(environment, sender, sendOriginal) {
  environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
  await sendOriginal();
  environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: sender.deviceId });
  await environment.advance(15 * SECOND_MS);
  await exhaustRetries(environment);
  environment.relay.clearFaults();
}

describe('an edit', () => {
  it('replaces the text and marks it on both devices', async () => {
    const { sendOriginal, editMessage, getSent, getReceived } = await createEditScenario();
    await sendOriginal();

    await editMessage();

    const expected = { body: EDITED, revision: 1, isEditPending: false };
    expect([await getSent(), await getReceived()]).toMatchObject([expected, expected]);
  });

  it('is pending until the peer confirms it', async () => {
    const { environment, recipient, sendOriginal, editMessage, getSent } =
      await createEditScenario();
    await sendOriginal();
    await environment.setOnline(recipient, false);

    await editMessage();
    expect((await getSent()).isEditPending).toBe(true);

    await environment.setOnline(recipient, true);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it('is not confirmed by the confirmation of an earlier one', async () => {
    const { environment, sender, recipient, sendOriginal, editMessage, getSent } =
      await createEditScenario();
    await sendOriginal();
    await environment.setOnline(recipient, false);
    await editMessage('first edit');
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: sender.deviceId });
    await editMessage('second edit');

    await environment.setOnline(recipient, true);

    expect((await getSent()).isEditPending).toBe(true);
  });

  it('is retried for longer than a message, and survives a restart', async () => {
    const { environment, sender, sendOriginal, editMessage, getReceived } =
      await createEditScenario();
    await sendOriginal();
    environment.relay.injectFault(REFUSE_SENDS);
    await editMessage();
    await exhaustRetries(environment);

    environment.relay.clearFaults();
    await sender.restart();
    await environment.waitUntilIdle();

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('leaves no earlier text in either database', async () => {
    const { sender, recipient, sendOriginal, editMessage } = await createEditScenario();
    await sendOriginal();

    await editMessage('intermediate text');
    await editMessage();

    for (const { platform } of [sender, recipient]) {
      const texts = [ORIGINAL, 'intermediate text', EDITED];
      expect(texts.filter((text) => platform.databaseFile.includes(text))).toEqual([EDITED]);
    }
  });

  it('changes no time, position or status', async () => {
    const { environment, sendOriginal, readMessage, editMessage, getSent, getReceived } =
      await createEditScenario();
    await sendOriginal();
    await readMessage();
    const listStates = async () =>
      [await getSent(), await getReceived()].map(({ sentAt, expiresAt, readAt, status }) => [
        sentAt,
        expiresAt,
        readAt,
        status,
      ]);
    const expectedStates = await listStates();
    await environment.advance(10 * MINUTE_MS);

    await editMessage();

    expect(await listStates()).toEqual(expectedStates);
  });

  it('emits messagesChanged for the replies that quote its target', async () => {
    const { environment, sender, recipient, senderId, sendOriginal, editMessage } =
      await createEditScenario();
    const reply = await environment.sendText(
      recipient,
      senderId,
      'Why?',
      (await sendOriginal()).id,
    );
    const changedIds = [];
    sender.services.events.on('messagesChanged', ({ ids }) => changedIds.push(...ids));

    await editMessage();

    expect(changedIds).toContain(reply.id);
  });

  it('does not mark a message whose text is unchanged', async () => {
    const { sendOriginal, editMessage, getSent } = await createEditScenario();
    await sendOriginal();

    await editMessage(` ${ORIGINAL}\n`);

    expect((await getSent()).revision).toBe(0);
  });

  it.each([
    ['empty', '\u200B'],
    ['tooLong', 'a'.repeat(10_001)],
  ])('is refused as %s', async (reason, input) => {
    const { sendOriginal, editMessage } = await createEditScenario();
    await sendOriginal();

    await expect(editMessage(input)).rejects.toMatchObject({ reason });
  });

  it('is refused after the trial', async () => {
    const { environment, sendOriginal, editMessage } = await createEditScenario();
    await environment.advance(TRIAL_DURATION_MS - MINUTE_MS);
    await sendOriginal();
    await environment.advance(MINUTE_MS);

    await expect(editMessage()).rejects.toMatchObject({ reason: 'subscriptionRequired' });
  });

  it("is refused for the peer's message", async () => {
    const { recipient, sendOriginal, getReceived } = await createEditScenario();
    await sendOriginal();

    const result = recipient.services.messages.editMessage(await getReceived(), EDITED);

    await expect(result).rejects.toMatchObject({ reason: 'notEditable' });
  });
});

describe('an edit of a caption', () => {
  it.each([
    [EDITED, EDITED],
    ['', null],
  ])('to %j sets it to %j', async (input, expectedBody) => {
    const { sendCaption, editMessage, getReceived } = await createEditScenario();
    await sendCaption();

    await editMessage(input);

    expect(await getReceived()).toMatchObject({ body: expectedBody, media: { state: 'ready' } });
  });

  it('has the limit of a caption', async () => {
    const { sendCaption, editMessage } = await createEditScenario();
    await sendCaption();

    await expect(editMessage('a'.repeat(2_001))).rejects.toMatchObject({ reason: 'tooLong' });
  });

  it('waits for the upload', async () => {
    const { environment, sendCaption, editMessage, getReceived } = await createEditScenario();
    environment.relay.injectFault({ operation: UPLOAD, effect: 'disconnect' });
    await sendCaption();

    await editMessage();
    expect(await getReceived()).toBeUndefined();

    await environment.advance(MINUTE_MS);
    expect((await getReceived()).body).toBe(EDITED);
  });
});

describe('an edit of an "After read" message', () => {
  it('leaves it unread', async () => {
    const { sendOriginal, editMessage, getReceived } = await createEditScenario('afterRead');
    await sendOriginal();

    await editMessage();

    expect(await getReceived()).toMatchObject({ body: EDITED, status: 'delivered', readAt: null });
  });

  it('is refused once it has been read', async () => {
    const { sendOriginal, readMessage, editMessage } = await createEditScenario('afterRead');
    await sendOriginal();
    await readMessage();

    await expect(editMessage()).rejects.toMatchObject({ reason: 'notEditable' });
  });

  it('is not applied or confirmed if it is concurrent with the reveal', async () => {
    const { environment, sender, sendOriginal, readMessage, editMessage, getSent, getReceived } =
      await createEditScenario('afterRead');
    await sendOriginal();
    await environment.setOnline(sender, false);
    await editMessage();
    await readMessage();

    await environment.setOnline(sender, true);

    expect(await getReceived()).toMatchObject({ body: ORIGINAL, revision: 0 });
    expect(await getSent()).toMatchObject({ status: 'read', isEditPending: true });
  });

  it('is not applied to media that has been opened', async () => {
    const { environment, sender, recipient, sendCaption, editMessage, getReceived } =
      await createEditScenario('afterRead');
    await sendCaption();
    await environment.setOnline(sender, false);
    await editMessage();
    await recipient.services.messages.saveProgress(await getReceived(), 0);

    await environment.setOnline(sender, true);

    expect((await getReceived()).body).toBe(ORIGINAL);
  });
});

describe('a concurrent edit', () => {
  it('is ignored if it arrives after a later edit', async () => {
    const { environment, recipient, sendOriginal, editMessage, getSent, getReceived } =
      await createEditScenario();
    await sendOriginal();
    await environment.setOnline(recipient, false);
    await editMessage('first edit');
    await editMessage();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect((await getReceived()).body).toBe(EDITED);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it("keeps the target's deadline if it arrives before its target", async () => {
    const { environment, recipient, senderId, sendOriginal, editMessage } =
      await createEditScenario();
    await environment.setOnline(recipient, false);
    const { sentAt, expiresAt } = await sendOriginal();
    await environment.advance(10 * MINUTE_MS);
    await editMessage();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(await recipient.listMessages(senderId)).toMatchObject([
      { body: EDITED, revision: 1, sentAt, expiresAt },
    ]);
  });

  it('replaces an unsent message', async () => {
    const { environment, sender, sendOriginal, editMessage, getReceived } =
      await createEditScenario();
    await environment.setOnline(sender, false);
    await sendOriginal();
    await editMessage();
    environment.relay.acceptedEnvelopes.length = 0;

    await environment.setOnline(sender, true);

    const { acceptedEnvelopes } = environment.relay;
    expect(acceptedEnvelopes.filter(({ from }) => from === sender.deviceId)).toHaveLength(1);
    expect((await getReceived()).body).toBe(EDITED);
  });

  it('is sent only with the resend of a failed message', async () => {
    const { environment, sender, sendOriginal, editMessage, getSent, getReceived } =
      await createEditScenario();
    environment.relay.injectFault(REFUSE_SENDS);
    const message = await sendOriginal();
    await exhaustRetries(environment);
    environment.relay.clearFaults();

    await editMessage();
    expect(await getReceived()).toBeUndefined();

    await sender.services.messages.resend(message);
    await environment.waitUntilIdle();
    expect((await getReceived()).body).toBe(EDITED);
    expect((await getSent()).isEditPending).toBe(false);
  });

  it('is sent when a failed message gets a late receipt', async () => {
    const { environment, sender, recipient, sendOriginal, editMessage, getSent, getReceived } =
      await createEditScenario();
    await environment.setOnline(recipient, false);
    await failAfterAcceptance(environment, sender, sendOriginal);
    await editMessage();
    expect((await getSent()).status).toBe('failed');

    await environment.setOnline(recipient, true);

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('gives both copies the sentAt of a resend', async () => {
    const { environment, sender, recipient, sendOriginal, editMessage, getSent, getReceived } =
      await createEditScenario();
    await environment.setOnline(recipient, false);
    await failAfterAcceptance(environment, sender, sendOriginal);
    await editMessage();
    await environment.setOnline(sender, false);
    await environment.setOnline(recipient, true);
    await sender.services.messages.resend(await getSent());

    await environment.setOnline(sender, true);

    expect(await getReceived()).toMatchObject({ body: EDITED, sentAt: (await getSent()).sentAt });
  });

  it('is not stored if the recipient has deleted its target', async () => {
    const { recipient, senderId, sendOriginal, editMessage, getReceived } =
      await createEditScenario();
    await sendOriginal();
    await recipient.services.messages.deleteForMe(await getReceived());

    await editMessage();

    expect(await recipient.listMessages(senderId)).toEqual([]);
    expect(recipient.platform.databaseFile.includes(EDITED)).toBe(false);
  });

  it('is not stored if it arrives after a deletion request', async () => {
    const { environment, sender, recipient, sendOriginal, editMessage } =
      await createEditScenario();
    await environment.setOnline(recipient, false);
    const message = await sendOriginal();
    await editMessage();
    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    reverseQueue(environment, recipient.deviceId);
    await environment.setOnline(recipient, true);

    expect(recipient.platform.databaseFile.includes(EDITED)).toBe(false);
  });

  it("is stored on neither device after the target's deadline", async () => {
    const { environment, sender, recipient, sendOriginal, editMessage } =
      await createEditScenario('5m');
    await environment.setOnline(recipient, false);
    await sendOriginal();
    await environment.advance(4 * MINUTE_MS);
    await editMessage();
    await environment.advance(MINUTE_MS);

    await environment.setOnline(recipient, true);

    for (const { platform } of [sender, recipient]) {
      expect(platform.databaseFile.includes(EDITED)).toBe(false);
    }
  });

  it('is sent again in a new session', async () => {
    const { environment, sender, recipient, sendOriginal, editMessage, getReceived } =
      await createEditScenario();
    await sendOriginal();
    await environment.setOnline(recipient, false);
    await editMessage();
    environment.relay.state.deleteEnvelopes(() => true);
    environment.relay.state.deletePairing(sender.deviceId, recipient.deviceId);
    await environment.setOnline(recipient, true);

    await environment.pairDevices(recipient, sender);

    expect((await getReceived()).body).toBe(EDITED);
  });

  it('does not restore its target after a removal and a new pairing', async () => {
    const { environment, sender, recipient, senderId, sendOriginal, editMessage } =
      await createEditScenario();
    await sendOriginal();
    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();
    await environment.pairDevices(sender, recipient);

    await editMessage();

    expect(await recipient.listMessages(await recipient.getContactId(sender))).toEqual([]);
  });
});
