import type { Session } from '@/lib/api/types';
import { openRecordStore, type RecordStore } from '@/lib/db/recordStore';
import type { Services } from '@/lib/services/types';

/**
 * Only a new database adopts the session's `dataGeneration`. An existing one keeps its own, so
 * signing in again cannot upload records from before a deletion.
 */
export async function openUserStore(
  { clock, database }: Pick<Services, 'clock' | 'database'>,
  { user, dataGeneration }: Session,
): Promise<RecordStore> {
  const store = await openRecordStore(await database.openDatabase(user.id), clock);
  if (store.getSnapshot().syncState.dataGeneration === null) {
    await store.updateSyncState({ dataGeneration });
  }
  return store;
}
