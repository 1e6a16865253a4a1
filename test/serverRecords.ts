import type { RecordType } from '@/lib/domain/records';

import { TEST_CREDENTIALS } from './fakeApi';
import type { TestServices } from './testServices';

/** Returns the live records of one type that the rendered app has synced to the fake server. */
export async function listServerRecords({ api }: TestServices, recordType: RecordType) {
  const { records } = await api.pull(await api.login(TEST_CREDENTIALS), null);
  return records.filter((record) => record.recordType === recordType && !record.deleted);
}
