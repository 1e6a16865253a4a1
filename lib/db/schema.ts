import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

const RECORD_STATUSES = ['synced', 'pending', 'failed'] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];
/** Only the server's refusal makes a record `failed`. */
export type WriteStatus = Exclude<RecordStatus, 'failed'>;

/**
 * Every record of one user, tombstones included. Records are only read whole and all at once, so
 * each is one JSON value. `status` is the sync queue: the statement that writes a record also
 * queues it.
 */
export const recordsTable = sqliteTable(
  'records',
  {
    recordType: text('record_type').notNull(),
    id: text('id').notNull(),
    status: text('status', { enum: RECORD_STATUSES }).notNull(),
    json: text('json').notNull(),
    /** The field that the server named when it refused a `failed` record. */
    refusedField: text('refused_field'),
  },
  (table) => [primaryKey({ columns: [table.recordType, table.id] })],
);

/** Has at most one row. */
export const syncStateTable = sqliteTable('sync_state', {
  id: integer('id').primaryKey(),
  /** The server's `dataGeneration` that these records belong to. */
  dataGeneration: integer('data_generation'),
  /** Set when the server reports another `dataGeneration`: the data was deleted elsewhere. */
  conflictingGeneration: integer('conflicting_generation'),
  nextSince: text('next_since'),
  /** When a pull last reached its final page. */
  lastSyncedAt: text('last_synced_at'),
});

export type SyncState = Omit<typeof syncStateTable.$inferSelect, 'id'>;

export const INITIAL_SYNC_STATE: SyncState = {
  dataGeneration: null,
  conflictingGeneration: null,
  nextSince: null,
  lastSyncedAt: null,
};
