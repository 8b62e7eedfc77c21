import { v4 as generateUuid } from 'uuid';

import { computeSafetyFingerprint, deriveDeviceId, type Identity } from '../../crypto/keys';
import type { Session } from '../../crypto/session';
import {
  deleteContact,
  findContactIdByDevice,
  findSettingsByDevice,
  upsertContact,
} from '../../db/contactRepository';
import { listPendingMessages } from '../../db/messageQueries';
import { deleteContactEntries, discardEnvelopes } from '../../db/outboxRepository';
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
  const deviceId = deriveDeviceId(pairing.peerPublicKey);
  const previous = await findSettingsByDevice(transaction, deviceId);
  const contactId = previous?.id ?? generateUuid();
  if (!previous) await deleteExpiredContact(transaction, deviceId);
  await deletePendingUnpair(transaction, deviceId);

  await upsertContact(transaction, {
    id: contactId,
    deviceId,
    nickname: sanitizePeerNickname(pairing.peerNickname),
    fingerprint: computeSafetyFingerprint(identity.publicKey, pairing.peerPublicKey),
  });
  await saveSession(transaction, contactId, pairing.session);
  await setBundleHash(transaction, contactId, pairing.bundleHash);
  if (previous) await requeueForNewSession(transaction, contactId, previous.pairingExpiresAt);
  return contactId;
}

/** An expired pairing that has not been swept yet passes nothing on to a new one. */
async function deleteExpiredContact(transaction: Transaction, deviceId: string): Promise<void> {
  const contactId = await findContactIdByDevice(transaction, deviceId);
  if (contactId === null) return;
  await deleteContactEntries(transaction, contactId);
  await deleteContact(transaction, contactId);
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
