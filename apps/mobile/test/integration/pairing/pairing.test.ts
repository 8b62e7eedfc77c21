import { getContactName } from '../../../src/i18n/contactName';
import { CODE_LIFETIME_MS, parseQrPayload } from '../../../src/model/pairingCode';
import { HOUR_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';
import { listStatuses } from '../helpers';

async function createOpenCode(nickname: string | null = 'Kite') {
  const environment = createTestEnvironment();
  const initiator = await environment.createDevice();
  const joiner = await environment.createDevice();
  return {
    environment,
    initiator,
    joiner,
    ...(await initiator.services.pairing.createCode(nickname)),
  };
}

function claimCode(device, code, nickname: string | null = 'Wren') {
  return device.services.pairing.claimCode({ code, initiatorId: null }, nickname);
}

describe('pairing', () => {
  it('gives both devices the same fingerprint', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode('Kite');

    await claimCode(joiner, code, null);
    await environment.waitUntilIdle();

    const [initiatorContact] = await joiner.listContacts();
    const [joinerContact] = await initiator.listContacts();
    expect(joinerContact.fingerprint).toBe(initiatorContact.fingerprint);
  });

  it('gives the joiner the initiator’s nickname', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode('Kite');

    await claimCode(joiner, code, null);
    await environment.waitUntilIdle();

    expect((await joiner.getContact(await joiner.getContactId(initiator))).nickname).toBe('Kite');
  });

  it('names a joiner without a nickname by its fingerprint', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode('Kite');

    await claimCode(joiner, code, null);
    await environment.waitUntilIdle();

    const [contact] = await initiator.listContacts();
    expect(getContactName(contact)).toBe(`Anonymous · ${contact.fingerprint.slice(0, 4)}`);
  });

  it('leaves no nickname on the relay', async () => {
    const { environment, joiner, code } = await createOpenCode('Kite');

    await claimCode(joiner, code, 'Wren');
    await environment.waitUntilIdle();

    expect(environment.relay.state.codes).toMatchObject([
      { initiator: { nickname: null }, joiner: { nickname: null } },
    ]);
  });

  it('emits paired with the claimed code', async () => {
    const { environment, initiator, joiner, code, qrPayload } = await createOpenCode();
    const listener = jest.fn();
    initiator.services.events.on('paired', listener);

    await joiner.services.pairing.claimCode(parseQrPayload(qrPayload), 'Wren');
    await environment.waitUntilIdle();

    expect(listener.mock.calls).toEqual([
      [{ contactId: await initiator.getContactId(joiner), code }],
    ]);
  });

  it('refuses an expired code', async () => {
    const { environment, joiner, code } = await createOpenCode();
    await environment.advance(CODE_LIFETIME_MS);

    await expect(claimCode(joiner, code)).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('refuses the device’s own code', async () => {
    const { initiator, code } = await createOpenCode();

    await expect(claimCode(initiator, code)).rejects.toMatchObject({ reason: 'ownCode' });
  });

  it('reports that the device is offline', async () => {
    const { environment, joiner, code } = await createOpenCode();
    await environment.setOnline(joiner, false);

    await expect(claimCode(joiner, code)).rejects.toMatchObject({ reason: 'offline' });
  });

  it('refuses an initiator whose key does not match the QR code', async () => {
    const { joiner, code } = await createOpenCode();

    const claim = joiner.services.pairing.claimCode({ code, initiatorId: 'a'.repeat(64) }, null);

    await expect(claim).rejects.toMatchObject({ reason: 'keyMismatch' });
    expect(await joiner.listContacts()).toEqual([]);
  });

  it('pairs exactly one of two simultaneous joiners', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    const secondJoiner = await environment.createDevice();

    const results = await Promise.allSettled([
      claimCode(joiner, code),
      claimCode(secondJoiner, code),
    ]);
    await environment.waitUntilIdle();

    const outcomes = results.map((result) => result.reason?.reason ?? 'paired');
    expect(outcomes.sort()).toEqual(['alreadyUsed', 'paired']);
    expect(await initiator.listContacts()).toHaveLength(1);
  });

  it('pairs when the joiner retries after a lost response', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    environment.relay.injectFault({ operation: 'POST /codes/:code/claim', effect: 'loseResponse' });
    await expect(claimCode(joiner, code)).rejects.toMatchObject({ reason: 'offline' });
    await environment.waitUntilIdle();

    await claimCode(joiner, code);
    await environment.sendText(initiator, await initiator.getContactId(joiner), 'hello');

    expect(await joiner.listBodies(await joiner.getContactId(initiator))).toEqual(['hello']);
  });

  it('keeps the initiator’s message pending until a new code completes an abandoned claim', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    environment.relay.injectFault({ operation: 'POST /codes/:code/claim', effect: 'loseResponse' });
    await claimCode(joiner, code).catch(() => undefined);
    await environment.waitUntilIdle();
    await environment.sendText(initiator, await initiator.getContactId(joiner), 'hello');
    expect(await listStatuses(initiator, await initiator.getContactId(joiner))).toEqual([
      'pending',
    ]);

    await environment.pairDevices(initiator, joiner);

    expect(await joiner.listBodies(await joiner.getContactId(initiator))).toEqual(['hello']);
  });

  it('keeps the session when the joiner repeats a successful claim', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    await claimCode(joiner, code);
    await environment.waitUntilIdle();

    const { wasAlreadyPaired } = await claimCode(joiner, code);
    await environment.sendText(joiner, await joiner.getContactId(initiator), 'hello');

    expect(wasAlreadyPaired).toBe(true);
    expect(await initiator.listBodies(await initiator.getContactId(joiner))).toEqual(['hello']);
  });

  it('returns the existing contact for a contact’s new code', async () => {
    const { sender, recipient, senderId } = await createConversation();
    const { code } = await sender.services.pairing.createCode('Kite');

    expect(await claimCode(recipient, code)).toEqual({
      contactId: senderId,
      wasAlreadyPaired: true,
    });
  });

  it('collects the contact and its messages when the initiator reopens an hour later', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    initiator.kill();
    const { contactId } = await claimCode(joiner, code);
    await environment.sendText(joiner, contactId, 'one');
    await environment.sendText(joiner, contactId, 'two');
    await environment.advance(HOUR_MS);

    await initiator.start();
    await environment.waitUntilIdle();

    expect(await initiator.listBodies(await initiator.getContactId(joiner))).toEqual([
      'one',
      'two',
    ]);
  });

  it('keeps the joiner’s envelopes on the relay while collection fails', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    const { relay } = environment;
    relay.injectFault({ operation: 'GET /codes/:code', effect: 'disconnect', count: Infinity });
    const { contactId } = await claimCode(joiner, code);
    await environment.sendText(joiner, contactId, 'hello');

    relay.clearFaults();
    await environment.advance(10 * SECOND_MS);

    expect(await initiator.listBodies(await initiator.getContactId(joiner))).toEqual(['hello']);
  });

  it.each([0, 1, 2, 3])('pairs if the initiator is killed after %i writes', async (writeCount) => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    initiator.killAfterWrites(writeCount);
    const { contactId } = await claimCode(joiner, code);
    await environment.sendText(joiner, contactId, 'hello');

    await initiator.restart();
    await environment.waitUntilIdle();

    expect(await initiator.listBodies(await initiator.getContactId(joiner))).toEqual(['hello']);
  });

  it('cancels a code at the next connection if the device was offline', async () => {
    const { environment, initiator, joiner, code } = await createOpenCode();
    await environment.setOnline(initiator, false);
    await initiator.services.pairing.cancelCode(code);

    await environment.setOnline(initiator, true);

    await expect(claimCode(joiner, code)).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('erases a code once the relay reports that it expired', async () => {
    const { environment, initiator, code } = await createOpenCode();
    expect(initiator.platform.databaseFile.includes(code)).toBe(true);

    await environment.advance(CODE_LIFETIME_MS);

    expect(initiator.platform.databaseFile.includes(code)).toBe(false);
  });
});
