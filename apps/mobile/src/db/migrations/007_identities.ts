const addIdentityColumn = (table: string): string[] => [
  `ALTER TABLE ${table} ADD COLUMN identity_id TEXT NOT NULL DEFAULT ''`,
  `UPDATE ${table} SET identity_id = :deviceId`,
];

/** Gives a phone several identities. Everything that exists belongs to the device key. */
export const IDENTITIES = [
  // `id` is the identity's device ID. Only an alias has keys here: the device key is in the keystore.
  `CREATE TABLE identities (
    id TEXT PRIMARY KEY,
    is_alias INTEGER NOT NULL CHECK (is_alias = (private_key IS NOT NULL)),
    private_key BLOB,
    signing_key BLOB,
    public_key BLOB,
    push_token TEXT
  )`,
  `INSERT INTO identities (id, is_alias, push_token)
    VALUES (:deviceId, 0, (SELECT json_extract(value, '$') FROM settings WHERE key = 'pushToken'))`,
  `DELETE FROM settings WHERE key = 'pushToken'`,

  ...['contacts', 'pairing_codes', 'pending_unpairs', 'outbox', 'media', 'media_deletions'].flatMap(
    addIdentityColumn,
  ),
  `DROP INDEX contacts_by_device`,
  `CREATE UNIQUE INDEX contacts_by_device ON contacts (identity_id, device_id)`,
  `CREATE INDEX outbox_by_identity ON outbox (identity_id)`,

  `CREATE TABLE pending_claims (
    code TEXT NOT NULL,
    identity_id TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (code, identity_id)
  )`,

  // A peer chooses the ID that a file has on the relay, so it cannot be the file's key here.
  `ALTER TABLE media ADD COLUMN relay_id TEXT NOT NULL DEFAULT ''`,
  `UPDATE media SET relay_id = id`,
  `ALTER TABLE media_deletions ADD COLUMN relay_id TEXT NOT NULL DEFAULT ''`,
  `UPDATE media_deletions SET relay_id = media_id`,
  `DROP TRIGGER queue_media_deletion`,
  `CREATE TRIGGER queue_media_deletion AFTER DELETE ON media BEGIN
    INSERT INTO media_deletions
        (media_id, relay_id, identity_id, has_local_files, has_relay_copy, may_receive_fragments)
      VALUES
        (old.id, old.relay_id, old.identity_id, 1, old.needs_relay_deletion, old.state = 'uploading')
      ON CONFLICT (media_id) DO UPDATE SET has_local_files = 1;
  END`,
];
