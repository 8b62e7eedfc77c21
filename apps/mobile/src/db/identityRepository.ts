import type { Reader, Transaction } from './transaction';

export interface StoredAlias {
  deviceId: string;
  privateKey: Uint8Array;
  signingKey: Uint8Array;
  publicKey: Uint8Array;
}

/** An alias is in use while the `identity_id` of one of these tables references it. */
const REFERENCING_TABLES = ['contacts', 'pairing_codes', 'pending_claims', 'pending_unpairs'];

const USED_IDENTITY_IDS = REFERENCING_TABLES.map(
  (table) => `SELECT identity_id FROM ${table}`,
).join(' UNION ALL ');

/** The public keys are stored too, because deriving them for every alias would delay the start. */
export function listAliases(reader: Reader): Promise<StoredAlias[]> {
  return reader.selectRows(
    `SELECT id AS deviceId, private_key AS privateKey, signing_key AS signingKey,
       public_key AS publicKey
     FROM identities WHERE is_alias
     ORDER BY (SELECT MAX(last_activity_at) FROM contacts WHERE identity_id = identities.id) DESC`,
  );
}

export function listUnusedAliasIds(reader: Reader): Promise<string[]> {
  return reader.selectValues(
    `SELECT id FROM identities WHERE is_alias AND id NOT IN (${USED_IDENTITY_IDS})`,
  );
}

export function insertAlias(transaction: Transaction, alias: StoredAlias): Promise<void> {
  return transaction.execute(
    `INSERT INTO identities (id, is_alias, private_key, signing_key, public_key)
     VALUES (:deviceId, 1, :privateKey, :signingKey, :publicKey)`,
    { ...alias },
  );
}

/** Call it once the relay has purged the alias, which also deleted its fragments. */
export async function deleteAlias(transaction: Transaction, identityId: string): Promise<void> {
  const statements = [
    'DELETE FROM identities WHERE id = :identityId',
    'DELETE FROM media_deletions WHERE identity_id = :identityId AND NOT has_local_files',
    'UPDATE media_deletions SET has_relay_copy = 0 WHERE identity_id = :identityId',
  ];
  for (const statement of statements) await transaction.execute(statement, { identityId });
}

export function findPushToken(reader: Reader, identityId: string): Promise<string | null> {
  return reader.selectValue('SELECT push_token FROM identities WHERE id = :identityId', {
    identityId,
  });
}

export function savePushToken(
  transaction: Transaction,
  identityId: string,
  token: string,
): Promise<void> {
  return transaction.execute('UPDATE identities SET push_token = :token WHERE id = :identityId', {
    identityId,
    token,
  });
}
