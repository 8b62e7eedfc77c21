/** Gives outbox entries a kind and a state, and keeps reactions that precede their message. */
export const OUTBOX_STATES = [
  `ALTER TABLE outbox RENAME TO previous_outbox`,
  // contact_id has no foreign key: a removed contact's sealed control messages are still sent.
  `CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    contact_id TEXT NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('message', 'reaction', 'control')),
    state TEXT NOT NULL DEFAULT 'queued' CHECK (state IN ('queued', 'sealed')),
    attempt_count INTEGER NOT NULL DEFAULT 0,
    due_at INTEGER NOT NULL DEFAULT 0,
    message_id TEXT CHECK ((message_id IS NULL) = (kind = 'control')),
    control TEXT CHECK ((control IS NULL) = (kind = 'message')),
    envelope TEXT CHECK ((envelope IS NULL) = (state = 'queued')),
    FOREIGN KEY (contact_id, message_id) REFERENCES messages ON DELETE CASCADE
  )`,
  `INSERT INTO outbox
    SELECT position, contact_id,
      CASE WHEN control IS NULL THEN 'message' WHEN message_id IS NULL THEN 'control'
        ELSE 'reaction' END,
      CASE WHEN envelope IS NULL THEN 'queued' ELSE 'sealed' END,
      attempt_count, COALESCE(next_attempt_at, 0), message_id, control, envelope
    FROM previous_outbox`,
  `DROP TABLE previous_outbox`,
  `CREATE INDEX outbox_by_message ON outbox (contact_id, message_id)`,

  `ALTER TABLE pending_unpairs ADD COLUMN removed_at INTEGER NOT NULL DEFAULT 0`,
  `UPDATE pending_unpairs
    SET removed_at = (SELECT json_extract(value, '$.time') FROM settings WHERE key = 'clock')`,

  `CREATE TABLE early_reactions (
    contact_id TEXT NOT NULL REFERENCES contacts ON DELETE CASCADE,
    message_id TEXT NOT NULL,
    reaction TEXT,
    sender_seq INTEGER NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (contact_id, message_id)
  ) WITHOUT ROWID`,
];
