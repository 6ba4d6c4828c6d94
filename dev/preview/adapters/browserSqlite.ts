import type { Sqlite } from '@deskleaf/mobile/src/platform/sqlite';
import { wrap } from 'comlink';

import type { SqliteWorker } from '../sqlite/worker';

// `opfs-disable` turns off the storage back end that needs cross-origin isolation.
const WORKER_URL = '/dist/worker.js?opfs-disable';

const worker = wrap<SqliteWorker>(new Worker(WORKER_URL, { type: 'module' }));

/** SQLite's own WebAssembly build, because the one in expo-sqlite has no FTS5. */
export const browserSqlite: Sqlite = {
  openConnection: (fileName) => worker.openConnection(fileName),
  deleteDatabase: (fileName) => worker.deleteDatabase(fileName),
};
