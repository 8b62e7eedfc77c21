// Each test covers one way in which a peer could tell that two identities share a phone.
// hostileAliasPeer.test.ts covers the ways that need a modified app.

import { createAliasChats, createConversation } from '../../createTestEnvironment';

describe('two peers of one phone', () => {
  async function getPeerContacts() {
    const { owner, first, second } = await createAliasChats();
    const firstContact = await first.peer.getContact(first.ownerId);
    const secondContact = await second.peer.getContact(second.ownerId);
    return { owner, firstContact, secondContact };
  }

  it('see different device IDs, neither of them the device key’s', async () => {
    const { owner, firstContact, secondContact } = await getPeerContacts();

    expect(new Set([owner.deviceId, firstContact.deviceId, secondContact.deviceId]).size).toBe(3);
  });

  it('see different fingerprints', async () => {
    const { firstContact, secondContact } = await getPeerContacts();

    expect(firstContact.fingerprint).not.toBe(secondContact.fingerprint);
  });

  it('see no nickname', async () => {
    const { firstContact, secondContact } = await getPeerContacts();

    expect([firstContact.nickname, secondContact.nickname]).toEqual([null, null]);
  });

  it('see no counter or timer that the other chat has changed', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    await owner.services.contacts.setTimer(first.contactId, '7d');
    await environment.sendText(owner, first.contactId, 'one');

    await environment.sendText(owner, second.contactId, 'two');

    expect(await second.peer.listMessages(second.ownerId)).toMatchObject([
      { senderSeq: 1, timer: 'afterRead' },
    ]);
  });

  it('get receipts with different dates when the phone comes online', async () => {
    const { environment, owner, first, second } = await createAliasChats();
    await environment.setOnline(owner, false);
    for (const { peer, ownerId } of [first, second])
      await environment.sendText(peer, ownerId, 'hi');
    environment.relay.acceptedEnvelopes.length = 0;

    await environment.setOnline(owner, true);

    const dates = environment.relay.acceptedEnvelopes.map(({ sentAt }) => sentAt);
    expect(new Set(dates).size).toBe(2);
  });

  it('are paired with identities that have different push tokens', async () => {
    const { environment, owner, first, second } = await createAliasChats();

    const tokens = [owner.deviceId, first.aliasId, second.aliasId].map((deviceId) =>
      environment.relay.state.pushTokens.get(deviceId),
    );

    expect(tokens).not.toContain(undefined);
    expect(new Set(tokens).size).toBe(3);
  });
});

it('claims a code whose link names one of its aliases as it claims any other', async () => {
  const { owner, first, second } = await createAliasChats();
  const { code } = await second.peer.services.pairing.createCode('Lark');

  const claim = owner.services.pairing.claimCode({ code, initiatorId: first.aliasId }, null);

  // A refusal without a claim would tell the code's creator that the alias is on this phone.
  await expect(claim).rejects.toMatchObject({ reason: 'keyMismatch' });
});

describe.each(['initiator', 'joiner'] as const)(
  'a contact who pairs with an alias as %s',
  (role) => {
    it('gets a second chat, and no "already connected"', async () => {
      const { environment, sender, recipient, senderId } = await createConversation();

      const { contactId, ownerId } = await environment.pairWithAlias(sender, recipient, role);
      await environment.sendText(sender, contactId, 'anonymous');

      expect(await recipient.listBodies(ownerId)).toEqual(['anonymous']);
      expect(await recipient.listBodies(senderId)).toEqual([]);
    });

    it('learns neither the old name nor the old chat’s deletions after a removal', async () => {
      const { environment, sender, recipient, recipientId } = await createConversation();
      const message = await environment.sendText(sender, recipientId, 'old');
      await environment.setOnline(sender, false);
      await sender.services.messages.deleteForBoth(message);
      await sender.services.contacts.removeContact(recipientId);
      const fault = { operation: 'envelope:send', effect: 'stall', count: Infinity } as const;
      environment.relay.injectFault({ ...fault, deviceId: sender.deviceId });
      await environment.setOnline(sender, true);

      const { aliasId, ownerId } = await environment.pairWithAlias(sender, recipient, role);

      const sentEnvelopes = environment.relay.acceptedEnvelopes.filter(
        ({ from }) => from === aliasId,
      );
      // A joiner sends `sessionInit`.
      expect(sentEnvelopes).toHaveLength(role === 'joiner' ? 1 : 0);
      expect(await recipient.getContact(ownerId)).toMatchObject({
        nickname: null,
        localName: null,
      });
    });
  },
);
