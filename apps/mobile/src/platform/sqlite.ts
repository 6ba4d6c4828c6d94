export type SqliteValue = string | number | null;

export interface SqliteConnection {
  /** Runs any number of statements that have no parameters. */
  runScript(sql: string): Promise<void>;
  /** Runs one statement and returns its rows as arrays of column values. */
  runStatement(sql: string, parameters: SqliteValue[]): Promise<unknown[][]>;
  close(): Promise<void>;
}

/** An SQLite build that includes the FTS5 extension. */
export interface Sqlite {
  /** Creates the database when it does not exist. */
  openConnection(fileName: string): Promise<SqliteConnection>;
  /** Rejects when the database is open or does not exist. */
  deleteDatabase(fileName: string): Promise<void>;
}
