/** Runs on Hermes. Throws at the first wrong result, and otherwise prints each step's duration. */
import './installGlobals';
import { openEnvelope, sealEnvelope } from '../../src/crypto/envelope';
import { DecryptionError } from '../../src/crypto/errors';
import {
  createInitiatorSession,
  createJoinerSession,
  createPrekeys,
  verifyInitiatorKeys,
} from '../../src/crypto/handshake';
import { createIdentity, signAuthNonce, type Identity } from '../../src/crypto/keys';
import type { SealedEnvelope } from '../../src/crypto/outerLayer';
import { canEncrypt, type Session } from '../../src/crypto/session';
import { deserializeSession, serializeSession } from '../../src/crypto/sessionSerialization';
import { decodeHex, encodeHex, encodeUtf8 } from '../../src/model/encoding';
import { parseLinkDestination } from '../../src/model/linkDestination';
import { splitLinks } from '../../src/model/links';
import { decodeQrPixels, MAX_SCAN_DIMENSION } from '../../src/native/decodeQrPixels';
import { parsePayload } from '../../src/services/envelopes/payloads';
import vectors from '../fixtures/vectors.json';

declare function print(text: string): void;

const { id, sentAt } = vectors.outerLayer.envelope;
const BODY = 'Grüße, 你好 👩🏽‍🚀';

const durationsMs: Record<string, number> = {};

function measureStep<Result>(name: string, work: () => Result): Result {
  const startTime = Date.now();
  const result = work();
  durationsMs[name] = Date.now() - startTime;
  return result;
}

function assertEqual(name: string, actual: unknown, expected: unknown): void {
  if (actual !== expected) throw new Error(`${name}=${actual} differs from expected=${expected}`);
}

/** Serializes its session after each operation, as the database does. */
class Device {
  private storedSession: ReturnType<typeof serializeSession>;

  constructor(
    readonly identity: Identity,
    session: Session,
  ) {
    this.storedSession = serializeSession(session);
  }

  sealText(recipient: Device, body: string): SealedEnvelope {
    const session = deserializeSession(this.storedSession);
    if (!canEncrypt(session)) throw new Error(`Cannot encrypt in phase=${session.phase}`);
    const metadata = { from: this.identity.deviceId, to: recipient.identity.deviceId, id, sentAt };
    const payload = { type: 'message', kind: 'text', id, senderSeq: 1, timer: '1h', body };
    const result = sealEnvelope(session, metadata, encodeUtf8(JSON.stringify(payload)));
    this.storedSession = serializeSession(result.session);
    return result.envelope;
  }

  openText(envelope: SealedEnvelope): string | null {
    const result = openEnvelope(deserializeSession(this.storedSession), envelope, sentAt, []);
    this.storedSession = serializeSession(result.session);
    const payload = parsePayload(result.plaintext);
    return payload?.type === 'message' ? payload.body : null;
  }
}

function pairDevices(): { initiator: Device; joiner: Device } {
  const { deviceA, deviceB, auth, sharedKeyHex } = vectors;
  const initiator = measureStep('firstIdentity', () =>
    createIdentity(decodeHex(deviceA.privateKeyHex)),
  );
  const joiner = createIdentity(decodeHex(deviceB.privateKeyHex));
  assertEqual('deviceId', initiator.deviceId, deviceA.deviceId);

  const { signature } = measureStep('signNonce', () => signAuthNonce(initiator, auth.nonce));
  assertEqual('signature', signature, auth.signature);

  const { prekeyBundle, prekeySecrets } = measureStep('createCode', () => createPrekeys(initiator));
  const initiatorKeys = measureStep('verifyInitiator', () =>
    verifyInitiatorKeys({ ...initiator, prekeyBundle }),
  );
  const joinerSession = measureStep('joinerHandshake', () =>
    createJoinerSession(joiner, initiatorKeys),
  );
  const initiatorSession = measureStep('initiatorHandshake', () =>
    createInitiatorSession(initiator, joiner.publicKey, prekeySecrets),
  );
  assertEqual('sharedKey', encodeHex(joinerSession.sharedKey), sharedKeyHex);

  return {
    initiator: new Device(initiator, initiatorSession),
    joiner: new Device(joiner, joinerSession),
  };
}

function exchangeText(stepName: string, sender: Device, recipient: Device): void {
  const envelope = measureStep('sealMessage', () => sender.sealText(recipient, BODY));
  assertEqual(
    stepName,
    measureStep(stepName, () => recipient.openText(envelope)),
    BODY,
  );
}

function checkReordering(sender: Device, recipient: Device): void {
  const first = sender.sealText(recipient, 'first');
  const second = sender.sealText(recipient, 'second');
  assertEqual('early body', recipient.openText(second), 'second');
  assertEqual('late body', recipient.openText(first), 'first');
}

function checkReplay(sender: Device, recipient: Device): void {
  const envelope = sender.sealText(recipient, BODY);
  recipient.openText(envelope);
  try {
    recipient.openText(envelope);
  } catch (error) {
    if (error instanceof DecryptionError) return;
    throw error;
  }
  throw new Error('A replayed envelope was decrypted');
}

function checkUntrustedText(sender: Device, recipient: Device): void {
  const transferText = (body: string) => recipient.openText(sender.sealText(recipient, body));
  assertEqual('body with control characters', transferText('a\u0000b\u0007c'), 'abc');
  assertEqual('blank body', transferText(' '), null);
  assertEqual('invisible body', transferText('\u200B\u3164'), null);
}

function checkLinks(): void {
  const getHost = (url: string) => parseLinkDestination(url)?.displayHost ?? null;
  const [, link] = splitLinks('请看https://example.org/a，谢谢');
  assertEqual('link before a comma', link?.url ?? null, 'https://example.org/a');
  assertEqual(
    'lookalike host',
    getHost('https://\u0435\u0445\u0430mple.com'),
    'xn--mple-43d3a6i.com',
  );
  assertEqual('ordinary host', getHost('https://gru\u0308ne.example'), 'grüne.example');
  assertEqual('Han host', getHost('https://例え.jp'), '例え.jp');
}

/** jsQR ignores contrast of up to 24 levels. Above that, it examines every noisy pixel. */
function searchEmptyFrame(stepName: string, noiseLevels: number): void {
  const size = MAX_SCAN_DIMENSION;
  const pixels = new Uint32Array(size * size).map(
    () => 0x010101 * Math.floor(100 + noiseLevels * Math.random()),
  );
  const bytes = new Uint8ClampedArray(pixels.buffer);
  const payload = measureStep(stepName, () => decodeQrPixels(bytes, size, size));
  assertEqual('QR payload', payload, null);
}

const { initiator, joiner } = pairDevices();
exchangeText('openFirstMessage', joiner, initiator);
exchangeText('openWithRatchetStep', initiator, joiner);
exchangeText('openMessage', initiator, joiner);
checkReordering(joiner, initiator);
checkReplay(joiner, initiator);
checkUntrustedText(initiator, joiner);
checkLinks();
searchEmptyFrame('searchPlainFrame', 16);
searchEmptyFrame('searchNoisyFrame', 64);
print(JSON.stringify(durationsMs));
