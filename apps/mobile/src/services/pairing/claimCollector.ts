import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { hasRelayErrorCode } from '../../api/relayError';
import type { Peer } from '../../api/types';
import { HandshakeError } from '../../crypto/errors';
import { createInitiatorSession } from '../../crypto/handshake';
import { deriveDeviceId, type Identity } from '../../crypto/keys';
import { findSettingsByDevice } from '../../db/contactRepository';
import {
  deleteCode,
  listCodes,
  markCodeCancelled,
  saveCode,
  type StoredCode,
} from '../../db/pairingRepository';
import { decodeBase64 } from '../../model/encoding';
import { MINUTE_MS } from '../../model/timer';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';
import { storePairing } from './storePairing';

/** Catches a lost `code:claimed` event, and the expiry that lets the prekey secrets be erased. */
const POLL_INTERVAL_MS = MINUTE_MS;

interface Claim {
  code: string;
  joiner: Peer;
  expiresAt: number;
}

type ClaimCollectorContext = Pick<
  IdentityContext,
  'database' | 'events' | 'http' | 'identityId' | 'scope' | 'socket'
>;

/** Follows one identity's codes until the relay reports each one claimed or ended. */
export class ClaimCollector {
  /** `pullRequired`: a claim waits, because it would replace a session. */
  readonly events = mitt<{ pullRequired: undefined }>();

  private readonly mutex = new Mutex();
  private readonly task: BackgroundTask;

  constructor(
    private readonly context: ClaimCollectorContext,
    private readonly identity: Identity,
  ) {
    this.task = new BackgroundTask(context.scope, async () => {
      if (context.socket.isConnected()) await this.collectClaims({ hasPulled: false });
    });
  }

  async addCode(code: string, prekeySecrets: Uint8Array): Promise<void> {
    const { database, identityId } = this.context;
    await database.write((transaction) => saveCode(transaction, identityId, code, prekeySecrets));
    this.task.requestAfter(POLL_INTERVAL_MS);
  }

  /** Offline, the code is cancelled at the next connection. A claim that came first still pairs. */
  async cancelCode(code: string): Promise<void> {
    await this.context.database.write((transaction) => markCodeCancelled(transaction, code));
    await this.task.run();
  }

  /**
   * Stores the claims that the relay holds. A contact's claim replaces its session, so it is stored
   * only if the caller has just pulled the envelopes that the session can open.
   */
  collectClaims({ hasPulled }: { hasPulled: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { database, identityId } = this.context;
      for (const storedCode of await database.read((reader) => listCodes(reader, identityId))) {
        if (await this.synchronizeCode(storedCode, hasPulled)) {
          await database.write((transaction) => deleteCode(transaction, storedCode.code));
        } else {
          this.task.requestAfter(POLL_INTERVAL_MS);
        }
      }
    });
  }

  /** Returns whether the code has ended. */
  private async synchronizeCode(
    { code, prekeySecrets, isCancelled }: StoredCode,
    hasPulled: boolean,
  ) {
    const { http } = this.context;
    try {
      if (prekeySecrets) {
        if (isCancelled && (await this.cancelOnRelay(code))) return true;
        const { state, joiner, expiresAt } = await http.getCode(code);
        if (!joiner) return state === 'expired';
        if (!hasPulled && (await this.isContact(joiner))) {
          this.events.emit('pullRequired');
          return false;
        }
        await this.storeClaim({ code, joiner, expiresAt }, prekeySecrets);
      }
      await http.collectClaim(code);
      return true;
    } catch (error) {
      // A joiner whose key is unusable is never collected, so the relay purges its pairing.
      if (hasRelayErrorCode(error, 'code_not_found') || error instanceof HandshakeError) {
        return true;
      }
      throw error;
    }
  }

  /** Returns false if the code has already been claimed. */
  private async cancelOnRelay(code: string): Promise<boolean> {
    try {
      await this.context.http.cancelCode(code);
      return true;
    } catch (error) {
      if (hasRelayErrorCode(error, 'code_already_used')) return false;
      throw error;
    }
  }

  private async isContact({ publicKey }: Peer): Promise<boolean> {
    const { database, identityId } = this.context;
    const parties = { identityId, deviceId: deriveDeviceId(decodeBase64(publicKey)) };
    return (await database.read((reader) => findSettingsByDevice(reader, parties))) !== null;
  }

  private async storeClaim(
    { code, joiner, expiresAt }: Claim,
    prekeySecrets: Uint8Array,
  ): Promise<void> {
    const { identity } = this;
    const { database, events } = this.context;
    const peerPublicKey = decodeBase64(joiner.publicKey);
    const session = createInitiatorSession(identity, peerPublicKey, prekeySecrets);
    const contactId = await database.write(async (transaction) => {
      await saveCode(transaction, identity.deviceId, code, null);
      return storePairing(transaction, identity, {
        peerPublicKey,
        peerNickname: joiner.nickname,
        session,
        bundleHash: null,
        // The relay does not say when the claim came. The joiner's first envelope will.
        pairedAt: Math.min(transaction.now, expiresAt),
      });
    });
    events.emit('paired', { contactId, code });
  }
}
