import { sql } from 'drizzle-orm';

import type { Connection } from './connection';

export interface Migration {
  statements: readonly string[];
}

async function readSchemaVersion(connection: Connection): Promise<number> {
  const rows = await connection.runTransaction((transaction) =>
    transaction.values<[number]>(sql`pragma user_version`),
  );
  return rows[0]?.[0] ?? 0;
}

/** Applies the migrations past `PRAGMA user_version`, each in its own transaction. */
export async function applyMigrations(
  connection: Connection,
  migrations: readonly Migration[],
): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) {
    throw new Error(
      `Database schema version ${schemaVersion} is newer than the supported ${migrations.length}`,
    );
  }

  for (const [index, migration] of migrations.entries()) {
    if (index < schemaVersion) continue;
    await connection.runTransaction(async (transaction) => {
      for (const statement of migration.statements) await transaction.run(sql.raw(statement));
      await transaction.run(sql.raw(`pragma user_version = ${index + 1}`));
    });
  }
}
