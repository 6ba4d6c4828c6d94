// The part of expo-sqlite that the app uses, on SQLite's own WebAssembly build.

const databasesByName = new Map();
const openConnectionsByName = new Map();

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

    async prepareAsync(sql) {
      return {
        async executeForRawResultAsync(parameters) {
          const bind = parameters.length > 0 ? parameters : undefined;
          const rows = getDatabase().selectArrays(sql, bind);
          return { getAllAsync: async () => rows };
        },
        finalizeAsync: async () => undefined,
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
  if (!databasesByName.has(name)) databasesByName.set(name, globalThis.createSqliteDatabase());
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
