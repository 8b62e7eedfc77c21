import { findContactSettings } from '../../db/contactRepository';
import { deferRelayDeletion } from '../../db/mediaDeletionRepository';
import { findMessages, listMessageIds } from '../../db/messageQueries';
import { deleteMessages } from '../../db/messageRepository';
import type { Transaction } from '../../db/transaction';
import type { ClearScope } from '../../model/message';
import { yieldToUi } from '../backgroundTask';
import type { ServiceContext } from '../context';
import { enqueueControl } from '../outbox/enqueue';
import { replaceClearNotice } from './notices';

const BATCH_SIZE = 200;

/** Deletes the messages that exist now, in batches. One that arrives meanwhile stays. */
export async function clearChat(
  { database, platform }: Pick<ServiceContext, 'database' | 'platform'>,
  contactId: string,
  scope: ClearScope,
): Promise<void> {
  const ids = await database.read((reader) => listMessageIds(reader, contactId));
  let ownMessageCount = 0;
  for (let index = 0; index < ids.length; index += BATCH_SIZE) {
    const batchIds = ids.slice(index, index + BATCH_SIZE);
    ownMessageCount += await database.writeUsingReserve((transaction) =>
      deleteBatch(transaction, contactId, batchIds, scope),
    );
    await yieldToUi(platform.appState);
  }
  if (scope === 'both' && ownMessageCount > 0) {
    await database.writeUsingReserve((transaction) => replaceClearNotice(transaction, contactId));
  }
}

/** Returns the number of the user's own messages. */
async function deleteBatch(
  transaction: Transaction,
  contactId: string,
  ids: string[],
  scope: ClearScope,
): Promise<number> {
  const contact = await findContactSettings(transaction, contactId);
  const ownMessages = (await findMessages(transaction, contactId, ids)).filter(
    ({ direction, kind }) => direction === 'out' && kind !== 'notice',
  );
  for (const { id, media } of ownMessages) {
    if (scope === 'me' && media) await deferRelayDeletion(transaction, { contactId, id });
    if (scope === 'both' && contact && !contact.hasEnded) {
      await enqueueControl(transaction, contactId, { kind: 'deleteRequest', targetId: id });
    }
  }
  await deleteMessages(transaction, contactId, ids);
  return ownMessages.length;
}
