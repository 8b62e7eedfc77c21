import { v4 as generateUuid } from 'uuid';

import { computeSafetyFingerprint, deriveDeviceId, type Identity } from '../../crypto/keys';
import type { Session } from '../../crypto/session';
import {
  deleteContact,
  findContactIdByDevice,
  findSettingsByDevice,
  upsertContact,
} from '../../db/contactRepository';
import { limitMessageDeadlines } from '../../db/expiryRepository';
import { setMediaState } from '../../db/mediaRepository';
import { listMessagesByStatus } from '../../db/messageQueries';
import {
  deleteMessageEntry,
  deleteOutboxEntry,
  discardEnvelopes,
  listControlEntries,
} from '../../db/outboxRepository';
import { setBundleHash } from '../../db/sessionRepository';
import type { Transaction } from '../../db/transaction';
import { deletePendingUnpair, findRemovedContactId } from '../../db/unpairRepository';
import type { PairingParties } from '../../model/contact';
import { sanitizePeerNickname } from '../../model/nickname';
import { deserializeControl, type Control } from '../envelopes/payloads';
import { saveSession } from '../envelopes/sessionStore';
import { deletePairingExpiryNotice } from '../messages/notices';
import { enqueueControl, repeatMessage, repeatPendingEdits } from '../outbox/enqueue';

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
  const parties = {
    identityId: identity.deviceId,
    deviceId: deriveDeviceId(pairing.peerPublicKey),
  };
  const previousContact = await findSettingsByDevice(transaction, parties);
  const contactId = previousContact?.id ?? generateUuid();
  const deletionRequests = previousContact ? [] : await deleteRemovedContact(transaction, parties);

  await upsertContact(transaction, {
    ...parties,
    id: contactId,
    nickname: sanitizePeerNickname(pairing.peerNickname),
    fingerprint: computeSafetyFingerprint(identity.publicKey, pairing.peerPublicKey),
    pairedAt: pairing.pairedAt,
  });
  await saveSession(transaction, contactId, pairing.session);
  await setBundleHash(transaction, contactId, pairing.bundleHash);
  for (const request of deletionRequests) await enqueueControl(transaction, contactId, request);
  if (previousContact?.pairingExpiresAt) {
    await dropPairingDeadline(transaction, contactId, previousContact.pairingExpiresAt);
  }
  if (previousContact) await requeueForNewSession(transaction, contactId);
  return contactId;
}

/** Deletes the rows of a removed or expired contact, and returns its unsent deletion requests. */
async function deleteRemovedContact(
  transaction: Transaction,
  parties: PairingParties,
): Promise<Control[]> {
  const expiredId = await findContactIdByDevice(transaction, parties);
  const removedId = expiredId ?? (await findRemovedContactId(transaction, parties));
  if (removedId === null) return [];

  const entries = await listControlEntries(transaction, removedId);
  await deletePendingUnpair(transaction, removedId);
  await deleteContact(transaction, removedId);
  return entries
    .map(({ control }) => deserializeControl(control))
    .filter(({ kind }) => kind === 'deleteRequest');
}

/** The previous pairing's deadline still deletes its own messages, and nothing else. */
async function dropPairingDeadline(
  transaction: Transaction,
  contactId: string,
  expiresAt: number,
): Promise<void> {
  await limitMessageDeadlines(transaction, contactId, expiresAt);
  await deletePairingExpiryNotice(transaction, contactId);
  for (const { control, position } of await listControlEntries(transaction, contactId)) {
    const { kind } = deserializeControl(control);
    if (kind === 'connectionExpiry') await deleteOutboxEntry(transaction, position);
  }
}

/**
 * The peer cannot open what the previous session sealed, even if the relay accepted it, and the
 * relay deleted the fragments with the previous pairing.
 */
async function requeueForNewSession(transaction: Transaction, contactId: string): Promise<void> {
  await discardEnvelopes(transaction, contactId);
  for (const message of await listMessagesByStatus(transaction, contactId, ['pending', 'sent'])) {
    if (message.media) {
      await deleteMessageEntry(transaction, message);
      await setMediaState(transaction, message, 'uploading');
    } else {
      await repeatMessage(transaction, message);
    }
  }
  await repeatPendingEdits(transaction, contactId);
}
