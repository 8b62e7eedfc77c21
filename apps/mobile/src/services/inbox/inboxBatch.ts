import type { Envelope } from '../../api/types';
import { canEncrypt } from '../../crypto/session';
import { backdatePairing, findSettingsByDevice, recordActivity } from '../../db/contactRepository';
import { recordQuoteChanges } from '../../db/messageRepository';
import { activateSession } from '../../db/sessionRepository';
import type { Transaction } from '../../db/transaction';
import { groupIdsByContact, type MessageKey } from '../../model/message';
import { parsePayload } from '../envelopes/payloads';
import { SessionCache } from '../envelopes/sessionStore';
import { deleteExpiryNotices, replaceUpdateNotice } from '../messages/notices';
import { enqueueReceipts } from '../outbox/enqueue';
import { applyControl } from './applyControl';
import type { EnvelopeOpener, OpenOutcome } from './envelopeOpener';
import { storeIncomingMessage } from './storeIncomingMessage';

/** Unless it is `applied`, nothing has changed. An unknown sender's envelope is `invalid`. */
export type EnvelopeOutcome =
  { type: 'applied' } | Exclude<OpenOutcome, { type: 'opened' | 'unsupportedVersion' }>;

/** Applies envelopes in one transaction, with their ratchet states and receipts. */
export class InboxBatch {
  private readonly sessions: SessionCache;
  private readonly newMessages: MessageKey[] = [];
  /** The new messages without a file. A file is delivered once its download has been verified. */
  private readonly deliveredMessages: MessageKey[] = [];
  private readonly latestSentAtByContact = new Map<string, number>();

  constructor(
    private readonly transaction: Transaction,
    private readonly identityId: string,
    private readonly opener: EnvelopeOpener,
  ) {
    this.sessions = new SessionCache(transaction);
  }

  async applyEnvelope(envelope: Envelope): Promise<EnvelopeOutcome> {
    const { transaction, identityId, sessions } = this;
    const contact = await findSettingsByDevice(transaction, {
      identityId,
      deviceId: envelope.from,
    });
    const session = contact && (await sessions.get(contact.id));
    if (!session) return { type: 'invalid' };

    const outcome = this.opener.open(session, envelope, transaction.now);
    switch (outcome.type) {
      case 'opened':
        sessions.set(contact.id, outcome.session);
        if (!canEncrypt(session)) {
          // The joiner's first frame: the initiator cannot encrypt before it.
          await activateSession(transaction, contact.id);
          await backdatePairing(transaction, contact.id, envelope.sentAt);
        }
        await this.applyPayload(contact.id, envelope, outcome.plaintext);
        return { type: 'applied' };
      case 'unsupportedVersion':
        await replaceUpdateNotice(transaction, contact.id);
        this.updateLatestSentAt(contact.id, envelope.sentAt);
        return { type: 'applied' };
      default:
        return outcome;
    }
  }

  /** Returns the messages that the batch stored. */
  async finish(): Promise<MessageKey[]> {
    const { transaction, newMessages } = this;
    await this.sessions.save();
    for (const [contactId, ids] of groupIdsByContact(this.deliveredMessages)) {
      await enqueueReceipts(transaction, contactId, { kind: 'delivered', ids });
    }
    for (const [contactId, ids] of groupIdsByContact(newMessages)) {
      await recordQuoteChanges(transaction, contactId, ids);
      // A resend can follow an attempt that expired on the relay.
      await deleteExpiryNotices(transaction, contactId, ids);
    }
    for (const [contactId, sentAt] of this.latestSentAtByContact) {
      await recordActivity(transaction, contactId, sentAt);
    }
    return newMessages;
  }

  private updateLatestSentAt(contactId: string, sentAt: number): void {
    const latestSentAt = this.latestSentAtByContact.get(contactId) ?? 0;
    this.latestSentAtByContact.set(contactId, Math.max(latestSentAt, sentAt));
  }

  private async applyPayload(
    contactId: string,
    envelope: Envelope,
    plaintext: Uint8Array,
  ): Promise<void> {
    const payload = parsePayload(plaintext);
    if (payload?.type === 'control') {
      await applyControl(this.transaction, contactId, payload);
    } else if (payload) {
      const sentAt = Math.max(0, Math.floor(envelope.sentAt));
      const isNew = await storeIncomingMessage(this.transaction, contactId, payload, sentAt);
      if (!isNew) return;
      this.updateLatestSentAt(contactId, sentAt);
      const key = { contactId, id: payload.id };
      this.newMessages.push(key);
      if (!('media' in payload)) this.deliveredMessages.push(key);
    }
  }
}
