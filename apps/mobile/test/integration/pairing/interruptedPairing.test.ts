import { REQUEST_TIMEOUT_MS } from '../../../src/api/httpRequester';
import { CODE_LIFETIME_MS } from '../../../src/model/pairingCode';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../src/model/timer';
import { createConversation, createTestEnvironment } from '../../createTestEnvironment';

const CLAIM_ROUTE = 'POST /codes/:code/claim';

async function createOpenCode() {
  const environment = createTestEnvironment();
  const initiator = await environment.createDevice();
  const joiner = await environment.createDevice();
  const { code } = await initiator.services.pairing.createCode('Kite');
  const join = (nickname = 'Wren', initiatorId = null) =>
    joiner.services.pairing.claimCode({ code, initiatorId }, nickname);
  return { environment, initiator, joiner, code, join };
}

describe('a cancelled code', () => {
  it('yields no contact if its holder joins before the relay has the cancellation', async () => {
    const { environment, initiator, joiner, code, join } = await createOpenCode();
    await environment.setOnline(initiator, false);
    await initiator.services.pairing.cancelCode(code);
    await environment.sendText(joiner, (await join()).contactId, 'hello');

    await environment.setOnline(initiator, true);

    expect(await initiator.listContacts()).toEqual([]);
    expect(await joiner.listContacts()).toMatchObject([{ hasEnded: true }]);
  });

  it('yields no contact if it is cancelled while its claim is being read', async () => {
    const { environment, initiator, code, join } = await createOpenCode();
    const alter = (status) => {
      void initiator.services.pairing.cancelCode(code);
      return status;
    };
    environment.relay.injectFault({
      operation: 'GET /codes/:code',
      effect: 'alterResponse',
      alter,
    });

    await join();
    await environment.waitUntilIdle();

    expect(await initiator.listContacts()).toEqual([]);
  });

  it('still pairs if it had expired, with a claim, before the user went back', async () => {
    const { environment, initiator, code, join } = await createOpenCode();
    await environment.setOnline(initiator, false);
    await join();
    await environment.advance(CODE_LIFETIME_MS);
    await initiator.services.pairing.cancelCode(code);

    await environment.setOnline(initiator, true);

    expect(await initiator.listContacts()).toHaveLength(1);
  });
});

describe('a claim whose response is lost', () => {
  async function loseClaimResponse(nickname) {
    const parties = await createOpenCode();
    parties.environment.relay.injectFault({ operation: CLAIM_ROUTE, effect: 'loseResponse' });
    await parties.join(nickname).catch(() => undefined);
    parties.joiner.kill();
    await parties.environment.waitUntilIdle();
    return parties;
  }

  it.each(['Wren', null])('is finished on reconnection, as %j', async (nickname) => {
    const { environment, initiator, joiner } = await loseClaimResponse(nickname);
    await environment.advance(HOUR_MS);
    await environment.sendText(initiator, (await initiator.listContacts())[0].id, 'hello');

    await joiner.start();
    await environment.waitUntilIdle();

    const [contact] = await joiner.listContacts();
    expect([contact.nickname, await joiner.listBodies(contact.id)]).toEqual(['Kite', ['hello']]);
  });

  it('ends for the initiator if the joiner stays offline for 7 days', async () => {
    const { environment, initiator } = await loseClaimResponse('Wren');
    await environment.advance(7 * DAY_MS);

    await initiator.restart();
    await environment.waitUntilIdle();

    expect(await initiator.listContacts()).toMatchObject([{ hasEnded: true }]);
  });
});

it('does not repeat a claim that never reached the relay', async () => {
  const { environment, joiner, code, join } = await createOpenCode();
  environment.relay.injectFault({ operation: CLAIM_ROUTE, effect: 'disconnect' });
  await join().catch(() => undefined);

  await environment.advance(SECOND_MS);
  await environment.advance(MINUTE_MS);

  expect(environment.relay.state.pairings).toEqual([]);
  expect(joiner.platform.databaseFile.includes(code)).toBe(false);
});

describe('after a key mismatch', () => {
  it.each(['Wren', null])('the initiator has no live contact for %j', async (nickname) => {
    const { environment, initiator, join } = await createOpenCode();
    environment.relay.injectFault({
      operation: 'DELETE /pairings/:deviceId',
      effect: 'disconnect',
    });
    await join(nickname, 'a'.repeat(64)).catch(() => undefined);

    await environment.advance(SECOND_MS);

    expect(environment.relay.state.pairings).toEqual([]);
    expect((await initiator.listContacts()).filter(({ hasEnded }) => !hasEnded)).toEqual([]);
  });

  it('an earlier pairing from the same code stays', async () => {
    const { environment, join } = await createOpenCode();
    await join();

    await join('Wren', 'a'.repeat(64)).catch(() => undefined);

    expect(environment.relay.state.pairings).toHaveLength(1);
  });
});

describe('a removal by the peer', () => {
  it('ends the chat at the next connection, with nothing to send', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(sender, false);
    await recipient.services.contacts.removeContact(senderId);
    await environment.setOnline(recipient, true);

    await environment.setOnline(sender, true);

    expect((await sender.getContact(recipientId)).hasEnded).toBe(true);
  });

  it('stops waiting for the confirmation of a deletion', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const message = await environment.sendText(sender, recipientId, 'hello');
    await environment.setOnline(recipient, false);
    await recipient.services.contacts.removeContact(senderId);
    await sender.services.messages.deleteForBoth(message);
    await environment.waitUntilIdle();

    await environment.setOnline(recipient, true);

    expect(await sender.listBodies(recipientId)).toEqual(['deletionUnconfirmed']);
  });

  it('ends the chat immediately on a phone that is online', async () => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();

    await recipient.services.contacts.removeContact(senderId);
    await environment.waitUntilIdle();

    expect((await sender.getContact(recipientId)).hasEnded).toBe(true);
  });
});

it('fails as relayUnreachable when the request times out', async () => {
  const { environment, initiator } = await createOpenCode();
  environment.relay.injectFault({ operation: 'POST /codes', effect: 'stall' });
  const failure = initiator.services.pairing.createCode('Kite').catch((error) => error);

  await environment.advance(REQUEST_TIMEOUT_MS);

  expect(await failure).toMatchObject({ reason: 'relayUnreachable' });
});
