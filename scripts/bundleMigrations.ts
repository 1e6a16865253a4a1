// Drizzle's own migrator reads .sql files from disk, which the app cannot do. This script collects
// drizzle-kit's output into one JSON file that Metro bundles.
import { writeFileSync } from 'node:fs';

import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'lib/db/migrations';
const OUTPUT_PATH = 'lib/db/migrations.json';

const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(
  (migration) => ({ statements: migration.sql.map((statement) => statement.trim()) }),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(migrations, null, 2)}\n`);
