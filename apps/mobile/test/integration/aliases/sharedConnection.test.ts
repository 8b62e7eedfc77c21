import { MAX_CONCURRENT_NONCE_REQUESTS } from '../../../src/api/socketGroup';
import { SECOND_MS } from '../../../src/model/timer';
import { createAliasChats } from '../../createTestEnvironment';
import { listStatuses, REFUSE_SENDS, setAppState } from '../helpers';
import { createAliasCode } from './createAliasCode';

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
