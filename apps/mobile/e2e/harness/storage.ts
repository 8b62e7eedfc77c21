import type { Device } from './device';

/** Returns every stored byte of a phone as Latin-1 text: database, files, keys and preferences. */
function dumpStorage({ page }: Device): Promise<string> {
  return page.evaluate(async () => {
    const waitForResult = <Result>(request: IDBRequest<Result>) =>
      new Promise<Result>((resolve) => (request.onsuccess = () => resolve(request.result)));

    const parts: BlobPart[] = [JSON.stringify(localStorage)];
    for (const { name } of await indexedDB.databases()) {
      const database = await waitForResult(indexedDB.open(name!));
      for (const storeName of database.objectStoreNames) {
        const store = database.transaction(storeName).objectStore(storeName);
        // A keystore entry is an object, of which only the ciphertext can be exported.
        const values = await waitForResult(store.getAll());
        parts.push(...values.map((value) => value.ciphertext ?? value));
      }
      database.close();
    }
    return new TextDecoder('latin1').decode(await new Blob(parts).arrayBuffer());
  });
}

export async function isTextStored(device: Device, text: string): Promise<boolean> {
  return (await dumpStorage(device)).includes(text);
}
