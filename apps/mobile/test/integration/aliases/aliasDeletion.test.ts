import { CODE_LIFETIME_MS } from '../../../src/model/pairingCode';
import { MINUTE_MS } from '../../../src/model/timer';
import { createAliasChats, createTestEnvironment } from '../../createTestEnvironment';
import { REFUSE_SENDS } from '../helpers';
import { createAliasCode } from './createAliasCode';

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
