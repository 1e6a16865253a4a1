export type SqlValue = string | number | null;

/** One SQLite connection. */
export interface SqlExecutor {
  /** Runs one statement. Each result row is an array of values in column order. */
  execute(statement: string, parameters: SqlValue[]): Promise<SqlValue[][]>;
  close(): Promise<void>;
}

/** Keeps one SQLite file for each user. */
export interface DatabaseService {
  /** Creates the file when it does not exist. */
  openDatabase(userId: string): Promise<SqlExecutor>;
  /** The file must exist and be closed. */
  deleteDatabase(userId: string): Promise<void>;
}
