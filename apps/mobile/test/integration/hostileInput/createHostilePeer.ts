import { randomUUID } from 'node:crypto';

import { createRelayClient } from '../../../src/api/relayClient';
import { sealEnvelope } from '../../../src/crypto/envelope';
import { createJoinerSession, verifyInitiatorKeys } from '../../../src/crypto/handshake';
import { createIdentity, generatePrivateKey, signAuthNonce } from '../../../src/crypto/keys';
import { decodeBase64, encodeBase64, encodeUtf8 } from '../../../src/model/encoding';
import { createConversation } from '../../createTestEnvironment';
import { createFakePlatform } from '../../fakes/createFakePlatform';

/** Pairs `device`, which has one ordinary contact, with a client that can send any plaintext. */
export async function createHostilePeer(nickname = null, deviceNickname: string | null = 'Kite') {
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

export function createText(fields = {}) {
  const header = { type: 'message', id: randomUUID(), senderSeq: 1, timer: '1h', replyToId: null };
  return { ...header, kind: 'text', body: 'hello', ...fields };
}

export function createDocument(fields = {}) {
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
