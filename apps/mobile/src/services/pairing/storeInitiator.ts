import { sha256 } from 'js-sha256';

import type { ClaimResponse } from '../../api/types';
import { createJoinerSession, verifyInitiatorKeys } from '../../crypto/handshake';
import { deriveInvitationKey } from '../../crypto/invitationKeys';
import { deriveDeviceId, type Identity } from '../../crypto/keys';
import { findSettingsByDevice } from '../../db/contactRepository';
import { deletePendingClaim, type PendingClaim } from '../../db/pendingClaimRepository';
import { findContactIdByBundle } from '../../db/sessionRepository';
import { decodeBase64 } from '../../model/encoding';
import { isInvitation, type PairingOffer } from '../../model/invitation';
import { PairingError } from '../../model/pairingCode';
import type { IdentityContext } from '../context';
import { enqueueControl } from '../outbox/enqueue';
import { storePairing } from './storePairing';

export interface ClaimResult {
  contactId: string;
  wasAlreadyPaired: boolean;
}

interface JoinerContext extends Pick<IdentityContext, 'database' | 'http'> {
  identity: Identity;
  pullEnvelopes(): Promise<void>;
}

export function assertOfferedBy({ initiatorId }: PairingOffer, deviceId: string): void {
  if (initiatorId !== null && initiatorId !== deviceId) throw new PairingError('keyMismatch');
}

/** Checks the relay's response to `claim`, and replaces the pending claim with a contact. */
export async function storeInitiator(
  { database, http, identity, pullEnvelopes }: JoinerContext,
  claim: PendingClaim,
  initiator: ClaimResponse,
): Promise<ClaimResult> {
  const publicKey = decodeBase64(initiator.publicKey);
  const deviceId = deriveDeviceId(publicKey);
  assertOfferedBy(claim.offer, deviceId);

  const prekeyBundle = decodeBase64(initiator.prekeyBundle);
  const signingKey = decodeBase64(initiator.signingKey);
  // This and createJoinerSession each block the UI, so the database read comes between them.
  const initiatorKeys = verifyInitiatorKeys({ publicKey, signingKey, prekeyBundle });

  const parties = { identityId: identity.deviceId, deviceId };
  const bundleHash = sha256(prekeyBundle);
  const pairedId = await database.read((reader) =>
    findContactIdByBundle(reader, parties, bundleHash),
  );
  if (pairedId !== null) {
    await database.write((transaction) => deletePendingClaim(transaction, claim));
    return { contactId: pairedId, wasAlreadyPaired: true };
  }

  // The new session cannot open what the peer sent with the previous one. If the pull fails, the
  // claim stays pending.
  const previousContact = await database.read((reader) => findSettingsByDevice(reader, parties));
  if (previousContact) await pullEnvelopes();

  const invitation = isInvitation(claim.offer) ? claim.offer : undefined;
  const invitationKey = invitation && deriveInvitationKey(invitation.secret);
  const session = createJoinerSession(identity, initiatorKeys, invitationKey);
  const result = await database.write(async (transaction) => {
    const contactId = await storePairing(transaction, identity, {
      peerPublicKey: publicKey,
      peerNickname: (invitation ?? initiator).nickname,
      session,
      bundleHash,
      pairedAt: transaction.now,
    });
    const nickname = (invitation && claim.nickname) ?? undefined;
    await enqueueControl(transaction, contactId, { kind: 'sessionInit', nickname });
    await deletePendingClaim(transaction, claim);
    return { contactId, wasAlreadyPaired: false };
  });
  // If this fails, the relay erases the initiator's nickname with the code instead.
  if (!invitation) http.confirmClaim(claim.code).catch(() => undefined);
  return result;
}
