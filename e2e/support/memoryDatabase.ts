import { openDatabase } from '../../apps/mobile/src/database/database';
import { createWasmConnection } from '../../dev/preview/sqlite/wasmConnection';

const sqlitePromise = import('@sqlite.org/sqlite-wasm').then((sqlite) => sqlite.default());

/** Returns a function that opens one in-memory device database, whose rows outlive `close`. */
export async function createMemoryDatabase() {
  const connection = createWasmConnection(new (await sqlitePromise).oo1.DB(':memory:'));
  const openConnection = async () => ({ ...connection, close: async () => undefined });
  return () => openDatabase({ openConnection }, ':memory:');
}
