import { createSqlJsDatabaseService } from '@/test/sqlJsDatabase';

import { createConnection } from './connection';
import { applyMigrations } from './migrator';

const FIRST_MIGRATION = { statements: ['create table first (id integer)'] };
const SECOND_MIGRATION = { statements: ['create table second (id integer)'] };

async function createDatabase() {
  const executor = await createSqlJsDatabaseService().openDatabase('user');
  const listTables = async () =>
    (await executor.execute('select name from sqlite_master order by name', [])).flat();
  return { connection: createConnection(executor), listTables };
}

test('applies only the migrations past the stored version', async () => {
  const { connection, listTables } = await createDatabase();
  await applyMigrations(connection, [FIRST_MIGRATION]);

  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  expect(await listTables()).toEqual(['first', 'second']);
});

test('rolls back a failed migration and keeps the earlier ones', async () => {
  const { connection, listTables } = await createDatabase();
  const invalidMigration = { statements: [...SECOND_MIGRATION.statements, 'not a statement'] };

  await expect(applyMigrations(connection, [FIRST_MIGRATION, invalidMigration])).rejects.toThrow(
    'syntax error',
  );

  expect(await listTables()).toEqual(['first']);
});

test('refuses a database written by a later release', async () => {
  const { connection } = await createDatabase();
  await applyMigrations(connection, [FIRST_MIGRATION, SECOND_MIGRATION]);

  await expect(applyMigrations(connection, [FIRST_MIGRATION])).rejects.toThrow(
    'version 2 is newer',
  );
});
