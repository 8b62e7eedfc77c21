import {
  DRAFT_LIFETIME_MS,
  EMPTY_DRAFT,
  type Contact,
  type Draft,
  type PairingParties,
} from '../model/contact';
import { CODE_LIFETIME_MS } from '../model/pairingCode';
import { inList, type SqlParameters } from './namedParameters';
import type { Reader, Transaction } from './transaction';
import { IS_UNREAD } from './unreadCondition';

type BooleanField = 'isAlias' | 'isVerified' | 'hasEnded' | 'hasDraft';
type ContactRow = Omit<Contact, BooleanField> & Record<BooleanField, number>;

export type ContactSettings = Pick<
  Contact,
  'id' | 'defaultTimer' | 'pairingExpiresAt' | 'hasEnded'
>;

const EDITABLE_COLUMNS = {
  localName: 'local_name',
  isVerified: 'is_verified',
  defaultTimer: 'default_timer',
} as const;

export const IS_PAIRING_LIVE = '(pairing_expires_at IS NULL OR pairing_expires_at > :now)';

export const HAS_PARTIES = 'identity_id = :identityId AND device_id = :deviceId';

const createCountSubquery = (indexName: string, condition: string): string =>
  `(SELECT COUNT(*) FROM messages INDEXED BY ${indexName}
    WHERE contact_id = contacts.id AND ${condition} AND expires_at > :now)`;

/** The LIMIT bounds the search for the latest outgoing message in a large backlog. */
const LATEST_MESSAGES = `
  SELECT sent_at, direction, status FROM messages
  WHERE contact_id = contacts.id AND kind != 'notice' AND expires_at > :now
  ORDER BY sent_at DESC, sender_seq DESC, id DESC LIMIT 50`;

const SELECT_CONTACTS = `
  SELECT id, device_id AS deviceId, identity_id AS identityId,
    (SELECT is_alias FROM identities WHERE identities.id = identity_id) AS isAlias,
    nickname, local_name AS localName, fingerprint,
    is_verified AS isVerified, default_timer AS defaultTimer, paired_at AS pairedAt,
    last_activity_at AS lastActivityAt, pairing_expires_at AS pairingExpiresAt,
    has_ended AS hasEnded, draft != '' AND draft_expires_at > :now AS hasDraft,
    ${createCountSubquery('messages_unread', IS_UNREAD)} AS unreadCount,
    ${createCountSubquery('messages_pending', "status = 'pending'")} AS pendingCount,
    ${createCountSubquery('messages_failed', "status = 'failed'")} AS failedCount,
    (SELECT sent_at FROM (${LATEST_MESSAGES})) AS lastMessageAt,
    (SELECT status FROM (${LATEST_MESSAGES}) WHERE direction = 'out') AS lastOutgoingStatus
  FROM contacts WHERE ${IS_PAIRING_LIVE}`;

async function selectContacts(
  reader: Reader,
  clauses: string,
  parameters: SqlParameters = {},
): Promise<Contact[]> {
  const rows = await reader.selectRows<ContactRow>(`${SELECT_CONTACTS} ${clauses}`, parameters);
  return rows.map((row) => ({
    ...row,
    isAlias: row.isAlias === 1,
    isVerified: row.isVerified === 1,
    hasEnded: row.hasEnded === 1,
    hasDraft: row.hasDraft === 1,
  }));
}

/** Most recently active first. Queries omit expired pairings unless they say otherwise. */
export function listContacts(reader: Reader): Promise<Contact[]> {
  return selectContacts(reader, 'ORDER BY last_activity_at DESC, id');
}

export function findContacts(reader: Reader, ids: readonly string[]): Promise<Contact[]> {
  return selectContacts(reader, `AND id ${inList(':ids')}`, { ids });
}

async function selectContactSettings(
  reader: Reader,
  condition: string,
  parameters: SqlParameters,
): Promise<ContactSettings | null> {
  const row = await reader.selectRow<Pick<ContactRow, keyof ContactSettings>>(
    `SELECT id, default_timer AS defaultTimer, pairing_expires_at AS pairingExpiresAt,
       has_ended AS hasEnded
     FROM contacts WHERE ${condition} AND ${IS_PAIRING_LIVE}`,
    parameters,
  );
  return row && { ...row, hasEnded: row.hasEnded === 1 };
}

/** Cheaper than `findContacts`, which counts messages. */
export function findContactSettings(
  reader: Reader,
  contactId: string,
): Promise<ContactSettings | null> {
  return selectContactSettings(reader, 'id = :contactId', { contactId });
}

export function findSettingsByDevice(
  reader: Reader,
  parties: PairingParties,
): Promise<ContactSettings | null> {
  return selectContactSettings(reader, HAS_PARTIES, parties);
}

/** Also finds a contact whose pairing has expired. */
export function findContactIdByDevice(
  reader: Reader,
  parties: PairingParties,
): Promise<string | null> {
  return reader.selectValue(`SELECT id FROM contacts WHERE ${HAS_PARTIES}`, parties);
}

/** Also finds a contact whose pairing has expired. */
export function findParties(reader: Reader, contactId: string): Promise<PairingParties | null> {
  return reader.selectRow(
    'SELECT identity_id AS identityId, device_id AS deviceId FROM contacts WHERE id = :contactId',
    { contactId },
  );
}

export async function readDraft(reader: Reader, contactId: string): Promise<Draft> {
  const draft = await reader.selectRow<Draft>(
    `SELECT draft AS text, draft_reply_to_id AS replyToId FROM contacts
     WHERE id = :contactId AND draft_expires_at > :now`,
    { contactId },
  );
  return draft ?? EMPTY_DRAFT;
}

export async function writeDraft(
  transaction: Transaction,
  contactId: string,
  draft: Draft,
): Promise<void> {
  const isEmpty = draft.text === '' && draft.replyToId === null;
  await transaction.execute(
    `UPDATE contacts SET draft = :text, draft_reply_to_id = :replyToId, draft_expires_at = :expiresAt
     WHERE id = :contactId`,
    { ...draft, contactId, expiresAt: isEmpty ? null : transaction.now + DRAFT_LIFETIME_MS },
  );
  transaction.changes.recordContact('contactSaved', contactId);
}

export function listExpiredDraftIds(reader: Reader): Promise<string[]> {
  return reader.selectValues('SELECT id FROM contacts WHERE draft_expires_at <= :now');
}

/** Pairing again keeps the conversation and the local name, but not the pairing's deadline. */
export async function upsertContact(
  transaction: Transaction,
  contact: PairingParties & Pick<Contact, 'id' | 'nickname' | 'fingerprint' | 'pairedAt'>,
): Promise<void> {
  await transaction.execute(
    `INSERT INTO contacts
       (id, identity_id, device_id, nickname, fingerprint, paired_at, last_activity_at)
     VALUES (:id, :identityId, :deviceId, :nickname, :fingerprint, :pairedAt, :pairedAt)
     ON CONFLICT (id) DO UPDATE SET nickname = excluded.nickname, has_ended = 0, awaits_nickname = 0,
       pairing_expires_at = NULL, pairing_expiry_set_at = NULL,
       paired_at = :pairedAt, last_activity_at = MAX(last_activity_at, :pairedAt)`,
    contact,
  );
  transaction.changes.recordContact('contactSaved', contact.id);
  transaction.changes.record('pairingStored');
}

/** Moves `pairedAt` back to `time`, by at most the lifetime of its code or invitation. */
export async function backdatePairing(
  transaction: Transaction,
  contactId: string,
  time: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE contacts SET paired_at = :time,
       last_activity_at = CASE last_activity_at WHEN paired_at THEN :time ELSE last_activity_at END
     WHERE id = :contactId AND :time <= paired_at AND :time >= paired_at - COALESCE(
       (SELECT lifetime_ms FROM pairing_codes WHERE contact_id = :contactId AND kind = 'invitation'),
       :codeLifetimeMs)`,
    { contactId, time, codeLifetimeMs: CODE_LIFETIME_MS },
  );
  transaction.changes.recordContact('contactSaved', contactId);
}

/** `time` is when the event happened, not when it arrived. A future `time` is clamped to now. */
export async function recordActivity(
  transaction: Transaction,
  contactId: string,
  time: number,
): Promise<void> {
  await transaction.execute(
    `UPDATE contacts SET last_activity_at = MAX(last_activity_at, MIN(:time, :now))
     WHERE id = :contactId`,
    { contactId, time },
  );
  transaction.changes.recordContact('contactSaved', contactId);
}

export async function updateContact<Field extends keyof typeof EDITABLE_COLUMNS>(
  transaction: Transaction,
  contactId: string,
  field: Field,
  value: Contact[Field],
): Promise<void> {
  await transaction.execute(
    `UPDATE contacts SET ${EDITABLE_COLUMNS[field]} = :value WHERE id = :contactId`,
    { contactId, value },
  );
  transaction.changes.recordContact('contactSaved', contactId);
}

export async function markPairingEnded(transaction: Transaction, contactId: string): Promise<void> {
  await transaction.execute('UPDATE contacts SET has_ended = 1 WHERE id = :contactId', {
    contactId,
  });
  transaction.changes.recordContact('contactSaved', contactId);
  transaction.changes.record('pairingEnded');
}

/** Returns false, and changes nothing, unless `expiresAt` is the earliest deadline so far. */
export async function shortenPairing(
  transaction: Transaction,
  contactId: string,
  expiresAt: number,
): Promise<boolean> {
  const isShortened = await transaction.hasRow(
    `UPDATE contacts SET pairing_expires_at = :expiresAt, pairing_expiry_set_at = :now
     WHERE id = :contactId
       AND (pairing_expires_at IS NULL OR pairing_expires_at > :expiresAt)
     RETURNING 1`,
    { contactId, expiresAt },
  );
  transaction.changes.recordContact('contactSaved', contactId);
  return isShortened;
}

export async function allocateSenderSeq(
  transaction: Transaction,
  contactId: string,
): Promise<number> {
  const senderSeq = await transaction.selectValue<number>(
    `UPDATE contacts SET last_sender_seq = last_sender_seq + 1 WHERE id = :contactId
     RETURNING last_sender_seq`,
    { contactId },
  );
  if (senderSeq === null) throw new Error('Cannot allocate senderSeq: the contact does not exist');
  return senderSeq;
}

/** Also deletes the contact's session, messages, media and tombstones. */
export async function deleteContact(transaction: Transaction, contactId: string): Promise<void> {
  const messageIds = await transaction.selectValues<string>(
    'SELECT id FROM messages WHERE contact_id = :contactId',
    { contactId },
  );
  await transaction.execute('DELETE FROM contacts WHERE id = :contactId', { contactId });
  transaction.changes.recordMessages('messageDeleted', contactId, messageIds);
  transaction.changes.recordContact('contactDeleted', contactId);
}
