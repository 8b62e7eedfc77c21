/** Adds a draft's reply target, and a time for each deletion from the relay. */
export const DRAFTS_AND_DELETIONS = [
  `ALTER TABLE contacts ADD COLUMN draft_reply_to_id TEXT`,

  `UPDATE messages SET notice = 'deliveryUnconfirmed' WHERE notice = 'expiredBeforeDelivery'`,
  `UPDATE messages SET notice = 'deletionUnconfirmed' WHERE notice = 'deletionPending'
    AND contact_id IN (SELECT id FROM contacts WHERE has_ended)`,

  `ALTER TABLE media_deletions ADD COLUMN relay_due_at INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE media_deletions ADD COLUMN may_receive_fragments INTEGER NOT NULL DEFAULT 0`,
  `DROP TRIGGER queue_media_deletion`,
  `CREATE TRIGGER queue_media_deletion AFTER DELETE ON media BEGIN
    INSERT INTO media_deletions (media_id, has_local_files, has_relay_copy, may_receive_fragments)
      VALUES (old.id, 1, old.needs_relay_deletion, old.state = 'uploading')
      ON CONFLICT (media_id) DO UPDATE SET has_local_files = 1;
  END`,
];
