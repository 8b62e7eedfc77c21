export const ALBUMS_AND_PAUSES = [
  `ALTER TABLE media ADD COLUMN album_id TEXT`,
  `CREATE INDEX media_by_album ON media (contact_id, album_id) WHERE album_id IS NOT NULL`,
  // A TransferPause as JSON, while the transfer waits out the relay's Retry-After.
  `ALTER TABLE media ADD COLUMN pause TEXT`,
];
