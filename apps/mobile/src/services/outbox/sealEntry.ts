import { randomBytes } from '@noble/hashes/utils.js';
import { v4 as generateUuid } from 'uuid';

import { sealEnvelope } from '../../crypto/envelope';
import { canEncrypt } from '../../crypto/session';
import { findParties } from '../../db/contactRepository';
import { saveDeletionRequest } from '../../db/deletionRequestRepository';
import { findMediaWithSecrets } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import { saveEnvelope, type OutboxEntry, type SealedEntry } from '../../db/outboxRepository';
import type { Reader, Transaction } from '../../db/transaction';
import { encodeUtf8 } from '../../model/encoding';
import { MINUTE_MS } from '../../model/timer';
import { deserializeControl, encodeEdit, encodeMessage, type Control } from '../envelopes/payloads';
import type { SessionCache } from '../envelopes/sessionStore';

const MAX_CONTROL_BACKDATING_MS = 10 * MINUTE_MS;

/**
 * Encrypts a queued entry and stores its envelope. The caller saves `sessions` in the same
 * transaction. Returns null if the session cannot encrypt yet.
 */
export async function sealEntry(
  transaction: Transaction,
  sessions: SessionCache,
  entry: OutboxEntry,
): Promise<SealedEntry | null> {
  if (entry.state === 'sealed') return entry;

  const session = await sessions.get(entry.contactId);
  const content = await readContent(transaction, entry);
  const parties = await findParties(transaction, entry.contactId);
  if (!session || !canEncrypt(session) || !content || !parties) return null;

  const metadata = {
    from: parties.identityId,
    to: parties.deviceId,
    id: generateUuid(),
    sentAt: content.sentAt,
  };
  const sealResult = sealEnvelope(session, metadata, content.plaintext);
  sessions.set(entry.contactId, sealResult.session);
  const envelope = JSON.stringify(sealResult.envelope);
  await saveEnvelope(transaction, entry.position, envelope);
  const control = entry.kind === 'control' ? deserializeControl(entry.control) : null;
  if (control?.kind === 'deleteRequest') {
    const target = { contactId: entry.contactId, id: control.targetId };
    await saveDeletionRequest(transaction, target, metadata);
  }
  return { ...entry, state: 'sealed', envelope };
}

async function readContent(reader: Reader, entry: OutboxEntry) {
  if (entry.kind !== 'message') {
    const { kind } = deserializeControl(entry.control);
    return { plaintext: encodeUtf8(entry.control), sentAt: createControlSentAt(kind, reader.now) };
  }

  const message = await findMessage(reader, { contactId: entry.contactId, id: entry.messageId });
  if (!message) return null;
  // Until the peer has the message, an edit is sent as the message itself, so it needs no target.
  const isDelivered = message.status === 'delivered' || message.status === 'read';
  if (isDelivered && message.revision > 0) {
    return { plaintext: encodeEdit(message), sentAt: createControlSentAt('edit', reader.now) };
  }
  const media = message.media && (await findMediaWithSecrets(reader, message));
  return { plaintext: encodeMessage(message, media), sentAt: message.sentAt };
}

/**
 * A phone that connects seals receipts for all its identities at once, and `sentAt` is not
 * encrypted, so the true time would link them. Only `sessionInit` needs it, to date the pairing.
 */
function createControlSentAt(kind: Control['kind'], now: number): number {
  if (kind === 'sessionInit') return now;
  // Math.random is predictable, so its outputs would link the identities too.
  const randomValue = new DataView(randomBytes(4).buffer).getUint32(0);
  return Math.max(0, now - (randomValue % MAX_CONTROL_BACKDATING_MS));
}
