import { deriveLookupId } from '../../../src/crypto/invitationKeys';
import { findInvitation } from '../../../src/model/invitation';
import { DAY_MS, HOUR_MS, SECOND_MS } from '../../../src/model/timer';
import { createTestEnvironment } from '../../createTestEnvironment';

async function createOpenInvitation(nickname: string | null = 'Kite', lifetimeDays: 1 | 7 = 7) {
  const environment = createTestEnvironment();
  const creator = await environment.createDevice();
  const joiner = await environment.createDevice();
  const lookupId = await creator.services.pairing.createInvitation(nickname, lifetimeDays);
  await environment.waitUntilIdle();
  const [{ link }] = await creator.services.pairing.listInvitations();
  const invitation = findInvitation(link);
  const join = (name = 'Wren', device = joiner) =>
    device.services.pairing.claimCode(invitation, name);
  return { environment, creator, joiner, lookupId, link, invitation, join };
}

const listInvitations = (device) => device.services.pairing.listInvitations();

describe('joining', () => {
  it.each([
    ['Kite', 'Wren'],
    [null, null],
  ])('exchanges the nicknames %j and %j', async (creatorName, joinerName) => {
    const { environment, creator, joiner, join } = await createOpenInvitation(creatorName);

    await join(joinerName);
    await environment.waitUntilIdle();

    expect(await joiner.listContacts()).toMatchObject([{ nickname: creatorName }]);
    expect(await creator.listContacts()).toMatchObject([{ nickname: joinerName }]);
  });

  it('delivers what the joiner wrote on day 6 while the creator was off', async () => {
    const { environment, creator, joiner, join } = await createOpenInvitation(null);
    creator.kill();
    await environment.advance(6 * DAY_MS);
    const joinedAt = environment.clock.getTime();
    await environment.sendText(joiner, (await join()).contactId, 'hello');
    await environment.advance(6 * DAY_MS);

    await creator.start();
    await environment.waitUntilIdle();

    const [contact] = await creator.listContacts();
    expect(await creator.listBodies(contact.id)).toEqual(['hello']);
    expect(contact.pairedAt).toBe(joinedAt);
  });

  it.each(['Wren', null])(
    'delivers what %j wrote before removing the contact, while the creator was off',
    async (joinerName) => {
      const { environment, creator, joiner, join } = await createOpenInvitation();
      creator.kill();
      const { contactId } = await join(joinerName);
      await environment.sendText(joiner, contactId, 'goodbye');
      await joiner.services.contacts.removeContact(contactId);
      await environment.waitUntilIdle();

      await creator.start();
      await environment.waitUntilIdle();

      const contacts = await creator.listContacts();
      expect(contacts).toMatchObject([{ nickname: joinerName, hasEnded: true }]);
      expect(await creator.listBodies(contacts[0].id)).toEqual(['goodbye']);
    },
  );

  it('gives the relay neither the secret nor a nickname', async () => {
    const { environment, creator, invitation, join } = await createOpenInvitation();
    creator.kill();

    await join();
    await environment.waitUntilIdle();

    const storedText = JSON.stringify(environment.relay.state.codes);
    expect(storedText).toContain(deriveLookupId(invitation.secret));
    expect(storedText).not.toMatch(new RegExp(`"Kite"|"Wren"|${invitation.secret}`));
  });

  it('uses an alias for an invitation without a name', async () => {
    const { creator, invitation } = await createOpenInvitation(null);

    expect(invitation.initiatorId).not.toBe(creator.deviceId);
  });

  it('accepts one claim only', async () => {
    const { environment, join } = await createOpenInvitation();
    await join();
    await environment.waitUntilIdle();

    await expect(join('Lark', await environment.createDevice())).rejects.toMatchObject({
      reason: 'alreadyUsed',
    });
  });

  it('refuses its creator', async () => {
    const { creator, join } = await createOpenInvitation(null);

    await expect(join('Kite', creator)).rejects.toMatchObject({ reason: 'ownCode' });
  });

  it('finishes a claim whose response was lost, with the joiner’s nickname', async () => {
    const { environment, creator, join } = await createOpenInvitation();
    environment.relay.injectFault({
      operation: 'POST /invitations/:code/claim',
      effect: 'loseResponse',
    });
    await join().catch(() => undefined);

    await environment.advance(SECOND_MS);

    expect(await creator.listContacts()).toMatchObject([{ nickname: 'Wren' }]);
  });

  it('erases the secret from both phones', async () => {
    const { environment, creator, joiner, invitation, join } = await createOpenInvitation();
    const isStored = (device) => device.platform.databaseFile.includes(invitation.secret);
    expect(isStored(creator)).toBe(true);

    await join();
    await environment.waitUntilIdle();

    expect([creator, joiner].map(isStored)).toEqual([false, false]);
  });
});

describe('a relay that substitutes keys', () => {
  it('cannot impersonate the creator', async () => {
    const { environment, joiner, join } = await createOpenInvitation();
    const otherDevice = await environment.createDevice();
    await otherDevice.services.pairing.createInvitation('Kite', 7);
    const [creatorRow, otherRow] = environment.relay.state.codes;
    creatorRow.initiator = otherRow.initiator;

    await expect(join()).rejects.toMatchObject({ reason: 'keyMismatch' });
    expect(await joiner.listContacts()).toEqual([]);
  });

  it('makes the invitation fail if it impersonates the joiner', async () => {
    const { environment, creator, join } = await createOpenInvitation();
    creator.kill();
    await join();
    const [row] = environment.relay.state.codes;
    row.joiner = { ...row.joiner, publicKey: row.initiator.publicKey };

    await creator.start();
    await environment.waitUntilIdle();

    expect(await creator.listContacts()).toEqual([]);
    expect(await listInvitations(creator)).toMatchObject([{ link: null }]);
  });
});

describe('an open invitation', () => {
  it('keeps its link and its note across a restart', async () => {
    const { creator, lookupId, link } = await createOpenInvitation(null);
    await creator.services.pairing.setInvitationNote(lookupId, ' For the harbour story ');

    await creator.restart();

    expect(await listInvitations(creator)).toMatchObject([{ link, note: 'For the harbour story' }]);
  });

  it('becomes a contact whose private name is the note', async () => {
    const { environment, creator, lookupId, join } = await createOpenInvitation();
    await creator.services.pairing.setInvitationNote(lookupId, 'Harbour');

    await join();
    await environment.waitUntilIdle();

    expect(await creator.listContacts()).toMatchObject([
      { localName: 'Harbour', nickname: 'Wren' },
    ]);
    expect(await listInvitations(creator)).toEqual([]);
  });

  it('is refused once it is revoked', async () => {
    const { creator, lookupId, join } = await createOpenInvitation();

    await creator.services.pairing.cancelCode(lookupId);

    await expect(join()).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('yields no contact if it was revoked offline and then used', async () => {
    const { environment, creator, joiner, lookupId, join } = await createOpenInvitation();
    await environment.setOnline(creator, false);
    await creator.services.pairing.cancelCode(lookupId);
    await join();

    await environment.setOnline(creator, true);

    expect(await creator.listContacts()).toEqual([]);
    expect(await joiner.listContacts()).toMatchObject([{ hasEnded: true }]);
  });

  it('is refused after its lifetime', async () => {
    const { environment, join } = await createOpenInvitation('Kite', 1);

    await environment.advance(DAY_MS);

    await expect(join()).rejects.toMatchObject({ reason: 'notFound' });
  });

  it('has its secret and its alias erased when it expires', async () => {
    const { environment, creator, invitation } = await createOpenInvitation(null, 1);

    await environment.advance(DAY_MS + HOUR_MS);

    const { databaseFile } = creator.platform;
    expect(databaseFile.includes(invitation.secret)).toBe(false);
    expect(databaseFile.includes(invitation.initiatorId)).toBe(false);
  });
});
