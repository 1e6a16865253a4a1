import { DrizzleQueryError } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqlExecutor } from './executor';
import { createSerialQueue } from './serialQueue';

export type Transaction = Parameters<Parameters<SqliteRemoteDatabase['transaction']>[0]>[0];

export interface Connection {
  /** Commits when `callback` resolves and rolls back when it rejects. */
  runTransaction<Result>(callback: (transaction: Transaction) => Promise<Result>): Promise<Result>;
  /** Waits for the transactions already queued. */
  close(): Promise<void>;
}

/** Drizzle's error message lists the statement's parameters, which hold the user's data. */
function removeParameters(error: unknown): never {
  throw error instanceof DrizzleQueryError ? error.cause : error;
}

/** Queues every transaction, because a statement sent during another's transaction would join it. */
export function createConnection(executor: SqlExecutor): Connection {
  const enqueue = createSerialQueue();
  const database = drizzle(async (statement, parameters) => ({
    rows: await executor.execute(statement, parameters),
  }));

  return {
    runTransaction: (callback) =>
      enqueue(() => database.transaction(callback).catch(removeParameters)),
    close: () => enqueue(() => executor.close()),
  };
}
