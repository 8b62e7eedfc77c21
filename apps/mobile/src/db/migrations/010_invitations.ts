/** An invitation is a row of `pairing_codes` whose `code` is its lookup ID. */
export const INVITATIONS = [
  `ALTER TABLE pairing_codes ADD COLUMN kind TEXT NOT NULL DEFAULT 'code'`,
  `ALTER TABLE pairing_codes ADD COLUMN state TEXT NOT NULL DEFAULT 'open'`,
  `UPDATE pairing_codes SET state = 'cancelled' WHERE is_cancelled`,
  `UPDATE pairing_codes SET state = 'claimed' WHERE prekey_secrets IS NULL`,
  `ALTER TABLE pairing_codes DROP COLUMN is_cancelled`,
  // An existing code has no known expiry: it is still collected, but not shown again.
  `ALTER TABLE pairing_codes ADD COLUMN expires_at INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE pairing_codes ADD COLUMN lifetime_ms INTEGER NOT NULL DEFAULT 0`,
  `ALTER TABLE pairing_codes ADD COLUMN secret TEXT`,
  `ALTER TABLE pairing_codes ADD COLUMN nickname TEXT`,
  `ALTER TABLE pairing_codes ADD COLUMN note TEXT`,
  `ALTER TABLE pairing_codes ADD COLUMN contact_id TEXT
    REFERENCES contacts (id) ON DELETE SET NULL`,

  `ALTER TABLE contacts ADD COLUMN awaits_nickname INTEGER NOT NULL DEFAULT 0`,

  `DROP TABLE pending_claims`,
  `CREATE TABLE pending_claims (
    code TEXT NOT NULL,
    identity_id TEXT NOT NULL,
    offer TEXT NOT NULL,
    nickname TEXT,
    attempted_at INTEGER NOT NULL,
    PRIMARY KEY (code, identity_id)
  )`,
];
