import { v4 as generateUuid } from 'uuid';

import {
  allocateSenderSeq,
  findContactSettings,
  recordActivity,
  writeDraft,
} from '../../db/contactRepository';
import { saveEdit } from '../../db/editRepository';
import { insertMedia, setMediaState } from '../../db/mediaRepository';
import { findMessage, listMessagesByStatus } from '../../db/messageQueries';
import { insertMessage, setOutgoingStatus, type NewMessage } from '../../db/messageRepository';
import type { Reader, Transaction } from '../../db/transaction';
import { EMPTY_DRAFT } from '../../model/contact';
import { canEdit, getMaxBodyLength } from '../../model/edit';
import { computeExpiresAt, MAX_LIFETIME_MS } from '../../model/expiry';
import {
  MAX_CAPTION_LENGTH,
  type MediaDescription,
  type MediaKind,
  type MediaSecrets,
} from '../../model/media';
import { MAX_TEXT_LENGTH, type Message, type MessageKey } from '../../model/message';
import { SendError } from '../../model/sendError';
import { countCodePoints, isBlankText, removeUnprintableCharacters } from '../../model/text';
import type { ServiceContext } from '../context';
import {
  allocateSentAt,
  enqueueMessage,
  repeatMessage,
  replaceMessageEntry,
  requeueMessage,
} from '../outbox/enqueue';
import type { SubscriptionService } from '../subscription/subscriptionService';

export interface OutgoingText {
  contactId: string;
  body: string;
  replyToId: string | null;
}

export interface OutgoingMedia {
  contactId: string;
  /** The first item's message carries the caption and the reply. */
  caption: string | null;
  replyToId: string | null;
  items: { kind: MediaKind; media: MediaDescription & MediaSecrets }[];
}

/** A refusal rejects with SendError and changes nothing. */
export interface MessageSending {
  /** Commits the message and clears the draft. Encryption starts in a later task. */
  sendText(text: OutgoingText): Promise<void>;
  /** Commits a message for each item, with its media `uploading`. `completeUpload` sends it. */
  sendMedia(media: OutgoingMedia): Promise<void>;
  completeUpload(key: MessageKey): Promise<void>;
  /** Replaces the text or caption, and changes no time. Blank `input` removes a caption. */
  editMessage(key: MessageKey, input: string): Promise<void>;
  /** Has no effect unless the message has failed. */
  resend(key: MessageKey): Promise<void>;
  /** Resends the conversation's failed messages, in their order. */
  resendAll(contactId: string): Promise<void>;
}

type MessageContent = Pick<NewMessage, 'contactId' | 'kind' | 'body' | 'replyToId'>;

/** Returns null for blank text. */
function parseBody(input: string, maxLength: number): string | null {
  const body = removeUnprintableCharacters(input.replace(/\r\n?/g, '\n')).trim();
  if (countCodePoints(body) > maxLength) throw new SendError('tooLong');
  return isBlankText(body) ? null : body;
}

/** The user's resend, or the end of the upload, sends the body that the message has then. */
function isWaitingToEnterOutbox({ status, media }: Message): boolean {
  const isUndelivered = status === 'pending' || status === 'sent';
  return status === 'failed' || (isUndelivered && media?.state === 'uploading');
}

export function createMessageSending(
  { database, events }: Pick<ServiceContext, 'database' | 'events'>,
  subscription: Pick<SubscriptionService, 'canSend'>,
): MessageSending {
  async function findSendableContact(reader: Reader, contactId: string) {
    const contact = await findContactSettings(reader, contactId);
    if (!contact || contact.hasEnded) throw new SendError('pairingEnded');
    if (!subscription.canSend()) throw new SendError('subscriptionRequired');
    return contact;
  }

  async function insertOutgoingMessage(transaction: Transaction, content: MessageContent) {
    const { contactId } = content;
    const { defaultTimer: timer } = await findSendableContact(transaction, contactId);
    const sentAt = await allocateSentAt(transaction, contactId);
    const message: NewMessage = {
      ...content,
      id: generateUuid(),
      direction: 'out',
      notice: null,
      sentAt,
      senderSeq: await allocateSenderSeq(transaction, contactId),
      status: 'pending',
      timer,
      // The timer of a media message starts when its upload completes.
      expiresAt:
        content.kind === 'text'
          ? computeExpiresAt(timer, transaction.now)
          : transaction.now + MAX_LIFETIME_MS,
    };
    await insertMessage(transaction, message);
    await recordActivity(transaction, contactId, transaction.now);
    return message;
  }

  async function resendMessage(transaction: Transaction, message: Message) {
    const { contactId, id } = message;
    await findSendableContact(transaction, contactId);
    await setOutgoingStatus(transaction, contactId, [id], 'pending');
    await recordActivity(transaction, contactId, transaction.now);
    if (message.media) {
      // The upload resumes, and checks that the relay still has the fragments.
      await setMediaState(transaction, { contactId, id }, 'uploading');
    } else {
      await requeueMessage(transaction, message);
    }
  }

  return {
    sendText: ({ contactId, body: input, replyToId }) =>
      database.write(async (transaction) => {
        const body = parseBody(input, MAX_TEXT_LENGTH);
        if (body === null) throw new SendError('empty');
        const content = { contactId, kind: 'text' as const, body, replyToId };
        await enqueueMessage(transaction, await insertOutgoingMessage(transaction, content));
        await writeDraft(transaction, contactId, EMPTY_DRAFT);
      }),

    async sendMedia({ contactId, caption, replyToId, items }) {
      await database.write(async (transaction) => {
        const body = parseBody(caption ?? '', MAX_CAPTION_LENGTH);
        for (const [index, { kind, media }] of items.entries()) {
          const text = index === 0 ? { body, replyToId } : { body: null, replyToId: null };
          const message = await insertOutgoingMessage(transaction, { contactId, kind, ...text });
          // A thumbnail would show the image without starting the timer.
          const thumbnail = message.timer === 'afterRead' ? null : media.thumbnail;
          await insertMedia(transaction, message, { ...media, thumbnail }, 'uploading');
        }
      });
      events.emit('mediaQueued', { contactId });
    },

    completeUpload: (key) =>
      database.write(async (transaction) => {
        const message = await findMessage(transaction, key);
        if (message?.media?.state !== 'uploading') return;
        await setMediaState(transaction, key, 'uploaded');
        // A receipt for an earlier attempt can arrive during a resend.
        if (message.status === 'pending') await requeueMessage(transaction, message);
        // A new pairing has uploaded the file again.
        if (message.status === 'sent') await repeatMessage(transaction, message);
      }),

    editMessage: (key, input) =>
      database.write(async (transaction) => {
        const message = await findMessage(transaction, key);
        if (!message || !canEdit(message)) throw new SendError('notEditable');
        const body = parseBody(input, getMaxBodyLength(message.kind));
        if (body === null && message.kind === 'text') throw new SendError('empty');
        if (body === message.body) return;

        await findSendableContact(transaction, key.contactId);
        await saveEdit(transaction, key, { revision: message.revision + 1, body });
        if (!isWaitingToEnterOutbox(message)) await replaceMessageEntry(transaction, message);
      }),

    resend: (key) =>
      database.write(async (transaction) => {
        const message = await findMessage(transaction, key);
        if (message?.status === 'failed') await resendMessage(transaction, message);
      }),

    resendAll: (contactId) =>
      database.write(async (transaction) => {
        for (const message of await listMessagesByStatus(transaction, contactId, ['failed'])) {
          await resendMessage(transaction, message);
        }
      }),
  };
}
