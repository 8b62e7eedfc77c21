import { createStore, del, get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';
import type { DatabaseDriver, DatabaseHandle } from '../../src/platform';
import { waitForChange, type DeviceStore } from '../deviceState';
import { createSqlJsDriver } from '../sqlJsDatabase';
import { assertFreeSpace } from './disk';

const FILE_ENTRY = 'file';

export async function createDatabaseDriver(
  deviceName: string,
  store: DeviceStore,
): Promise<DatabaseDriver> {
  const entries = createStore(`mayfly-${deviceName}-database`, 'entries');
  const driver = createSqlJsDriver(await initSqlJs({ locateFile: () => wasmUrl }), {
    load: async () => (await get<Uint8Array>(FILE_ENTRY, entries)) ?? null,
    save: (bytes) => (bytes === null ? del(FILE_ENTRY, entries) : set(FILE_ENTRY, bytes, entries)),
  });
  async function releaseReserve(): Promise<void> {
    if (store.getState().diskReserve === 'allocated') store.setState({ diskReserve: 'released' });
  }
  return {
    exists: driver.exists,
    open: async (key) => injectFailures(await driver.open(key), store),
    delete: () => driver.delete().then(releaseReserve),
    releaseReserve,
    async allocateReserve() {
      if (store.getState().diskReserve === 'allocated') return;
      assertFreeSpace(store);
      store.setState({ diskReserve: 'allocated' });
    },
  };
}

function injectFailures(handle: DatabaseHandle, store: DeviceStore): DatabaseHandle {
  return {
    ...handle,
    async execute(sql, parameters) {
      const { failingSql, slowSql } = store.getState();
      if (slowSql !== null && sql.includes(slowSql)) await waitForChange(store, 'slowSql');
      if (failingSql !== null && sql.includes(failingSql)) {
        throw new Error(`Statement failed: failingSql=${failingSql}`);
      }
      if (sql === 'COMMIT') assertFreeSpace(store);
      return handle.execute(sql, parameters);
    },
  };
}
