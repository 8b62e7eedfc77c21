/** Counts a message's edits, and records whether the peer has yet to confirm the latest. */
export const EDITS = [
  `ALTER TABLE messages ADD COLUMN revision INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE messages ADD COLUMN is_edit_pending INTEGER NOT NULL DEFAULT 0`,
  `CREATE INDEX messages_with_pending_edit ON messages (contact_id) WHERE is_edit_pending`,
];
