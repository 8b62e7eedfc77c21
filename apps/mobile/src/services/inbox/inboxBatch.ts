import type { Envelope } from '../../api/types';
import { openEnvelope } from '../../crypto/envelope';
import { DecryptionError } from '../../crypto/errors';
import { canEncrypt } from '../../crypto/session';
import { findSettingsByDevice, updateContact } from '../../db/contactRepository';
import { recordQuoteChanges } from '../../db/messageRepository';
import { activateSession } from '../../db/sessionRepository';
import type { Transaction } from '../../db/transaction';
import { groupIdsByContact, type MessageKey } from '../../model/message';
import { parsePayload } from '../envelopes/payloads';
import { enqueueReceipts } from '../outbox/enqueue';
import { SessionCache } from '../envelopes/sessionStore';
import { applyControl } from './applyControl';
import { storeIncomingMessage } from './storeIncomingMessage';

/** Applies envelopes in one transaction, with their ratchet states and receipts. */
export class InboxBatch {
  private readonly sessions: SessionCache;
  private readonly newMessages: MessageKey[] = [];

  constructor(private readonly transaction: Transaction) {
    this.sessions = new SessionCache(transaction);
  }

  /** Returns false, and changes nothing, if the sender is unknown or decryption fails. */
  async applyEnvelope(envelope: Envelope): Promise<boolean> {
    const contact = await findSettingsByDevice(this.transaction, envelope.from);
    if (!contact) return false;
    const contactId = contact.id;
    const plaintext = await this.decrypt(contactId, envelope);
    if (!plaintext) return false;

    const payload = parsePayload(plaintext);
    if (payload?.type === 'control') {
      await applyControl(this.transaction, contactId, payload);
    } else if (payload) {
      const sentAt = Math.max(0, Math.floor(envelope.sentAt));
      const isNew = await storeIncomingMessage(this.transaction, contactId, payload, sentAt);
      if (isNew) this.newMessages.push({ contactId, id: payload.id });
    }
    return true;
  }

  /** Returns the messages that the batch stored. */
  async finish(): Promise<MessageKey[]> {
    const { transaction, newMessages } = this;
    await this.sessions.save();
    for (const [contactId, ids] of groupIdsByContact(newMessages)) {
      await enqueueReceipts(transaction, contactId, { kind: 'delivered', ids });
      await recordQuoteChanges(transaction, contactId, ids);
      await updateContact(transaction, contactId, 'lastActivityAt', transaction.now);
    }
    return newMessages;
  }

  private async decrypt(contactId: string, envelope: Envelope): Promise<Uint8Array | null> {
    const { transaction, sessions } = this;
    const session = await sessions.get(contactId);
    if (!session) return null;
    try {
      const opened = openEnvelope(session, envelope, transaction.now);
      sessions.set(contactId, opened.session);
      // The initiator's own messages wait for the first frame.
      if (!canEncrypt(session)) await activateSession(transaction, contactId);
      return opened.plaintext;
    } catch (error) {
      if (error instanceof DecryptionError) return null;
      throw error;
    }
  }
}
