// The part of expo-sqlite that the app uses, on sql.js (SQLite compiled to WebAssembly).

let enginePromise;
const databasesByName = new Map();
const openConnectionsByName = new Map();

function loadEngine() {
  enginePromise ??= require('sql.js')({
    wasmBinary: require('node:fs').readFileSync(require.resolve('sql.js/dist/sql-wasm.wasm')),
  });
  return enginePromise;
}

function readRows(statement, parameters, readRow) {
  const rows = [];
  statement.bind(parameters);
  while (statement.step()) rows.push(readRow(statement));
  return rows;
}

function createConnection(name, database) {
  const connections = openConnectionsByName.get(name) ?? new Set();
  openConnectionsByName.set(name, connections);
  let isClosed = false;

  function getDatabase() {
    if (isClosed) throw new Error(`Access to closed database "${name}"`);
    return database;
  }

  const connection = {
    async execAsync(sql) {
      getDatabase().exec(sql);
    },

    async getFirstAsync(sql, ...parameters) {
      const statement = getDatabase().prepare(sql);
      const rows = readRows(statement, parameters.flat(), () => statement.getAsObject());
      statement.free();
      return rows[0] ?? null;
    },

    async prepareAsync(sql) {
      const statement = getDatabase().prepare(sql);
      return {
        async executeForRawResultAsync(...parameters) {
          const rows = readRows(statement, parameters.flat(), () => statement.get());
          return { changes: database.getRowsModified(), getAllAsync: async () => rows };
        },
        finalizeAsync: async () => void statement.free(),
      };
    },

    async closeAsync() {
      getDatabase();
      isClosed = true;
      connections.delete(connection);
    },
  };
  connections.add(connection);
  return connection;
}

/** A database keeps its rows until the end of the test, however often it is closed and opened. */
export async function openDatabaseAsync(name) {
  const { Database } = await loadEngine();
  if (!databasesByName.has(name)) databasesByName.set(name, new Database());
  return createConnection(name, databasesByName.get(name));
}

/** Rejects in the same two cases as the native module. */
export async function deleteDatabaseAsync(name) {
  if (openConnectionsByName.get(name)?.size) throw new Error(`Database "${name}" is open`);
  if (!databasesByName.delete(name)) throw new Error(`Database "${name}" was not found`);
}

export function deleteAllDatabases() {
  databasesByName.clear();
  openConnectionsByName.clear();
}
