/** Remembers the envelope of each unconfirmed deletion request, and when a draft expires. */
export const DELETION_REQUESTS = [
  // A row outlives its contact, because the envelope stays on the relay after an unpair.
  `CREATE TABLE deletion_requests (
    envelope_id TEXT PRIMARY KEY,
    sender_id TEXT NOT NULL,
    contact_id TEXT REFERENCES contacts ON DELETE SET NULL,
    target_id TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    UNIQUE (contact_id, target_id)
  )`,
  `CREATE INDEX deletion_requests_by_expiry ON deletion_requests (expires_at)`,
  `INSERT OR REPLACE INTO deletion_requests
    SELECT json_extract(envelope, '$.id'), json_extract(envelope, '$.from'),
      (SELECT id FROM contacts WHERE id = contact_id), json_extract(control, '$.targetId'),
      json_extract(envelope, '$.sentAt') + 7 * 86400000
    FROM outbox WHERE state = 'sealed' AND json_extract(control, '$.kind') = 'deleteRequest'`,

  `ALTER TABLE contacts ADD COLUMN draft_expires_at INTEGER`,
  `UPDATE contacts SET draft_expires_at = :now + 86400000
    WHERE draft != '' OR draft_reply_to_id IS NOT NULL`,
  `CREATE INDEX contacts_by_draft_expiry ON contacts (draft_expires_at)
    WHERE draft_expires_at IS NOT NULL`,
];
