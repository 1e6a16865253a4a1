import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import type { DatabaseService, SqlExecutor, SqlValue } from './executor';

function getFileName(userId: string): string {
  return `user-${encodeURIComponent(userId)}.db`;
}

function createExecutor(database: SQLiteDatabase): SqlExecutor {
  return {
    async execute(statement, parameters) {
      const preparedStatement = await database.prepareAsync(statement);
      try {
        const result =
          await preparedStatement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
        return await result.getAllAsync();
      } finally {
        await preparedStatement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export function createExpoDatabaseService(): DatabaseService {
  return {
    async openDatabase(userId) {
      const database = await openDatabaseAsync(getFileName(userId));
      // Overwrites deleted rows, which SQLite would otherwise leave readable in free pages.
      await database.execAsync('pragma secure_delete = on');
      return createExecutor(database);
    },
    deleteDatabase: (userId) => deleteDatabaseAsync(getFileName(userId)),
  };
}
