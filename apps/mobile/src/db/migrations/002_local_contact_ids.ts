/** Separates a contact's ID from its peer's device ID. An existing contact's ID keeps its value. */
export const LOCAL_CONTACT_IDS = [
  `ALTER TABLE contacts RENAME COLUMN connection_expires_at TO pairing_expires_at`,
  `ALTER TABLE contacts RENAME COLUMN connection_expiry_set_at TO pairing_expiry_set_at`,
  `UPDATE messages SET id = 'pairingExpiry', notice = 'pairingExpirySet'
    WHERE notice = 'connectionExpirySet'`,
];
