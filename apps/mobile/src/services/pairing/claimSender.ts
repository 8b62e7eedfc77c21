import { sha256 } from 'js-sha256';

import { hasRelayErrorCode, RelayError } from '../../api/relayError';
import type { ClaimResponse } from '../../api/types';
import { HandshakeError } from '../../crypto/errors';
import { deriveClaimProof } from '../../crypto/invitationKeys';
import type { Identity } from '../../crypto/keys';
import { findSettingsByDevice } from '../../db/contactRepository';
import {
  deletePendingClaim,
  listPendingClaims,
  savePendingClaim,
  type PendingClaim,
} from '../../db/pendingClaimRepository';
import { findContactIdByBundle } from '../../db/sessionRepository';
import { decodeBase64, encodeBase64 } from '../../model/encoding';
import { isInvitation } from '../../model/invitation';
import { PairingError } from '../../model/pairingCode';
import { MINUTE_MS, SECOND_MS } from '../../model/timer';
import { BackgroundTask } from '../backgroundTask';
import type { IdentityContext } from '../context';
import { assertOfferedBy, storeInitiator, type ClaimResult } from './storeInitiator';
import type { UnpairQueue } from './unpairQueue';

const FIRST_RETRY_DELAY_MS = SECOND_MS;

/** A request can reach the relay after its timeout, so a newer claim is looked up again. */
const MIN_UNRECORDED_AGE_MS = MINUTE_MS;

type ClaimSenderContext = Pick<
  IdentityContext,
  'database' | 'events' | 'http' | 'identityId' | 'scope' | 'socket'
>;

interface ClaimSenderDependencies {
  identity: Identity;
  unpairQueue: UnpairQueue;
  pullEnvelopes(): Promise<void>;
}

function isKeyMismatch(error: unknown): boolean {
  return error instanceof HandshakeError || error instanceof PairingError;
}

/** The joiner's side of pairing, for one identity. */
export class ClaimSender {
  private readonly task: BackgroundTask;

  constructor(
    private readonly context: ClaimSenderContext,
    private readonly dependencies: ClaimSenderDependencies,
  ) {
    this.task = new BackgroundTask(context.scope, async () => {
      if (context.socket.isConnected()) await this.finishPendingClaims();
    });
  }

  /** Finishes the claims that the relay recorded although their responses never arrived. */
  readonly request = (): void => this.task.request();

  /** The caller pauses the unpair queue. */
  async sendClaim(claim: PendingClaim): Promise<ClaimResult> {
    await this.context.database.write((transaction) => savePendingClaim(transaction, claim));
    try {
      return await this.claimOrFindContact(claim);
    } catch (error) {
      const isRefused = hasRelayErrorCode(error, 'code_not_found', 'code_already_used', 'own_code');
      if (isRefused) await this.endClaim(claim);
      else this.task.requestAfter(FIRST_RETRY_DELAY_MS);
      throw error;
    }
  }

  private async claimOrFindContact(claim: PendingClaim): Promise<ClaimResult> {
    const { database, http, identityId } = this.context;
    try {
      return await this.applyResponse(claim, await this.postClaim(claim));
    } catch (error) {
      const isPaired = error instanceof RelayError && error.code === 'already_paired';
      if (!isPaired || error.deviceId === null) throw error;

      const { deviceId } = error;
      assertOfferedBy(claim.offer, deviceId);
      const parties = { identityId, deviceId };
      const contact = await database.read((reader) => findSettingsByDevice(reader, parties));
      if (contact && !contact.hasEnded) {
        await this.endClaim(claim);
        return { contactId: contact.id, wasAlreadyPaired: true };
      }

      // The relay holds a pairing for which this device has no usable session.
      await http.deletePairing(deviceId);
      return this.applyResponse(claim, await this.postClaim(claim));
    }
  }

  private postClaim({ code, offer, nickname }: PendingClaim): Promise<ClaimResponse> {
    const { http } = this.context;
    const { publicKey } = this.dependencies.identity;
    return isInvitation(offer)
      ? http.claimInvitation(code, {
          proof: encodeBase64(deriveClaimProof(offer.secret, publicKey)),
        })
      : http.claimCode(code, { publicKey: encodeBase64(publicKey), nickname });
  }

  private async applyResponse(claim: PendingClaim, initiator: ClaimResponse): Promise<ClaimResult> {
    try {
      return await storeInitiator({ ...this.context, ...this.dependencies }, claim, initiator);
    } catch (error) {
      // If the withdrawal fails, the claim stays pending and is withdrawn later.
      if (isKeyMismatch(error)) await this.withdrawClaim(claim, initiator).catch(() => undefined);
      throw error;
    }
  }

  /** Ends the pairing that the claim created, which notifies the initiator. */
  private async withdrawClaim(claim: PendingClaim, initiator: ClaimResponse): Promise<void> {
    const { database, http, identityId } = this.context;
    const { deviceId } = initiator;
    const bundleHash = sha256(decodeBase64(initiator.prekeyBundle));
    const contactId = await database.read((reader) =>
      findContactIdByBundle(reader, { identityId, deviceId }, bundleHash),
    );
    // Otherwise an earlier claim of the same code created the pairing.
    if (contactId === null) await http.deletePairing(deviceId);
    await this.endClaim(claim);
  }

  private endClaim(claim: PendingClaim, minAgeMs?: number): Promise<boolean> {
    const { database } = this.context;
    return database.write((transaction) => deletePendingClaim(transaction, claim, minAgeMs));
  }

  private async finishPendingClaims(): Promise<void> {
    const { database, identityId } = this.context;
    const listClaims = () => database.read((reader) => listPendingClaims(reader, identityId));
    if ((await listClaims()).length === 0) return;
    await this.dependencies.unpairQueue.pauseDuring(async () => {
      for (const claim of await listClaims()) await this.finishClaim(claim);
    });
  }

  /** Only reads the claim: one that never reached the relay must not pair without the user. */
  private async finishClaim(claim: PendingClaim): Promise<void> {
    const { events, http } = this.context;
    try {
      const { contactId } = await this.applyResponse(claim, await http.getClaim(claim.code));
      events.emit('claimFinished', { contactId });
    } catch (error) {
      if (isKeyMismatch(error)) return;
      if (!hasRelayErrorCode(error, 'code_not_found')) throw error;
      const hasEnded = await this.endClaim(claim, MIN_UNRECORDED_AGE_MS);
      if (!hasEnded) this.task.requestAfter(MIN_UNRECORDED_AGE_MS);
    }
  }
}
