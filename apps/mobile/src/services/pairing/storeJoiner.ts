import type { Peer } from '../../api/types';
import { HandshakeError } from '../../crypto/errors';
import { createInitiatorSession } from '../../crypto/handshake';
import { deriveInvitationKey, isClaimProofValid } from '../../crypto/invitationKeys';
import type { Identity } from '../../crypto/keys';
import { findCode, markCodeClaimed, type OpenCodeRow } from '../../db/pairingRepository';
import { markContactInvited } from '../../db/pairingStateRepository';
import { decodeBase64 } from '../../model/encoding';
import type { IdentityContext } from '../context';
import { storePairing } from './storePairing';

export interface Claim {
  joiner: Peer;
  proof: string | null;
  expiresAt: number;
}

/**
 * Stores the joiner as a contact, unless the user has cancelled the code in the meantime. Throws
 * HandshakeError if the joiner's key is unusable or its proof is wrong.
 */
export async function storeJoiner(
  { database, events }: Pick<IdentityContext, 'database' | 'events'>,
  identity: Identity,
  { code, prekeySecrets, secret }: OpenCodeRow,
  { joiner, proof, expiresAt }: Claim,
): Promise<void> {
  const peerPublicKey = decodeBase64(joiner.publicKey);
  if (secret !== null && !isClaimProofValid(secret, peerPublicKey, decodeBase64(proof ?? ''))) {
    throw new HandshakeError(new Error('proof does not match the invitation secret'));
  }
  const invitationKey = secret === null ? undefined : deriveInvitationKey(secret);
  const session = createInitiatorSession(identity, peerPublicKey, prekeySecrets, invitationKey);

  const storedId = await database.write(async (transaction) => {
    const row = await findCode(transaction, code);
    if (row?.state !== 'open') return null;
    const contactId = await storePairing(transaction, identity, {
      peerPublicKey,
      peerNickname: row.kind === 'code' ? joiner.nickname : null,
      session,
      bundleHash: null,
      // The relay does not report the claim's time. The joiner's first envelope corrects this.
      pairedAt: Math.min(transaction.now, expiresAt),
    });
    if (row.kind === 'invitation') await markContactInvited(transaction, contactId, row.note);
    await markCodeClaimed(transaction, code, contactId);
    return contactId;
  });
  if (storedId !== null) events.emit('paired', { contactId: storedId, code });
}
