import { TRIAL_DURATION_MS } from '../../../src/model/subscription';
import { MINUTE_MS } from '../../../src/model/timer';
import { exhaustRetries, REFUSE_SENDS } from '../helpers';
import { UPLOAD } from '../mediaActions';
import { ORIGINAL, EDITED, createEditScenario } from './createEditScenario';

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
