import { computeSafetyFingerprint, deriveDeviceId, type Identity } from '../../crypto/keys';
import type { Session } from '../../crypto/session';
import { deleteContact, findContactSettings, upsertContact } from '../../db/contactRepository';
import { listPendingMessages } from '../../db/messageQueries';
import { discardEnvelopes } from '../../db/outboxRepository';
import { deletePendingUnpair } from '../../db/pairingRepository';
import { setBundleHash } from '../../db/sessionRepository';
import type { Transaction } from '../../db/transaction';
import { sanitizePeerNickname } from '../../model/nickname';
import { enqueueControl, requeueMessage } from '../outbox/enqueue';
import { saveSession } from '../envelopes/sessionStore';

export interface Pairing {
  peerPublicKey: Uint8Array;
  peerNickname: string | null;
  session: Session;
  /** Null on the initiator's side. */
  bundleHash: string | null;
}

/** Creates the contact, or replaces the session of an existing one. Returns the contact's ID. */
export async function storePairing(
  transaction: Transaction,
  identity: Identity,
  pairing: Pairing,
): Promise<string> {
  const contactId = deriveDeviceId(pairing.peerPublicKey);
  const previous = await findContactSettings(transaction, contactId);
  // An expired pairing that has not been swept yet must not pass its deadline on.
  if (!previous) await deleteContact(transaction, contactId);
  await deletePendingUnpair(transaction, contactId);

  await upsertContact(transaction, {
    deviceId: contactId,
    nickname: sanitizePeerNickname(pairing.peerNickname),
    fingerprint: computeSafetyFingerprint(identity.publicKey, pairing.peerPublicKey),
  });
  await saveSession(transaction, contactId, pairing.session);
  await setBundleHash(transaction, contactId, pairing.bundleHash);
  if (previous) await requeueForNewSession(transaction, contactId, previous.pairingExpiresAt);
  return contactId;
}

async function requeueForNewSession(
  transaction: Transaction,
  contactId: string,
  expiresAt: number | null,
): Promise<void> {
  await discardEnvelopes(transaction, contactId);
  for (const message of await listPendingMessages(transaction, contactId)) {
    if (message.media?.state !== 'uploading') await requeueMessage(transaction, message);
  }
  if (expiresAt !== null) {
    await enqueueControl(transaction, contactId, { kind: 'connectionExpiry', expiresAt });
  }
}
