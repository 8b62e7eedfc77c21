import { Buffer } from 'node:buffer';
import { randomUUID } from 'node:crypto';

import { sealEnvelope } from '../../src/crypto/envelope';
import { createJoinerSession, verifyInitiatorKeys } from '../../src/crypto/handshake';
import { createIdentity, generatePrivateKey, signAuthNonce } from '../../src/crypto/keys';
import { createRelayClient } from '../../src/api/relayClient';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../src/model/encoding';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/model/timer';
import { createConversation } from '../createTestEnvironment';
import { createFakePlatform } from '../fakes/createFakePlatform';
import { listStatuses } from './helpers';
import { sendFile } from './mediaActions';

/** Pairs `device`, which has one ordinary contact, with a client that can send any plaintext. */
async function createHostilePeer(nickname = null, deviceNickname: string | null = 'Kite') {
  const conversation = await createConversation();
  const { environment, sender: device } = conversation;
  const identity = createIdentity(generatePrivateKey());
  const { deviceId } = identity;
  const { http } = createRelayClient({
    platform: await createFakePlatform(),
    transport: environment.relay.createTransport(),
    signer: { deviceId, signNonce: (nonce) => signAuthNonce(identity, nonce) },
    onServerTime: () => undefined,
  });
  const { code } = await device.services.pairing.createCode(deviceNickname);
  const claim = await http.claimCode(code, {
    publicKey: encodeBase64(identity.publicKey),
    nickname,
  });
  const initiatorKeys = verifyInitiatorKeys({
    publicKey: decodeBase64(claim.publicKey),
    signingKey: decodeBase64(claim.signingKey),
    prekeyBundle: decodeBase64(claim.prekeyBundle),
  });
  let session = createJoinerSession(identity, initiatorKeys);

  async function sendPayload(payload, sentAt = environment.clock.getTime()) {
    const plaintext = payload instanceof Uint8Array ? payload : encodeUtf8(JSON.stringify(payload));
    const metadata = { from: deviceId, to: claim.deviceId, id: randomUUID(), sentAt };
    const sealed = sealEnvelope(session, metadata, plaintext);
    session = sealed.session;
    environment.relay.deliverEnvelope(sealed.envelope);
    await environment.waitUntilIdle();
  }
  const sendControl = (control) => sendPayload({ type: 'control', ...control });

  await sendControl({ kind: 'sessionInit' });
  const peerId = await device.getContactId(identity);
  return { ...conversation, device, peerId, sendPayload, sendControl };
}

it('ignores a nickname that a contact sends after pairing', async () => {
  const { device, peerId, sendControl } = await createHostilePeer();

  await sendControl({ kind: 'sessionInit', nickname: 'Editor' });

  expect((await device.getContact(peerId)).nickname).not.toBe('Editor');
});

function createText(fields = {}) {
  const header = { type: 'message', id: randomUUID(), senderSeq: 1, timer: '1h', replyToId: null };
  return { ...header, kind: 'text', body: 'hello', ...fields };
}

function createDocument(fields = {}) {
  const media = {
    id: randomUUID(),
    sizeBytes: 1,
    fragmentCount: 1,
    fileKey: encodeBase64(new Uint8Array(32)),
    nonceBase: encodeBase64(new Uint8Array(16)),
    sha256: '0'.repeat(64),
    mime: 'application/pdf',
    fileName: 'a.pdf',
    ...fields,
  };
  return createText({ kind: 'document', body: null, media });
}

describe('a hostile peer', () => {
  it.each([
    ['invalid UTF-8', Uint8Array.of(0xff, 0xfe)],
    ['JSON null', null],
    ['a non-string body', createText({ body: { length: 1 } })],
    ['an invisible body', createText({ body: '\u200B\u3164' })],
    ['an oversized body', createText({ body: 'a'.repeat(10_001) })],
    ['the ID of a notice', createText({ id: 'pairingExpiry' })],
    ['a fractional sequence number', createText({ senderSeq: 0.5 })],
    ['a path as media ID', createDocument({ id: '../../mayfly.db' })],
    ['a wrong fragment count', createDocument({ fragmentCount: 100 })],
    ['an oversized file', createDocument({ sizeBytes: 2 ** 40, fragmentCount: 2 ** 20 })],
    ['a short file key', createDocument({ fileKey: 'AAAA' })],
    ['an unknown control kind', { type: 'control', kind: 'typing' }],
  ])('cannot block the next message with %s', async (_name, payload) => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(payload);
    await sendPayload(createText({ body: 'next' }));

    expect(await device.listBodies(peerId)).toEqual(['next']);
    expect(device.taskErrors).toEqual([]);
  });

  it.each(['poll', 'notice'])('gets an unsupported message for the kind %s', async (kind) => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(createText({ kind }));

    expect(await device.listMessages(peerId)).toMatchObject([{ kind: 'unsupported', body: null }]);
  });

  it('cannot date a message more than 5 minutes ahead', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const now = environment.clock.getTime();

    await sendPayload(createText(), now + 5 * MINUTE_MS + 1);

    expect(await device.listMessages(peerId)).toMatchObject([
      { sentAt: now, expiresAt: now + HOUR_MS },
    ]);
  });

  it('cannot delete the user’s own message', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendControl({ kind: 'deleteRequest', targetId: id });

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it.each([
    ['a control message', (id) => ({ type: 'control', kind: 'edit', sentAt: 0, targetId: id })],
    ['a message', (id) => createText({ id })],
  ])('cannot edit the user’s own message with %s', async (_name, createPayload) => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendPayload({ ...createPayload(id), revision: 1, body: 'forged' });

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it('cannot edit another contact’s message', async () => {
    const { environment, device, recipient, senderId, recipientId, sendControl } =
      await createHostilePeer();
    const { id } = await environment.sendText(recipient, senderId, 'original');

    await sendControl({ kind: 'edit', sentAt: 0, targetId: id, revision: 1, body: 'forged' });

    expect(await device.listBodies(recipientId)).toEqual(['original']);
  });

  it.each([
    ['text', createText(), null],
    ['caption', createDocument(), 'a'.repeat(2_001)],
  ])('cannot edit its %s into an invalid one', async (_name, message, body) => {
    const { device, peerId, sendPayload, sendControl } = await createHostilePeer();
    await sendPayload(message);

    await sendControl({ kind: 'edit', sentAt: 0, targetId: message.id, revision: 1, body });

    expect(await device.listBodies(peerId)).toEqual([message.body]);
  });

  it('cannot extend a deadline with an edit', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const message = createText();
    const expiresAt = environment.clock.getTime() + HOUR_MS;
    await sendPayload(message);
    await environment.advance(MINUTE_MS);

    await sendPayload({ ...message, timer: '7d', revision: 1, body: 'edited' });

    expect(await device.listMessages(peerId)).toMatchObject([{ body: 'edited', expiresAt }]);
  });

  it('cannot replace the user’s own message', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendPayload(createText({ id, body: 'forged' }));

    expect(await device.listBodies(peerId)).toEqual(['mine']);
  });

  it('cannot affect another conversation', async () => {
    const { environment, device, recipient, senderId, recipientId, sendControl } =
      await createHostilePeer();
    const outgoing = await environment.sendText(device, recipientId, 'out');
    const incoming = await environment.sendText(recipient, senderId, 'in');
    const expectedMessages = await device.listMessages(recipientId);

    await sendControl({ kind: 'read', ids: [outgoing.id], readAt: 0 });
    await sendControl({ kind: 'deleteRequest', targetId: incoming.id });
    await sendControl({ kind: 'reaction', targetId: outgoing.id, reaction: '👍', senderSeq: 9 });

    expect(await device.listMessages(recipientId)).toEqual(expectedMessages);
  });

  it('cannot mark its own message as read', async () => {
    const { device, peerId, sendPayload, sendControl } = await createHostilePeer();
    const message = createText();
    await sendPayload(message);

    await sendControl({ kind: 'read', ids: [message.id], readAt: 0 });

    expect(await listStatuses(device, peerId)).toEqual(['delivered']);
  });

  it('cannot extend a deadline with a future read time', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const { id } = await environment.sendText(device, peerId, 'mine');

    await sendControl({ kind: 'read', ids: [id], readAt: environment.clock.getTime() + DAY_MS });
    await environment.advance(MINUTE_MS);

    expect(await device.listBodies(peerId)).toEqual([]);
  });

  it('cannot extend the deadline of its message or a reply with a future sentAt', async () => {
    const { environment, device, peerId, sendPayload } = await createHostilePeer();
    const now = environment.clock.getTime();
    await device.services.contacts.setTimer(peerId, '5m');
    await sendPayload(createText({ timer: '5m' }), now + 4 * MINUTE_MS);

    await environment.sendText(device, peerId, 'reply');

    const expiresAt = now + 5 * MINUTE_MS;
    expect(await device.listMessages(peerId)).toMatchObject([
      { body: 'hello', expiresAt },
      { body: 'reply', expiresAt },
    ]);
  });

  it.each([
    [MINUTE_MS, MINUTE_MS],
    [DAY_MS, HOUR_MS],
  ])(
    'gives a 1-hour message with a deadline in %i ms a lifetime of %i ms',
    async (delayMs, expectedMs) => {
      const { environment, device, peerId, sendPayload } = await createHostilePeer();
      const now = environment.clock.getTime();

      await sendPayload(createText({ expiresAt: now + delayMs }));

      expect(await device.listMessages(peerId)).toMatchObject([{ expiresAt: now + expectedMs }]);
    },
  );

  it('cannot extend the pairing', async () => {
    const { environment, device, peerId, sendControl } = await createHostilePeer();
    const now = environment.clock.getTime();
    await device.services.contacts.setPairingLifetime(peerId, '1h');

    await sendControl({ kind: 'connectionExpiry', expiresAt: now + DAY_MS });

    expect((await device.getContact(peerId)).pairingExpiresAt).toBe(now + HOUR_MS);
  });

  it('cannot reuse the ID of stored media', async () => {
    const { device, peerId, sendPayload } = await createHostilePeer();
    const first = createDocument();
    await sendPayload(first);

    await sendPayload(createDocument({ id: first.media.id }));

    expect(await device.listMessages(peerId)).toMatchObject([{ id: first.id }]);
  });

  it('cannot use a bidirectional override in a file name', async () => {
    const { device, peerId, sendPayload } = await createHostilePeer();

    await sendPayload(createDocument({ fileName: 'photo\u202Egpj.exe' }));

    expect((await device.listMessages(peerId))[0].media.fileName).toBe('photogpj.exe');
  });

  it('has its nickname cleaned and truncated', async () => {
    const { device, peerId } = await createHostilePeer(`\u202E${'a'.repeat(100)}`);

    expect((await device.getContact(peerId)).nickname).toBe('a'.repeat(32));
  });
});

describe('a hostile peer of an alias, who knows a media ID from another chat', () => {
  async function createPeerWithMediaId() {
    const peer = await createHostilePeer(null, null);
    await peer.environment.setOnline(peer.recipient, false);
    return { ...peer, ...(await sendFile(peer, { bytes: Buffer.from('content') })) };
  }

  it('has a file with that ID accepted like any other', async () => {
    const { device, peerId, mediaId, sendPayload } = await createPeerWithMediaId();
    const document = createDocument({ id: mediaId });

    await sendPayload(document);

    expect(await device.listMessages(peerId)).toMatchObject([{ id: document.id }]);
  });

  it('cannot delete the other file by deleting its own', async () => {
    const { environment, device, mediaId, sendPayload, sendControl } =
      await createPeerWithMediaId();
    const document = createDocument({ id: mediaId });
    await sendPayload(document);

    await sendControl({ kind: 'deleteRequest', targetId: document.id });

    expect(device.platform.files.listFiles()).toEqual([expect.stringContaining(mediaId)]);
    expect(environment.relay.getFragmentCount(mediaId)).toBe(1);
  });

  it('cannot make the relay delete its fragments early', async () => {
    const { environment, device, mediaId, outgoingKey, sendControl } =
      await createPeerWithMediaId();
    await device.services.messages.deleteForMe(outgoingKey);

    await sendControl({ kind: 'mediaAck', mediaId });

    expect(environment.relay.getFragmentCount(mediaId)).toBe(1);
  });
});

describe('a forged envelope', () => {
  it.each([
    ['an unknown sender', { from: 'f'.repeat(64) }],
    ['an altered timestamp', { sentAt: 1 }],
  ])('with %s is deleted, and the next message is delivered', async (_name, alteration) => {
    const { environment, sender, recipient, senderId, recipientId } = await createConversation();
    const { relay } = environment;
    await environment.setOnline(recipient, false);
    await environment.sendText(sender, recipientId, 'hello');
    const [envelope] = relay.getEnvelopes(recipient.deviceId);
    relay.state.deleteEnvelopes(() => true);

    relay.deliverEnvelope({ ...envelope, ...alteration });
    await environment.setOnline(recipient, true);
    await environment.sendText(sender, recipientId, 'next');

    expect(await recipient.listBodies(senderId)).toEqual(['next']);
    expect(relay.getEnvelopes(recipient.deviceId)).toEqual([]);
  });
});
