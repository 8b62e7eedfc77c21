import '../../test/native/mocks/nativeModules';
import { isSQLCipher, open } from '@op-engineering/op-sqlite';
import { createFile, listAllFiles, mkdir } from '../../test/native/mocks/reactNativeFs';
import { database } from './database';

const ENCRYPTION_KEY = new Uint8Array(32).fill(0xab);

describe('database', () => {
  it('opens with a raw key', async () => {
    await database.open(ENCRYPTION_KEY);

    expect(open.mock.lastCall[0].encryptionKey).toBe(`x'${'ab'.repeat(32)}'`);
  });

  it('opens in a directory that is excluded from backups', async () => {
    await database.open(ENCRYPTION_KEY);

    const [{ location }] = open.mock.lastCall;
    expect(mkdir).toHaveBeenCalledWith(location, { NSURLIsExcludedFromBackupKey: true });
  });

  it('refuses to open without SQLCipher', async () => {
    isSQLCipher.mockReturnValueOnce(false);

    await expect(database.open(ENCRYPTION_KEY)).rejects.toThrow('without SQLCipher');
    expect(open).not.toHaveBeenCalled();
  });

  it('returns a BLOB as a Uint8Array', async () => {
    const row = { id: 1, name: null, key: Uint8Array.of(1, 2).buffer };
    open.mockReturnValueOnce({ execute: async () => ({ rows: [row] }) });
    const handle = await database.open(ENCRYPTION_KEY);

    const rows = await handle.execute('SELECT * FROM contacts');

    expect(rows).toEqual([{ id: 1, name: null, key: Uint8Array.of(1, 2) }]);
  });

  it('deletes the database with its journal', async () => {
    await database.open(ENCRYPTION_KEY);
    const [{ location, name }] = open.mock.lastCall;
    createFile(`${location}/${name}`);
    createFile(`${location}/${name}-journal`);
    expect(await database.exists()).toBe(true);

    await database.delete();

    expect(listAllFiles()).toEqual([]);
  });
});
