/** The corrected time: `:now` is the device's, since the stored clock is restored after migrating. */
const MIGRATION_TIME = `COALESCE(
  (SELECT MAX(:now + json_extract(value, '$.offsetMs'), json_extract(value, '$.time'))
   FROM settings WHERE key = 'clock'),
  :now)`;

export const READING_PROGRESS = [
  // From 0 to 1: where an unfinished long message or media resumes.
  `ALTER TABLE messages ADD COLUMN resume_fraction REAL NOT NULL DEFAULT 0`,
  // When the end was shown or played. read_at follows when the viewer closes.
  `ALTER TABLE messages ADD COLUMN finished_at INTEGER`,
  `ALTER TABLE messages ADD COLUMN has_open_failed INTEGER NOT NULL DEFAULT 0`,
  `DROP INDEX messages_in_viewer`,
  `CREATE INDEX messages_finished ON messages (finished_at)
    WHERE finished_at IS NOT NULL AND read_at IS NULL`,

  // Incoming "After read" messages had no deadline. Unread ones get 7 days, and opened ones 1.
  `UPDATE messages
    SET expires_at = ${MIGRATION_TIME} + 86400000 * CASE status WHEN 'read' THEN 1 ELSE 7 END
    WHERE expires_at = 8640000000000000`,
];
