import { sha256 } from 'js-sha256';

import { RelayError } from '../../api/relayError';
import type { ClaimResponse } from '../../api/types';
import { createJoinerSession, verifyInitiatorKeys } from '../../crypto/handshake';
import { deriveDeviceId, type Identity } from '../../crypto/keys';
import { findSettingsByDevice } from '../../db/contactRepository';
import { findContactIdByBundle } from '../../db/sessionRepository';
import { decodeBase64, encodeBase64 } from '../../model/encoding';
import { PairingError, type Invitation } from '../../model/pairingCode';
import type { IdentityContext } from '../context';
import { enqueueControl } from '../outbox/enqueue';
import { storePairing } from './storePairing';

export interface ClaimResult {
  contactId: string;
  wasAlreadyPaired: boolean;
}

interface ClaimContext extends Pick<IdentityContext, 'database' | 'http'> {
  identity: Identity;
  pullEnvelopes(): Promise<void>;
}

/** The joiner's side of pairing. */
export async function claimCode(
  context: ClaimContext,
  invitation: Invitation,
  nickname: string | null,
): Promise<ClaimResult> {
  const { database, http, identity } = context;
  const sendClaim = () =>
    http.claimCode(invitation.code, { publicKey: encodeBase64(identity.publicKey), nickname });

  try {
    return await storeInitiator(context, invitation, await sendClaim());
  } catch (error) {
    const isPaired = error instanceof RelayError && error.code === 'already_paired';
    if (!isPaired || error.deviceId === null) throw error;

    const { deviceId } = error;
    assertInvitedBy(invitation, deviceId);
    const parties = { identityId: identity.deviceId, deviceId };
    const contact = await database.read((reader) => findSettingsByDevice(reader, parties));
    if (contact && !contact.hasEnded) return { contactId: contact.id, wasAlreadyPaired: true };

    // The relay holds a pairing for which this device has no usable session.
    await http.deletePairing(deviceId);
    return storeInitiator(context, invitation, await sendClaim());
  }
}

function assertInvitedBy({ initiatorId }: Invitation, deviceId: string): void {
  if (initiatorId !== null && initiatorId !== deviceId) throw new PairingError('keyMismatch');
}

async function storeInitiator(
  { database, http, identity, pullEnvelopes }: ClaimContext,
  invitation: Invitation,
  initiator: ClaimResponse,
): Promise<ClaimResult> {
  const publicKey = decodeBase64(initiator.publicKey);
  const deviceId = deriveDeviceId(publicKey);
  assertInvitedBy(invitation, deviceId);

  const prekeyBundle = decodeBase64(initiator.prekeyBundle);
  const signingKey = decodeBase64(initiator.signingKey);
  // This and createJoinerSession each block the UI, so the database read comes between them.
  const initiatorKeys = verifyInitiatorKeys({ publicKey, signingKey, prekeyBundle });

  const parties = { identityId: identity.deviceId, deviceId };
  const bundleHash = sha256(prekeyBundle);
  const pairedId = await database.read((reader) =>
    findContactIdByBundle(reader, parties, bundleHash),
  );
  if (pairedId !== null) return { contactId: pairedId, wasAlreadyPaired: true };

  // The new session cannot open what the peer sent with the previous one. If the pull fails, the
  // same code can be claimed again.
  const previous = await database.read((reader) => findSettingsByDevice(reader, parties));
  if (previous) await pullEnvelopes();

  const session = createJoinerSession(identity, initiatorKeys);
  const result = await database.write(async (transaction) => {
    const contactId = await storePairing(transaction, identity, {
      peerPublicKey: publicKey,
      peerNickname: initiator.nickname,
      session,
      bundleHash,
      pairedAt: transaction.now,
    });
    await enqueueControl(transaction, contactId, { kind: 'sessionInit' });
    return { contactId, wasAlreadyPaired: false };
  });
  // If this fails, the relay erases the initiator's nickname with the code instead.
  http.confirmClaim(invitation.code).catch(() => undefined);
  return result;
}
