import { Buffer } from 'node:buffer';

import { FIXED_CLOCK } from '../../test/fakes/fakeClock';
import { createDatabaseDriver, FakeDatabaseFile } from '../../test/fakes/fakeDatabaseFile';
import { deriveDatabaseKey, generatePrivateKey } from '../crypto/keys';
import { Database } from './database';

const MARKER = 'marker-5d1c';
const KEY = { deviceId: 'deviceId', encryptionKey: deriveDatabaseKey(generatePrivateKey()) };

/** Writes MARKER over several pages. `pragma` overrides one of the app's own. */
async function createDatabaseWithMarker(pragma?: string) {
  const file = new FakeDatabaseFile();
  const database = await Database.open(createDatabaseDriver(file), KEY, FIXED_CLOCK);
  if (pragma) await database.read((reader) => reader.selectRows(`PRAGMA ${pragma}`));
  const execute = (sql) => database.write((transaction) => transaction.execute(sql));
  await execute(`CREATE TABLE notes AS SELECT '${MARKER.repeat(1000)}' AS body`);
  return { file, deleteMarker: () => execute('DELETE FROM notes') };
}

describe('the database on SQLCipher', () => {
  it('holds no plaintext', async () => {
    const { file } = await createDatabaseWithMarker();

    expect(file.includes(MARKER)).toBe(true);
    expect(Buffer.from(file.bytes).includes(MARKER)).toBe(false);
  });

  it("does not open with another identity's key", async () => {
    const { file } = await createDatabaseWithMarker();
    const otherKey = { ...KEY, encryptionKey: deriveDatabaseKey(generatePrivateKey()) };

    await expect(Database.open(createDatabaseDriver(file), otherKey, FIXED_CLOCK)).rejects.toThrow(
      'file is not a database',
    );
  });

  it('leaves a deleted row in neither the file nor a journal', async () => {
    const { file, deleteMarker } = await createDatabaseWithMarker();

    await deleteMarker();

    expect(file.includes(MARKER)).toBe(false);
  });

  it.each(['secure_delete = OFF', 'journal_mode = WAL', 'journal_mode = PERSIST'])(
    'would leave a deleted row with %s',
    async (pragma) => {
      const { file, deleteMarker } = await createDatabaseWithMarker(pragma);

      await deleteMarker();

      expect(file.includes(MARKER)).toBe(true);
    },
  );
});
