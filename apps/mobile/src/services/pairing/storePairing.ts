import { v4 as generateUuid } from 'uuid';

import { computeSafetyFingerprint, deriveDeviceId, type Identity } from '../../crypto/keys';
import type { Session } from '../../crypto/session';
import {
  deleteContact,
  findContactIdByDevice,
  findSettingsByDevice,
  upsertContact,
} from '../../db/contactRepository';
import { setMediaState } from '../../db/mediaRepository';
import { listMessagesByStatus } from '../../db/messageQueries';
import {
  deleteMessageEntry,
  discardEnvelopes,
  listControlEntries,
} from '../../db/outboxRepository';
import { setBundleHash } from '../../db/sessionRepository';
import type { Transaction } from '../../db/transaction';
import { deletePendingUnpair, findRemovedContactId } from '../../db/unpairRepository';
import { sanitizePeerNickname } from '../../model/nickname';
import { deserializeControl } from '../envelopes/payloads';
import { saveSession } from '../envelopes/sessionStore';
import { enqueueControl, repeatMessage } from '../outbox/enqueue';

export interface Pairing {
  peerPublicKey: Uint8Array;
  peerNickname: string | null;
  session: Session;
  /** Null on the initiator's side. */
  bundleHash: string | null;
  pairedAt: number;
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
  if (!previous) await replaceRemovedContact(transaction, deviceId, contactId);

  await upsertContact(transaction, {
    id: contactId,
    deviceId,
    nickname: sanitizePeerNickname(pairing.peerNickname),
    fingerprint: computeSafetyFingerprint(identity.publicKey, pairing.peerPublicKey),
    pairedAt: pairing.pairedAt,
  });
  await saveSession(transaction, contactId, pairing.session);
  await setBundleHash(transaction, contactId, pairing.bundleHash);
  if (previous) await requeueForNewSession(transaction, contactId, previous.pairingExpiresAt);
  return contactId;
}

/** A contact that was removed, or has expired, passes on only its unsent deletion requests. */
async function replaceRemovedContact(
  transaction: Transaction,
  deviceId: string,
  contactId: string,
): Promise<void> {
  const expiredId = await findContactIdByDevice(transaction, deviceId);
  const removedId = expiredId ?? (await findRemovedContactId(transaction, deviceId));
  if (removedId === null) return;

  for (const entry of await listControlEntries(transaction, removedId)) {
    const control = deserializeControl(entry.control);
    if (control.kind === 'deleteRequest') await enqueueControl(transaction, contactId, control);
  }
  await deletePendingUnpair(transaction, removedId);
  await deleteContact(transaction, removedId);
}

/**
 * The peer cannot open what the previous session sealed, even if the relay accepted it, and the
 * relay deleted the fragments with the previous pairing.
 */
async function requeueForNewSession(
  transaction: Transaction,
  contactId: string,
  expiresAt: number | null,
): Promise<void> {
  await discardEnvelopes(transaction, contactId);
  for (const message of await listMessagesByStatus(transaction, contactId, ['pending', 'sent'])) {
    if (message.media) {
      await deleteMessageEntry(transaction, message);
      await setMediaState(transaction, message, 'uploading');
    } else {
      await repeatMessage(transaction, message);
    }
  }
  if (expiresAt !== null) {
    await enqueueControl(transaction, contactId, { kind: 'connectionExpiry', expiresAt });
  }
}
