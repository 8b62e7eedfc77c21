import { Buffer } from 'node:buffer';

import { MAX_CONCURRENT_NONCE_REQUESTS } from '../../src/api/socketGroup';
import { CODE_LIFETIME_MS, parseQrPayload } from '../../src/model/pairingCode';
import { MINUTE_MS, SECOND_MS } from '../../src/model/timer';
import { createAliasChats, createTestEnvironment } from '../createTestEnvironment';
import { listStatuses, REFUSE_SENDS, setAppState } from './helpers';
import { readOpenedFile, sendFile } from './mediaActions';

jest.mock('../../src/model/alias', () => ({ MAX_ALIAS_COUNT: 9 }));

async function createAliasCode() {
  const environment = createTestEnvironment();
  const owner = await environment.createDevice({ nickname: 'Kite' });
  const { code, qrPayload } = await owner.services.pairing.createCode(null);
  await environment.waitUntilIdle();
  return { environment, owner, code, aliasId: parseQrPayload(qrPayload).initiatorId };
}

describe('an alias', () => {
  it.each(['first', 'second'])('exchanges text in the %s chat after a restart', async (name) => {
    const { environment, owner, ...chats } = await createAliasChats();
    const { peer, contactId, ownerId } = chats[name];
    await owner.restart();

    await environment.sendText(owner, contactId, 'question');
    await environment.sendText(peer, ownerId, 'answer');

    expect(await owner.listBodies(contactId)).toEqual(['question', 'answer']);
    expect(await listStatuses(owner, contactId)).toEqual(['delivered', 'delivered']);
  });

  describe.each(['sender', 'recipient'])('as the %s of a file', (role) => {
    async function deliverFile() {
      const { environment, owner, first } = await createAliasChats();
      const { peer, contactId, ownerId } = first;
      const parties =
        role === 'sender'
          ? { sender: owner, recipient: peer, senderId: ownerId, recipientId: contactId }
          : { sender: peer, recipient: owner, senderId: contactId, recipientId: ownerId };
      const { incomingKey } = await sendFile(
        { environment, ...parties },
        { bytes: Buffer.from('content') },
      );
      return { environment, recipient: parties.recipient, incomingKey };
    }

    it('transfers it intact', async () => {
      const { recipient, incomingKey } = await deliverFile();

      expect(String(await readOpenedFile(recipient, incomingKey))).toBe('content');
    });

    it('leaves no fragment on the relay', async () => {
      const { environment } = await deliverFile();

      expect(environment.relay.state.media).toEqual([]);
    });
  });

  it('is verified by scanning', async () => {
    const { owner, first } = await createAliasChats();
    const payload = owner.services.contacts.getVerificationPayload(
      await owner.getContact(first.contactId),
    );

    const peerContact = await first.peer.getContact(first.ownerId);

    expect(await first.peer.services.contacts.verifyScan(peerContact, payload)).toBe('verified');
  });

  it('is used for a blank nickname too', async () => {
    const { owner } = await createAliasCode();

    const { qrPayload } = await owner.services.pairing.createCode('  ');

    expect(qrPayload).not.toContain(owner.deviceId);
  });

  it.each([null, 'Kite'])('cannot pair with its own phone as nickname=%s', async (nickname) => {
    const { environment, owner, code } = await createAliasCode();
    environment.relay.requests.length = 0;

    const claim = owner.services.pairing.claimCode({ code, initiatorId: null }, nickname);

    await expect(claim).rejects.toMatchObject({ reason: 'ownCode' });
    expect(environment.relay.requests).toEqual([]);
  });

  it('repeats its claim after a lost response and a restart', async () => {
    const { environment, code } = await createAliasCode();
    const joiner = await environment.createDevice();
    const claimCode = () => joiner.services.pairing.claimCode({ code, initiatorId: null }, null);
    environment.relay.injectFault({ operation: 'POST /codes/:code/claim', effect: 'loseResponse' });
    await claimCode().catch(() => undefined);
    await joiner.restart();

    await expect(claimCode()).resolves.toMatchObject({ wasAlreadyPaired: false });
  });

  it('is refused beyond the limit', async () => {
    const { owner } = await createAliasCode();
    for (let count = 1; count < 9; count += 1) await owner.services.pairing.createCode(null);

    await expect(owner.services.pairing.createCode(null)).rejects.toMatchObject({
      reason: 'tooManyAliases',
    });
  });
});

describe('the connection of several identities', () => {
  it('lists the chats before any identity has signed in', async () => {
    const { environment, owner, first } = await createAliasChats();
    environment.relay.injectFault({ operation: 'POST /auth/nonce', effect: 'stall', count: 9 });

    await owner.restart();
    await environment.waitUntilIdle();

    expect(environment.relay.hasSocket(first.aliasId)).toBe(false);
    expect(await owner.listContacts()).toHaveLength(2);
  });

  it('keeps the others working while the relay refuses one', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    const deviceId = first.aliasId;
    environment.relay.injectFault({ ...REFUSE_SENDS, operation: 'POST /auth/nonce', deviceId });
    await owner.restart();

    await environment.sendText(owner, second.contactId, 'hello');

    expect(await listStatuses(owner, second.contactId)).toEqual(['delivered']);
    expect(owner.services.connection.getStatus()).toBe('online');
  });

  it('reconnects them all when one detects an unresponsive WebSocket', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    environment.relay.makeSocketsUnresponsive(first.aliasId);
    environment.relay.makeSocketsUnresponsive(second.aliasId);
    await environment.sendText(second.peer, second.ownerId, 'waiting');
    await environment.sendText(owner, first.contactId, 'hello');

    await environment.advance(10 * SECOND_MS);
    await environment.advance(2 * SECOND_MS);

    expect(await owner.listBodies(second.contactId)).toEqual(['waiting']);
  });

  it('limits the nonce requests to an unreachable relay', async () => {
    const { environment, owner } = await createAliasCode();
    for (let count = 1; count < 9; count += 1) await owner.services.pairing.createCode(null);
    const { relay } = environment;
    relay.injectFault({ operation: 'POST /auth/nonce', effect: 'disconnect', count: Infinity });
    await owner.restart();
    await environment.waitUntilIdle();
    relay.requests.length = 0;

    await environment.advance(SECOND_MS);

    expect(relay.requests).toHaveLength(MAX_CONCURRENT_NONCE_REQUESTS);
  });

  it('synchronizes every identity in one wake', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    await setAppState(environment, owner, 'background');
    await owner.restart();
    for (const { peer, ownerId } of [first, second])
      await environment.sendText(peer, ownerId, 'hi');

    await owner.platform.push.fireWake();
    await environment.waitUntilIdle();

    expect(await listStatuses(first.peer, first.ownerId)).toEqual(['delivered']);
    expect(await listStatuses(second.peer, second.ownerId)).toEqual(['delivered']);
    expect(owner.platform.notifier.isShowing).toBe(true);
  });

  it('sums the relay’s reports', async () => {
    const { owner } = await createAliasChats();

    expect(await owner.services.relayData.fetchReport()).toMatchObject({
      aliasCount: 2,
      connections: { count: 2, lastExpiresAt: null },
      codes: { count: 2, lastExpiresAt: expect.any(Number) },
      pushToken: { count: 3, lastExpiresAt: null },
    });
  });
});

describe('the deletion of an alias', () => {
  function findAliasTraces(environment, owner, aliasId: string) {
    const { pairings, codes, pushTokens } = environment.relay.state;
    return {
      onPhone: owner.platform.databaseFile.includes(aliasId),
      onRelay: JSON.stringify([pairings, codes, [...pushTokens]]).includes(aliasId),
    };
  }
  const NO_TRACES = { onPhone: false, onRelay: false };

  it('follows the removal of its contact', async () => {
    const { environment, owner, first, second } = await createAliasChats();

    await owner.services.contacts.removeContact(first.contactId);
    await environment.waitUntilIdle();

    expect(findAliasTraces(environment, owner, first.aliasId)).toEqual(NO_TRACES);
    expect(environment.relay.hasSocket(second.aliasId)).toBe(true);
  });

  it('leaves what it sent for the peer', async () => {
    const { environment, owner, first } = await createAliasChats();
    await environment.setOnline(first.peer, false);
    await environment.sendText(owner, first.contactId, 'goodbye');
    await owner.services.contacts.removeContact(first.contactId);
    await environment.waitUntilIdle();

    await environment.setOnline(first.peer, true);

    expect(await first.peer.listBodies(first.ownerId)).toEqual(['goodbye']);
  });

  it('waits until the relay accepts its last deletion request', async () => {
    const { environment, owner, first } = await createAliasChats();
    const message = await environment.sendText(owner, first.contactId, 'secret');
    environment.relay.injectFault({ ...REFUSE_SENDS, deviceId: first.aliasId });
    await owner.services.messages.deleteForBoth(message);
    await owner.services.contacts.removeContact(first.contactId);
    await environment.waitUntilIdle();

    environment.relay.clearFaults();
    await owner.restart();
    await environment.waitUntilIdle();

    expect(await first.peer.listBodies(first.ownerId)).toEqual([]);
    expect(environment.relay.state.pushTokens.has(first.aliasId)).toBe(false);
  });

  it.each([0, 1, 2])('completes if the app is killed after %i writes', async (writeCount) => {
    const { environment, owner, first } = await createAliasChats();
    await owner.services.contacts.removeContact(first.contactId);
    owner.killAfterWrites(writeCount);
    await environment.waitUntilIdle();

    await owner.restart();
    await environment.waitUntilIdle();

    expect(findAliasTraces(environment, owner, first.aliasId)).toEqual(NO_TRACES);
  });

  it('follows the cancellation of its code', async () => {
    const { environment, owner, code, aliasId } = await createAliasCode();

    await owner.services.pairing.cancelCode(code);
    await environment.waitUntilIdle();

    expect(findAliasTraces(environment, owner, aliasId)).toEqual(NO_TRACES);
  });

  it('follows the expiry of its code', async () => {
    const { environment, owner, aliasId } = await createAliasCode();

    await environment.advance(CODE_LIFETIME_MS + MINUTE_MS);

    expect(findAliasTraces(environment, owner, aliasId)).toEqual(NO_TRACES);
  });

  it('follows a refused claim', async () => {
    const environment = createTestEnvironment();
    const { services } = await environment.createDevice();

    const claim = services.pairing.claimCode({ code: 'K7QM4XWD', initiatorId: null }, null);
    await expect(claim).rejects.toMatchObject({ reason: 'notFound' });
    await environment.waitUntilIdle();

    expect(await services.relayData.fetchReport()).toMatchObject({ aliasCount: 0 });
  });

  it('is part of a wipe, even one that happens offline', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    await environment.setOnline(owner, false);
    await owner.runtime.wipeIdentity();
    await owner.restart();

    await environment.setOnline(owner, true);

    expect(findAliasTraces(environment, owner, first.aliasId).onRelay).toBe(false);
    expect(findAliasTraces(environment, owner, second.aliasId).onRelay).toBe(false);
  });
});
