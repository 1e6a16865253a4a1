import isDeepEqual from 'fast-deep-equal';

import type { Timestamp } from '@/lib/domain/dates';
import type { SyncRecord } from '@/lib/domain/records';

/** A local write must win over the version it replaces, even if that came from a faster clock. */
export function getNextUpdatedAt(now: Timestamp, previous: SyncRecord | undefined): Timestamp {
  if (!previous || previous.updatedAt < now) return now;
  return new Date(Date.parse(previous.updatedAt) + 1).toISOString();
}

/**
 * Returns the version to store for a pulled record, or null to keep the local one. The server's
 * version wins a tie, so that all devices agree. An unchanged record keeps its identity.
 */
export function resolvePulledRecord(
  pulled: SyncRecord,
  local: SyncRecord | undefined,
): SyncRecord | null {
  if (!local) return pulled;
  if (pulled.updatedAt < local.updatedAt) return null;
  return isDeepEqual(pulled, local) ? local : pulled;
}
