import { Mutex } from 'async-mutex';
import mitt from 'mitt';

import { hasRelayErrorCode } from '../../api/relayError';
import type { Peer } from '../../api/types';
import { HandshakeError } from '../../crypto/errors';
import { deriveDeviceId, type Identity } from '../../crypto/keys';
import { findSettingsByDevice } from '../../db/contactRepository';
import {
  deleteCode,
  insertCode,
  isAwaitingFirstFrame,
  listCodes,
  markCodeCancelled,
  markCodeFailed,
  type CodeRow,
  type OpenCodeRow,
} from '../../db/pairingRepository';
import { decodeBase64 } from '../../model/encoding';
import { HOUR_MS, MINUTE_MS } from '../../model/timer';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';
import { storeJoiner } from './storeJoiner';

/**
 * Polling detects a claim whose `code:claimed` event was lost, and the expiry after which the
 * secrets are erased.
 */
const POLL_INTERVALS_MS = { code: MINUTE_MS, invitation: HOUR_MS };

/** `waiting`: the row stays. `ended`: it can be deleted. */
type CodeOutcome = 'waiting' | 'ended';

type ClaimCollectorContext = Pick<
  IdentityContext,
  'clock' | 'database' | 'events' | 'http' | 'identityId' | 'scope' | 'socket'
>;

/** Tracks one identity's codes and invitations until each has been collected or has ended. */
export class ClaimCollector {
  /** `pullRequired`: a claim waits, because it would replace a session. */
  readonly events = mitt<{ pullRequired: undefined }>();

  private readonly mutex = new Mutex();
  private readonly task: BackgroundTask;

  constructor(
    private readonly context: ClaimCollectorContext,
    private readonly identity: Identity,
  ) {
    const { database, identityId, scope, socket } = context;
    this.task = new BackgroundTask(scope, async () => {
      if (socket.isConnected()) await this.collectClaims({ hasPulled: false });
    });
    scope.addCleanup(
      database.onCommit(['sessionActivated'], ({ senderIds }) => {
        if (senderIds.has(identityId)) this.task.request();
      }),
    );
  }

  async addCode(row: Parameters<typeof insertCode>[1]): Promise<void> {
    await this.context.database.write((transaction) => insertCode(transaction, row));
    this.task.requestAfter(POLL_INTERVALS_MS.code);
  }

  /**
   * From the commit on, the code yields no contact. The request is sent now or at the next
   * connection.
   */
  async cancelCode(code: string): Promise<void> {
    await this.context.database.writeUsingReserve((transaction) =>
      markCodeCancelled(transaction, code),
    );
    await this.task.run();
  }

  /**
   * Stores the claims that the relay holds. A contact's claim replaces its session, so it is stored
   * only if the caller has just pulled the envelopes that the session can open.
   */
  collectClaims({ hasPulled }: { hasPulled: boolean }): Promise<void> {
    return this.mutex.runExclusive(async () => {
      const { database, identityId } = this.context;
      const intervalsMs: number[] = [];
      for (const row of await database.read((reader) => listCodes(reader, identityId))) {
        if ((await this.synchronizeCode(row, hasPulled)) === 'ended') {
          await database.write((transaction) => deleteCode(transaction, row.code));
        } else {
          intervalsMs.push(POLL_INTERVALS_MS[row.kind]);
        }
      }
      if (intervalsMs.length > 0) this.task.requestAfter(Math.min(...intervalsMs));
    });
  }

  private async synchronizeCode(row: CodeRow, hasPulled: boolean): Promise<CodeOutcome> {
    try {
      switch (row.state) {
        case 'open':
          return await this.readClaim(row, hasPulled);
        case 'claimed':
          return await this.collectClaim(row.code);
        case 'cancelled':
          return await this.cancelOnRelay(row.code);
        case 'failed':
          return this.hasExpired(row) ? 'ended' : 'waiting';
      }
    } catch (error) {
      if (!hasRelayErrorCode(error, 'code_not_found')) throw error;
      return row.state === 'open' ? this.failCode(row) : 'ended';
    }
  }

  private async readClaim(row: OpenCodeRow, hasPulled: boolean): Promise<CodeOutcome> {
    const { http } = this.context;
    const { state, joiner, proof, expiresAt } = await http.getCode(row.code);
    if (!joiner) return state === 'expired' ? 'ended' : 'waiting';
    if (!hasPulled && (await this.isContact(joiner))) {
      this.events.emit('pullRequired');
      return 'waiting';
    }
    try {
      await storeJoiner(this.context, this.identity, row, { joiner, proof, expiresAt });
      return 'waiting';
    } catch (error) {
      if (!(error instanceof HandshakeError)) throw error;
      await this.cancelOnRelay(row.code);
      return this.failCode(row);
    }
  }

  /**
   * Until it is collected, the relay keeps the claim for a joiner whose response was lost, and ends
   * the pairing after 7 days if that joiner never reconnects.
   */
  private async collectClaim(code: string): Promise<CodeOutcome> {
    const { database, http } = this.context;
    if (await database.read((reader) => isAwaitingFirstFrame(reader, code))) return 'waiting';
    await http.collectClaim(code);
    return 'ended';
  }

  /** If the code has been claimed, ends the pairing that the claim created. */
  private async cancelOnRelay(code: string): Promise<CodeOutcome> {
    const { http } = this.context;
    try {
      await http.cancelCode(code);
    } catch (error) {
      if (!hasRelayErrorCode(error, 'code_already_used')) throw error;
      const { joiner } = await http.getCode(code);
      if (joiner) await http.deletePairing(joiner.deviceId);
    }
    return 'ended';
  }

  /** An invitation stays listed as `failed`, so that its creator sees the failure. */
  private async failCode(row: CodeRow): Promise<CodeOutcome> {
    if (row.kind === 'code' || this.hasExpired(row)) return 'ended';
    await this.context.database.write((transaction) => markCodeFailed(transaction, row.code));
    return 'waiting';
  }

  private hasExpired({ expiresAt }: CodeRow): boolean {
    return expiresAt <= this.context.clock.getTime();
  }

  private async isContact({ publicKey }: Peer): Promise<boolean> {
    const { database, identityId } = this.context;
    const parties = { identityId, deviceId: deriveDeviceId(decodeBase64(publicKey)) };
    return (await database.read((reader) => findSettingsByDevice(reader, parties))) !== null;
  }
}
