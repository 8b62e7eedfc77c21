import { MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { exhaustRetries, REFUSE_SENDS, reverseQueue } from '../helpers';
import { EDITED, createEditScenario } from './createEditScenario';

/** The relay stores the message, but the acknowledgment is lost. */
async function failAfterAcceptance(environment, sender, sendOriginal) {
  environment.relay.injectFault({ operation: 'envelope:send', effect: 'loseResponse' });
  await sendOriginal();
  environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: sender.deviceId });
  await environment.advance(15 * SECOND_MS);
  await exhaustRetries(environment);
  environment.relay.clearFaults();
}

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
