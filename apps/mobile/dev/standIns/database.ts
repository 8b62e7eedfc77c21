import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseDriver } from '../../src/platform';
import { createSqlJsDriver } from '../sqlJsDatabase';

const FILE_ENTRY = 'file';

export async function createDatabaseDriver(deviceName: string): Promise<DatabaseDriver> {
  const entries = createStore(`mayfly-${deviceName}-database`, 'entries');
  return createSqlJsDriver(await initSqlJs({ locateFile: () => wasmUrl }), {
    load: async () => (await get<Uint8Array>(FILE_ENTRY, entries)) ?? null,
    save: (bytes) => (bytes === null ? del(FILE_ENTRY, entries) : set(FILE_ENTRY, bytes, entries)),
  });
}
