import { v7 as createUuidV7, validate as isUuid, version as getUuidVersion } from 'uuid';

import type { Timestamp } from '@/lib/domain/dates';

const TIME_ORDERED_VERSION = 7;
/** A UUIDv7 starts with the Unix time in milliseconds as 12 hexadecimal digits. */
const TIME_DIGIT_COUNT = 12;

/** Only notes store `importedAt`, so the id itself carries the time of the import. */
export function createImportId(now: Date): string {
  return createUuidV7({ msecs: now.getTime() });
}

/** Returns `null` for an id that `createImportId` did not create, as an edited export can have. */
export function getImportTime(importId: string): Timestamp | null {
  if (!isUuid(importId) || getUuidVersion(importId) !== TIME_ORDERED_VERSION) return null;
  const timeDigits = importId.replace('-', '').slice(0, TIME_DIGIT_COUNT);
  return new Date(Number.parseInt(timeDigits, 16)).toISOString();
}
