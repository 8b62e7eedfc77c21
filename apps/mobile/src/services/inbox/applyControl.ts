import { shortenPairing } from '../../db/contactRepository';
import { deleteEarlyReaction } from '../../db/earlyReactionRepository';
import { confirmEdit } from '../../db/editRepository';
import { cancelDeferral } from '../../db/mediaDeletionRepository';
import { queueRelayMediaDeletion } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import {
  deleteMessages,
  setOutgoingOpened,
  setOutgoingStatus,
  setReadAt,
} from '../../db/messageRepository';
import { setAwaitedNickname } from '../../db/pairingStateRepository';
import { insertTombstones } from '../../db/tombstoneRepository';
import type { Transaction } from '../../db/transaction';
import { clampSentAt } from '../../model/expiry';
import type { MessageKey } from '../../model/message';
import { sanitizePeerNickname } from '../../model/nickname';
import { TIMER_DURATIONS_MS } from '../../model/timer';
import {
  confirmDeletionNotice,
  confirmExpiredDeliveries,
  deleteExpiryNotices,
  replacePairingExpiryNotice,
} from '../messages/notices';
import type { Control } from '../envelopes/payloads';
import { enqueueControl, repeatPendingEdits } from '../outbox/enqueue';
import { applyEdit } from './applyEdit';
import { applyReaction } from './applyReaction';
import { updateResentMessage } from './storeIncomingMessage';

const MAX_PAIRING_LIFETIME_MS = TIMER_DURATIONS_MS['7d'];

/** A control message affects only the conversation with `contactId`, its sender. */
export async function applyControl(
  transaction: Transaction,
  contactId: string,
  control: Control,
): Promise<void> {
  switch (control.kind) {
    case 'sessionInit':
      // Decrypting it has already activated the session.
      return setAwaitedNickname(
        transaction,
        contactId,
        sanitizePeerNickname(control.nickname ?? null),
      );
    case 'delivered':
    case 'read':
      return applyReceipt(transaction, contactId, control);
    case 'deleteRequest':
      return applyDeleteRequest(transaction, { contactId, id: control.targetId });
    case 'deleteAck':
      return confirmDeletionNotice(transaction, { contactId, id: control.targetId });
    case 'mediaAck':
      await cancelDeferral(transaction, contactId, control.mediaId);
      return queueRelayMediaDeletion(transaction, contactId, control.mediaId);
    case 'reaction':
      return applyReaction(transaction, contactId, control);
    case 'edit':
      return applyEditControl(transaction, { contactId, id: control.targetId }, control);
    case 'editAck':
      return confirmEdit(transaction, { contactId, id: control.targetId }, control.revision);
    case 'connectionExpiry':
      return applyPairingExpiry(transaction, contactId, control.expiresAt);
  }
}

async function applyReceipt(
  transaction: Transaction,
  contactId: string,
  receipt: Extract<Control, { ids: string[] }>,
): Promise<void> {
  const { ids } = receipt;
  const updatedIds = await setOutgoingStatus(transaction, contactId, ids, receipt.kind);
  // A `failed` message can get a receipt, and then no resend will include its edit.
  await repeatPendingEdits(transaction, contactId, updatedIds);
  if (receipt.kind === 'delivered') return confirmExpiredDeliveries(transaction, contactId, ids);

  await deleteExpiryNotices(transaction, contactId, ids);
  const { now } = transaction;
  if (receipt.readAt === null) {
    await setOutgoingOpened(transaction, contactId, ids, Math.min(receipt.openedAt ?? now, now));
  } else {
    const readAt = Math.min(receipt.readAt, now);
    await setReadAt(transaction, contactId, ids, { direction: 'out', readAt });
  }
}

async function applyEditControl(
  transaction: Transaction,
  key: MessageKey,
  control: Extract<Control, { kind: 'edit' }>,
): Promise<void> {
  await updateResentMessage(transaction, key, clampSentAt(control.sentAt, transaction.now));
  await applyEdit(transaction, key, control);
}

async function applyDeleteRequest(transaction: Transaction, key: MessageKey): Promise<void> {
  const { contactId, id } = key;
  if ((await findMessage(transaction, key))?.direction === 'out') return;
  await deleteMessages(transaction, contactId, [id]);
  await deleteExpiryNotices(transaction, contactId, [id]);
  // The request can arrive before its target.
  await insertTombstones(transaction, contactId, [id]);
  await deleteEarlyReaction(transaction, key);
  await enqueueControl(transaction, contactId, { kind: 'deleteAck', targetId: id });
}

async function applyPairingExpiry(
  transaction: Transaction,
  contactId: string,
  requestedExpiresAt: number,
): Promise<void> {
  const expiresAt = Math.min(requestedExpiresAt, transaction.now + MAX_PAIRING_LIFETIME_MS);
  if (await shortenPairing(transaction, contactId, expiresAt)) {
    await replacePairingExpiryNotice(transaction, contactId, 'in');
  }
}
