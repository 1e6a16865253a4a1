import { and, eq, type SQL } from 'drizzle-orm';

import type { RecordReference } from '@/lib/domain/recordSet';
import type { SyncRecord } from '@/lib/domain/records';

import { createConnection, type Transaction } from './connection';
import type { SqlExecutor } from './executor';
import migrations from './migrations.json';
import { applyMigrations } from './migrator';
import {
  INITIAL_SYNC_STATE,
  recordsTable,
  syncStateTable,
  type RecordStatus,
  type SyncState,
  type WriteStatus,
} from './schema';

const SYNC_STATE_ROW_ID = 1;
/** Keeps a statement far below SQLite's limit of 32,766 parameters. */
const RECORDS_PER_STATEMENT = 250;

/** A `failed` record, and the field that the server named in it. */
export interface Refusal {
  record: SyncRecord;
  field: string | null;
}

export interface StoredData {
  syncedRecords: SyncRecord[];
  pendingRecords: SyncRecord[];
  refusals: Refusal[];
  syncState: SyncState;
}

/** Each method is one transaction. */
export interface Repository {
  readAll(): Promise<StoredData>;
  writeRecords(
    records: readonly SyncRecord[],
    status: WriteStatus,
    syncState: SyncState,
  ): Promise<void>;
  writeRefusals(refusals: readonly Refusal[]): Promise<void>;
  removeRecord(record: RecordReference, syncState: SyncState): Promise<void>;
  removeAllRecords(syncState: SyncState): Promise<void>;
  close(): Promise<void>;
}

async function selectRecords(
  transaction: Transaction,
  status: RecordStatus,
): Promise<SyncRecord[]> {
  const rows = await transaction
    .select({ json: recordsTable.json })
    .from(recordsTable)
    .where(eq(recordsTable.status, status))
    .values();
  return rows.map(([json]) => JSON.parse(json));
}

async function selectRefusals(transaction: Transaction): Promise<Refusal[]> {
  const rows = await transaction
    .select()
    .from(recordsTable)
    .where(eq(recordsTable.status, 'failed'));
  return rows.map(({ json, refusedField }) => ({ record: JSON.parse(json), field: refusedField }));
}

function matchRecord({ recordType, id }: RecordReference): SQL | undefined {
  return and(eq(recordsTable.recordType, recordType), eq(recordsTable.id, id));
}

/** Bypasses Drizzle, whose cost per parameter would dominate a large import. */
async function upsertRecords(
  executor: SqlExecutor,
  records: readonly SyncRecord[],
  status: RecordStatus,
): Promise<void> {
  for (let start = 0; start < records.length; start += RECORDS_PER_STATEMENT) {
    const batch = records.slice(start, start + RECORDS_PER_STATEMENT);
    const placeholders = batch.map(() => '(?, ?, ?, ?)').join(', ');
    await executor.execute(
      `insert or replace into records (record_type, id, status, json) values ${placeholders}`,
      batch.flatMap((record) => [record.recordType, record.id, status, JSON.stringify(record)]),
    );
  }
}

async function selectSyncState(transaction: Transaction): Promise<SyncState> {
  const [row] = await transaction.select().from(syncStateTable);
  if (!row) return INITIAL_SYNC_STATE;
  const { dataGeneration, conflictingGeneration, nextSince, lastSyncedAt } = row;
  return { dataGeneration, conflictingGeneration, nextSince, lastSyncedAt };
}

async function upsertSyncState(transaction: Transaction, syncState: SyncState): Promise<void> {
  await transaction
    .insert(syncStateTable)
    .values({ id: SYNC_STATE_ROW_ID, ...syncState })
    .onConflictDoUpdate({ target: syncStateTable.id, set: syncState });
}

/** Migrates the database. Takes ownership of `executor` and closes it when migration fails. */
export async function openRepository(executor: SqlExecutor): Promise<Repository> {
  const connection = createConnection(executor);
  try {
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    readAll: () =>
      connection.runTransaction(async (transaction) => ({
        syncedRecords: await selectRecords(transaction, 'synced'),
        pendingRecords: await selectRecords(transaction, 'pending'),
        refusals: await selectRefusals(transaction),
        syncState: await selectSyncState(transaction),
      })),
    writeRecords: (records, status, syncState) =>
      connection.runTransaction(async (transaction) => {
        await upsertRecords(executor, records, status);
        await upsertSyncState(transaction, syncState);
      }),
    writeRefusals: (refusals) =>
      connection.runTransaction(async (transaction) => {
        for (const { record, field } of refusals) {
          await transaction
            .update(recordsTable)
            .set({ status: 'failed', refusedField: field })
            .where(matchRecord(record));
        }
      }),
    removeRecord: (record, syncState) =>
      connection.runTransaction(async (transaction) => {
        await transaction.delete(recordsTable).where(matchRecord(record));
        await upsertSyncState(transaction, syncState);
      }),
    removeAllRecords: (syncState) =>
      connection.runTransaction(async (transaction) => {
        await transaction.delete(recordsTable);
        await upsertSyncState(transaction, syncState);
      }),
    close: connection.close,
  };
}
