import { v4 as generateUuid } from 'uuid';

import { deleteEarlyReaction } from '../../db/earlyReactionRepository';
import { insertMedia, isRelayIdInUse } from '../../db/mediaRepository';
import { findMessage } from '../../db/messageQueries';
import { insertMessage, setMessageTimes, setPeerReaction } from '../../db/messageRepository';
import { hasTombstone } from '../../db/tombstoneRepository';
import type { Transaction } from '../../db/transaction';
import { clampSentAt, computeExpiresAt } from '../../model/expiry';
import type { MessageKey } from '../../model/message';
import type { MessagePayload } from '../envelopes/payloads';
import { insertExpiryNotice } from '../messages/notices';
import { applyEdit } from './applyEdit';

/** Returns whether the message is new and visible. */
export async function storeIncomingMessage(
  transaction: Transaction,
  contactId: string,
  payload: MessagePayload,
  envelopeSentAt: number,
): Promise<boolean> {
  const { id, kind, body, replyToId, senderSeq, timer } = payload;
  const key = { contactId, id };
  const earlyReaction = await deleteEarlyReaction(transaction, key);
  const sentAt = clampSentAt(envelopeSentAt, transaction.now);
  const timerDeadline = computeExpiresAt(timer, Math.min(sentAt, transaction.now));
  const expiresAt = Math.min(timerDeadline, payload.expiresAt ?? Infinity);
  if (await hasTombstone(transaction, key)) return false;
  if (expiresAt <= transaction.now) {
    if (!(await findMessage(transaction, key))) {
      await insertExpiryNotice(transaction, 'expiredUnread', { ...key, sentAt, senderSeq });
    }
    return false;
  }

  const media = 'media' in payload ? payload.media : null;
  // A reused media ID would address another message's file. Another identity's IDs do not count,
  // because the missing receipt would tell the peer that both identities are on this phone.
  const isInserted =
    !(media && (await isRelayIdInUse(transaction, contactId, media.id))) &&
    (await insertMessage(transaction, {
      ...key,
      direction: 'in',
      kind,
      body,
      notice: null,
      replyToId,
      sentAt,
      senderSeq,
      status: 'delivered',
      timer,
      expiresAt,
    }));

  if (!isInserted) {
    await updateResentMessage(transaction, key, sentAt);
  } else if (media) {
    const thumbnail = timer === 'afterRead' ? null : media.thumbnail;
    const albumId = kind === 'image' || kind === 'video' ? media.albumId : null;
    const ids = { id: generateUuid(), relayId: media.id, albumId };
    await insertMedia(transaction, key, { ...media, ...ids, thumbnail }, 'downloading');
  }
  if (payload.revision > 0) await applyEdit(transaction, key, payload);
  if (earlyReaction) {
    await setPeerReaction(transaction, key, earlyReaction.reaction, earlyReaction.senderSeq);
  }
  return isInserted;
}

/** A resend changes `sentAt` on the sender's copy, so this copy gets it too. `expiresAt` stays. */
export async function updateResentMessage(
  transaction: Transaction,
  key: MessageKey,
  sentAt: number,
): Promise<void> {
  const storedMessage = await findMessage(transaction, key);
  if (storedMessage?.direction === 'in' && sentAt > storedMessage.sentAt) {
    await setMessageTimes(transaction, key, { sentAt, expiresAt: storedMessage.expiresAt });
  }
}
