import { v4 as generateUuid } from 'uuid';

import type { Envelope } from '../../api/types';
import { sealEnvelope } from '../../crypto/envelope';
import { canEncrypt } from '../../crypto/session';
import { findPeerDeviceId } from '../../db/contactRepository';
import { findMediaWithSecrets } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import { saveEnvelope, type OutboxEntry } from '../../db/outboxRepository';
import type { Reader, Transaction } from '../../db/transaction';
import { encodeUtf8 } from '../../model/encoding';
import { encodeMessage } from '../envelopes/payloads';
import type { SessionCache } from '../envelopes/sessionStore';

/**
 * Returns the entry's stored envelope, or encrypts and stores one. The caller saves `sessions` in
 * the same transaction. Returns null if the session cannot encrypt yet.
 */
export async function sealEntry(
  transaction: Transaction,
  sessions: SessionCache,
  deviceId: string,
  entry: OutboxEntry,
): Promise<Envelope | null> {
  if (entry.envelope !== null) return JSON.parse(entry.envelope);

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
  await saveEnvelope(transaction, entry.position, JSON.stringify(sealed.envelope));
  return sealed.envelope;
}

async function readContent(reader: Reader, { contactId, messageId, control }: OutboxEntry) {
  if (control !== null) return { plaintext: encodeUtf8(control), sentAt: reader.now };

  const message = messageId && (await findMessage(reader, { contactId, id: messageId }));
  if (!message) return null;
  const media = message.media && (await findMediaWithSecrets(reader, message));
  return { plaintext: encodeMessage(message, media), sentAt: message.sentAt };
}
