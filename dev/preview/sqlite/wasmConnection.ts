import type { SqliteConnection } from '@deskleaf/mobile/src/platform/sqlite';
import type { Database } from '@sqlite.org/sqlite-wasm';

export function createWasmConnection(database: Database): SqliteConnection {
  return {
    runScript: async (sql) => void database.exec(sql),
    // SQLite refuses to bind an empty list to a statement without parameters.
    runStatement: async (sql, parameters) =>
      database.selectArrays(sql, parameters.length > 0 ? parameters : undefined),
    close: async () => database.close(),
  };
}
