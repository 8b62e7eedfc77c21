export const INITIAL_SCHEMA = [
  `CREATE TABLE settings (key TEXT PRIMARY KEY, value TEXT NOT NULL)`,

  `CREATE TABLE pairing_codes (
    code TEXT PRIMARY KEY,
    -- NULL once the claim has been stored as a contact and only the collect call remains.
    prekey_secrets BLOB,
    is_cancelled INTEGER NOT NULL DEFAULT 0
  )`,

  `CREATE TABLE contacts (
    device_id TEXT PRIMARY KEY,
    nickname TEXT,
    local_name TEXT,
    fingerprint TEXT NOT NULL,
    is_verified INTEGER NOT NULL DEFAULT 0,
    default_timer TEXT NOT NULL DEFAULT 'afterRead',
    paired_at INTEGER NOT NULL,
    last_activity_at INTEGER NOT NULL,
    last_sender_seq INTEGER NOT NULL DEFAULT 0,
    connection_expires_at INTEGER,
    connection_expiry_set_at INTEGER,
    has_ended INTEGER NOT NULL DEFAULT 0,
    draft TEXT NOT NULL DEFAULT ''
  )`,
  `CREATE INDEX contacts_by_expiry ON contacts (connection_expires_at)
    WHERE connection_expires_at IS NOT NULL`,

  `CREATE TABLE sessions (
    contact_id TEXT PRIMARY KEY REFERENCES contacts ON DELETE CASCADE,
    -- Identifies the prekey bundle that a joiner used. NULL for an initiator.
    bundle_hash TEXT,
    can_encrypt INTEGER NOT NULL,
    skipped_keys_expire_at INTEGER,
    state BLOB NOT NULL
  )`,

  `CREATE TABLE messages (
    contact_id TEXT NOT NULL REFERENCES contacts ON DELETE CASCADE,
    id TEXT NOT NULL,
    direction TEXT NOT NULL,
    kind TEXT NOT NULL,
    notice TEXT,
    sent_at INTEGER NOT NULL,
    sender_seq INTEGER NOT NULL,
    status TEXT NOT NULL,
    timer TEXT NOT NULL,
    opened_at INTEGER,
    read_at INTEGER,
    expires_at INTEGER NOT NULL,
    reply_to_id TEXT,
    own_reaction TEXT,
    peer_reaction TEXT,
    peer_reaction_seq INTEGER NOT NULL DEFAULT 0,
    body TEXT,
    PRIMARY KEY (contact_id, id)
  )`,
  `CREATE INDEX messages_by_order ON messages (contact_id, sent_at, sender_seq, id)`,
  `CREATE INDEX messages_by_expiry ON messages (expires_at)`,
  `CREATE INDEX messages_unread ON messages (contact_id, sent_at, sender_seq, id, expires_at)
    WHERE direction = 'in' AND status = 'delivered'`,
  `CREATE INDEX messages_pending ON messages (contact_id, expires_at) WHERE status = 'pending'`,
  `CREATE INDEX messages_failed ON messages (contact_id, expires_at) WHERE status = 'failed'`,
  `CREATE INDEX messages_by_original ON messages (contact_id, reply_to_id)
    WHERE reply_to_id IS NOT NULL`,
  `CREATE INDEX messages_in_viewer ON messages (opened_at)
    WHERE opened_at IS NOT NULL AND read_at IS NULL`,

  `CREATE TABLE tombstones (
    contact_id TEXT NOT NULL REFERENCES contacts ON DELETE CASCADE,
    message_id TEXT NOT NULL,
    expires_at INTEGER NOT NULL,
    PRIMARY KEY (contact_id, message_id)
  ) WITHOUT ROWID`,
  `CREATE INDEX tombstones_by_expiry ON tombstones (expires_at)`,

  // contact_id has no foreign key: a removed contact's sealed control messages are still sent.
  `CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    contact_id TEXT NOT NULL,
    -- The entry is deleted with this message.
    message_id TEXT,
    -- A control payload as JSON. NULL if the entry sends the message itself.
    control TEXT,
    attempt_count INTEGER NOT NULL DEFAULT 0,
    -- NULL while the entry waits for the next connection.
    next_attempt_at INTEGER DEFAULT 0,
    envelope TEXT,
    FOREIGN KEY (contact_id, message_id) REFERENCES messages ON DELETE CASCADE
  )`,
  `CREATE INDEX outbox_by_message ON outbox (contact_id, message_id)`,

  `CREATE TABLE pending_unpairs (device_id TEXT PRIMARY KEY)`,

  `CREATE TABLE media (
    id TEXT PRIMARY KEY,
    contact_id TEXT NOT NULL,
    message_id TEXT NOT NULL,
    state TEXT NOT NULL,
    next_fragment_index INTEGER NOT NULL DEFAULT 0,
    transfer_error TEXT,
    -- 0 once this device has no reason to delete the relay's fragments with the row.
    needs_relay_deletion INTEGER NOT NULL DEFAULT 1,
    file_key BLOB NOT NULL,
    nonce_base BLOB NOT NULL,
    sha256 TEXT NOT NULL,
    -- A MediaDescription as JSON.
    description TEXT NOT NULL,
    UNIQUE (contact_id, message_id),
    FOREIGN KEY (contact_id, message_id) REFERENCES messages ON DELETE CASCADE
  )`,
  `CREATE INDEX media_by_state ON media (state)`,

  // Fragments that remain to be deleted, on this device and on the relay.
  `CREATE TABLE media_deletions (
    media_id TEXT PRIMARY KEY,
    has_local_files INTEGER NOT NULL,
    has_relay_copy INTEGER NOT NULL
  )`,
  `CREATE TRIGGER queue_media_deletion AFTER DELETE ON media BEGIN
    INSERT INTO media_deletions VALUES (old.id, 1, old.needs_relay_deletion)
      ON CONFLICT (media_id) DO UPDATE SET has_local_files = 1;
  END`,
];
