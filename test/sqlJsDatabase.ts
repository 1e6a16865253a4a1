import initDefaultSqlJs, { type Database, type SqlJsStatic } from 'sql.js';

import type { DatabaseService, SqlValue } from '@/lib/db/executor';

export interface SqlJsDatabaseService extends DatabaseService {
  hasDatabase(userId: string): boolean;
}

function runStatement(database: Database, statement: string, parameters: SqlValue[]): SqlValue[][] {
  const [result] = database.exec(statement, parameters);
  return (result?.values ?? []) as SqlValue[][];
}

/**
 * Real SQLite in memory. Each user's database outlives `close`, as a file does. Pass the asm
 * build's `initSqlJs` where WebAssembly is not available.
 */
export function createSqlJsDatabaseService(
  initSqlJs: () => Promise<SqlJsStatic> = initDefaultSqlJs,
): SqlJsDatabaseService {
  const databases = new Map<string, Database>();

  return {
    async openDatabase(userId) {
      const sqlJs = await initSqlJs();
      const database = databases.get(userId) ?? new sqlJs.Database();
      databases.set(userId, database);
      let isOpen = true;
      return {
        async execute(statement, parameters) {
          if (!isOpen) throw new Error(`The database of user "${userId}" is closed`);
          return runStatement(database, statement, parameters);
        },
        async close() {
          isOpen = false;
        },
      };
    },
    async deleteDatabase(userId) {
      databases.get(userId)?.close();
      databases.delete(userId);
    },
    hasDatabase: (userId) => databases.has(userId),
  };
}
