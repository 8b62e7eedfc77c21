import initSqlJs from 'sql.js';
import type { Device } from './device';

/** Returns every stored byte of a phone as Latin-1 text: database, files, keys and preferences. */
function dumpStorage({ page }: Device): Promise<string> {
  return page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

    const blobParts: BlobPart[] = [JSON.stringify(localStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        // A keystore entry is an object, of which only the ciphertext can be exported.
        const values = await waitForResult(store.getAll());
        blobParts.push(...values.map((value) => value.ciphertext ?? value));
      }
      database.close();
    }
    return new TextDecoder('latin1').decode(await new Blob(blobParts).arrayBuffer());
  });
}

export async function isTextStored(device: Device, text: string): Promise<boolean> {
  return (await dumpStorage(device)).includes(text);
}

/** Reads the stored database file, after replacing it with `bytes` if they are given. */
function accessDatabaseFile({ page }: Device, bytes: number[] | null): Promise<number[]> {
  return page.evaluate(async (newBytes) => {
    const request = indexedDB.open('mayfly-test-database');
    await new Promise((resolve) => (request.onsuccess = resolve));
    const transaction = request.result.transaction('entries', 'readwrite');
    const store = transaction.objectStore('entries');
    if (newBytes) store.put(Uint8Array.from(newBytes), 'file');
    const file: IDBRequest<Uint8Array> = store.get('file');
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    return Array.from(file.result);
  }, bytes);
}

/** Kills the app and runs `sql` on its database. */
export async function editDatabase(device: Device, sql: string): Promise<void> {
  const blankUrl = `${process.env.PREVIEW_URL}blank`;
  await device.page.route(blankUrl, (route) => route.fulfill({ contentType: 'text/html' }));
  await device.page.goto(blankUrl);
  const { Database } = await initSqlJs();
  const database = new Database(await accessDatabaseFile(device, null));
  database.run(sql);
  await accessDatabaseFile(device, Array.from(database.export()));
}
