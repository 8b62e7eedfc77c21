import { v4 as generateUuid } from 'uuid';

import { sealEnvelope } from '../../crypto/envelope';
import { canEncrypt } from '../../crypto/session';
import { findPeerDeviceId } from '../../db/contactRepository';
import { saveDeletionRequest } from '../../db/deletionRequestRepository';
import { findMediaWithSecrets } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import { saveEnvelope, type OutboxEntry, type SealedEntry } from '../../db/outboxRepository';
import type { Reader, Transaction } from '../../db/transaction';
import { encodeUtf8 } from '../../model/encoding';
import { deserializeControl, encodeMessage } from '../envelopes/payloads';
import type { SessionCache } from '../envelopes/sessionStore';

/**
 * Encrypts a queued entry and stores its envelope. The caller saves `sessions` in the same
 * transaction. Returns null if the session cannot encrypt yet.
 */
export async function sealEntry(
  transaction: Transaction,
  sessions: SessionCache,
  deviceId: string,
  entry: OutboxEntry,
): Promise<SealedEntry | null> {
  if (entry.state === 'sealed') return entry;

  const session = await sessions.get(entry.contactId);
  const content = await readContent(transaction, entry);
  const peerId = await findPeerDeviceId(transaction, entry.contactId);
  if (!session || !canEncrypt(session) || !content || !peerId) return null;

  const metadata = {
    from: deviceId,
    to: peerId,
    id: generateUuid(),
    sentAt: content.sentAt,
  };
  const sealed = sealEnvelope(session, metadata, content.plaintext);
  sessions.set(entry.contactId, sealed.session);
  const envelope = JSON.stringify(sealed.envelope);
  await saveEnvelope(transaction, entry.position, envelope);
  const control = entry.kind === 'control' ? deserializeControl(entry.control) : null;
  if (control?.kind === 'deleteRequest') {
    const target = { contactId: entry.contactId, id: control.targetId };
    await saveDeletionRequest(transaction, target, metadata);
  }
  return { ...entry, state: 'sealed', envelope };
}

async function readContent(reader: Reader, entry: OutboxEntry) {
  if (entry.kind !== 'message') return { plaintext: encodeUtf8(entry.control), sentAt: reader.now };

  const message = await findMessage(reader, { contactId: entry.contactId, id: entry.messageId });
  if (!message) return null;
  const media = message.media && (await findMediaWithSecrets(reader, message));
  return { plaintext: encodeMessage(message, media), sentAt: message.sentAt };
}
