/** Separates a contact's ID from its peer's device ID. An existing contact's ID keeps its value. */
export const LOCAL_CONTACT_IDS = [
  `ALTER TABLE contacts RENAME COLUMN device_id TO id`,
  `ALTER TABLE contacts ADD COLUMN device_id TEXT NOT NULL DEFAULT ''`,
  `UPDATE contacts SET device_id = id`,
  `CREATE UNIQUE INDEX contacts_by_device ON contacts (device_id)`,

  `ALTER TABLE pending_unpairs RENAME COLUMN device_id TO contact_id`,
  `ALTER TABLE pending_unpairs ADD COLUMN device_id TEXT NOT NULL DEFAULT ''`,
  `UPDATE pending_unpairs SET device_id = contact_id`,

  `ALTER TABLE contacts RENAME COLUMN connection_expires_at TO pairing_expires_at`,
  `ALTER TABLE contacts RENAME COLUMN connection_expiry_set_at TO pairing_expiry_set_at`,
  `UPDATE messages SET id = 'pairingExpiry', notice = 'pairingExpirySet'
    WHERE notice = 'connectionExpirySet'`,
];
