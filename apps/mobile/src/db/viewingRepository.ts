// The progress through incoming long messages and media. Other messages are left unchanged.

import type { MessageKey } from '../model/message';
import { updateMessages } from './messageRepository';
import type { Reader, Transaction } from './transaction';

const IS_UNFINISHED = `direction = 'in' AND finished_at IS NULL`;

export async function setResumeFraction(
  transaction: Transaction,
  { contactId, id }: MessageKey,
  resumeFraction: number,
): Promise<void> {
  await updateMessages(transaction, contactId, [id], {
    set: 'resume_fraction = :resumeFraction, has_open_failed = 0',
    where: IS_UNFINISHED,
    parameters: { resumeFraction },
  });
}

export async function setViewingFinished(
  transaction: Transaction,
  { contactId, id }: MessageKey,
): Promise<void> {
  await updateMessages(transaction, contactId, [id], {
    set: 'finished_at = :now, resume_fraction = 0, has_open_failed = 0',
    where: IS_UNFINISHED,
  });
}

export async function setOpenFailed(
  transaction: Transaction,
  { contactId, id }: MessageKey,
): Promise<void> {
  await updateMessages(transaction, contactId, [id], {
    set: 'has_open_failed = 1',
    where: IS_UNFINISHED,
  });
}

export function isViewingFinished(reader: Reader, key: MessageKey): Promise<boolean> {
  return reader.hasRow(
    'SELECT 1 FROM messages WHERE contact_id = :contactId AND id = :id AND finished_at IS NOT NULL',
    { contactId: key.contactId, id: key.id },
  );
}

/** The messages that were finished and whose viewer has not closed. */
export function listFinishedViewings(
  reader: Reader,
): Promise<(MessageKey & { finishedAt: number })[]> {
  return reader.selectRows(
    `SELECT contact_id AS contactId, id, finished_at AS finishedAt FROM messages
     WHERE finished_at IS NOT NULL AND read_at IS NULL`,
  );
}
