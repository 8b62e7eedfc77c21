import { Buffer } from 'node:buffer';

import { createAliasChats } from '../../createTestEnvironment';
import { listStatuses } from '../helpers';
import { readOpenedFile, sendFile } from '../mediaActions';
import { createAliasCode } from './createAliasCode';

jest.mock('../../../src/model/alias', () => ({ MAX_ALIAS_COUNT: 9 }));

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
