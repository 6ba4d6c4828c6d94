import initializeSqlite from '@sqlite.org/sqlite-wasm';
import sqliteAsset from '@sqlite.org/sqlite-wasm/sqlite3.wasm';
import { expose, proxy } from 'comlink';

import { createWasmConnection } from './wasmConnection';

// An open database needs two files of the pool: itself and its journal.
const SPARE_FILE_COUNT = 2;

const poolPromise = initializeSqlite({
  locateFile: () => new URL(sqliteAsset, location.href).href,
}).then((sqlite) => sqlite.installOpfsSAHPoolVfs({}));

const sqliteWorker = {
  async openConnection(fileName: string) {
    const pool = await poolPromise;
    await pool.reserveMinimumCapacity(pool.getFileCount() + SPARE_FILE_COUNT);
    return proxy(createWasmConnection(new pool.OpfsSAHPoolDb(`/${fileName}`)));
  },

  async deleteDatabase(fileName: string) {
    const pool = await poolPromise;
    if (!pool.unlink(`/${fileName}`)) throw new Error(`Database "${fileName}" was not found`);
  },
};

export type SqliteWorker = typeof sqliteWorker;

expose(sqliteWorker);
