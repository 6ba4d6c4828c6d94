import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { Sqlite } from '@/platform/sqlite';

export const nativeSqlite: Sqlite = {
  async openConnection(fileName) {
    const database = await openDatabaseAsync(fileName, {
      useNewConnection: true,
      // FTS5 finalizes its own statements on close, and finalizing them twice crashes the app.
      finalizeUnusedStatementsBeforeClosing: false,
    });
    return {
      runScript: (sql) => database.execAsync(sql),
      async runStatement(sql, parameters) {
        const statement = await database.prepareAsync(sql);
        try {
          const result =
            await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
          return await result.getAllAsync();
        } finally {
          await statement.finalizeAsync();
        }
      },
      close: () => database.closeAsync(),
    };
  },

  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
