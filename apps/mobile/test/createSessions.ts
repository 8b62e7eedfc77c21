import { randomUUID } from 'node:crypto';

import { LargeGapError, skipGapInSteps, type SkippedGap } from '../src/crypto/chainGap';
import { openEnvelope, sealEnvelope } from '../src/crypto/envelope';
import {
  createInitiatorSession,
  createJoinerSession,
  createPrekeys,
  verifyInitiatorKeys,
} from '../src/crypto/handshake';
import { createIdentity, generatePrivateKey, type Identity } from '../src/crypto/keys';
import type { SealedEnvelope } from '../src/crypto/outerLayer';
import { deriveSendingKey } from '../src/crypto/ratchet';
import type { ActiveSession, Session } from '../src/crypto/session';
import { decodeUtf8, encodeUtf8 } from '../src/model/encoding';

export const SESSION_START_TIME = Date.UTC(2030, 0);

/** One side of a conversation. It keeps the session that each successful operation returns. */
export class SessionHolder {
  constructor(
    readonly identity: Identity,
    readonly peerId: string,
    public session: Session,
  ) {}

  seal(text: string): SealedEnvelope {
    const from = this.identity.deviceId;
    const metadata = { from, to: this.peerId, id: randomUUID(), sentAt: SESSION_START_TIME };
    const result = sealEnvelope(this.session as ActiveSession, metadata, encodeUtf8(text));
    this.session = result.session;
    return result.envelope;
  }

  open(envelope: SealedEnvelope, now = SESSION_START_TIME, skippedGaps: SkippedGap[] = []): string {
    const result = openEnvelope(this.session, envelope, now, skippedGaps);
    this.session = result.session;
    return decodeUtf8(result.plaintext);
  }

  /** Like `open`, but skips each large gap as the inbox does. */
  async openAcrossGaps(envelope: SealedEnvelope, skippedGaps: SkippedGap[] = []): Promise<string> {
    try {
      return this.open(envelope, SESSION_START_TIME, skippedGaps);
    } catch (error) {
      if (!(error instanceof LargeGapError)) throw error;
      const skipped = await skipGapInSteps(error.gap, async () => undefined);
      return this.openAcrossGaps(envelope, [...skippedGaps, skipped]);
    }
  }

  /** Uses `count` message keys for envelopes that never arrive. */
  loseMessages(count: number): void {
    const session = this.session as ActiveSession;
    let { ratchet } = session;
    for (let index = 0; index < count; index += 1) ratchet = deriveSendingKey(ratchet).state;
    this.session = { ...session, ratchet };
  }

  clone(): SessionHolder {
    return new SessionHolder(this.identity, this.peerId, this.session);
  }
}

/** Both sides directly after a claim: the initiator has not received a frame. */
export function createSessions(
  initiator = createIdentity(generatePrivateKey()),
  joiner = createIdentity(generatePrivateKey()),
  invitationKeys: { initiator?: Uint8Array; joiner?: Uint8Array } = {},
) {
  const { prekeyBundle, prekeySecrets } = createPrekeys(initiator);
  const initiatorSession = createInitiatorSession(
    initiator,
    joiner.publicKey,
    prekeySecrets,
    invitationKeys.initiator,
  );
  const initiatorKeys = verifyInitiatorKeys({ ...initiator, prekeyBundle });
  const joinerSession = createJoinerSession(joiner, initiatorKeys, invitationKeys.joiner);
  return {
    initiator: new SessionHolder(initiator, joiner.deviceId, initiatorSession),
    joiner: new SessionHolder(joiner, initiator.deviceId, joinerSession),
  };
}

/** Both sides after one message in each direction. */
export function createEstablishedSessions() {
  const { initiator, joiner } = createSessions();
  initiator.open(joiner.seal('first'));
  joiner.open(initiator.seal('reply'));
  return { sender: joiner, recipient: initiator };
}
