import { parseISO } from 'date-fns/parseISO';

const TIMESTAMP_FIELDS = ['updatedAt', 'createdAt', 'importedAt', 'lastPriceAt'];
const CANONICAL_PATTERN = /T\d{2}:\d{2}:\d{2}\.\d{3}Z$/;
/** An instant with no zone is ambiguous, so it stays as it is and fails validation. */
const ZONED_INSTANT_PATTERN = /^\d{4}-\d{2}-\d{2}[T ]\d{2}:\d{2}[\d:.]*(Z|[+-]\d{2}(:?\d{2})?)$/;

/** Rewrites the timestamps that another program spelled with an offset or another precision. */
export function normalizeTimestamps(record: unknown): unknown {
  if (typeof record !== 'object' || record === null) return record;
  let normalizedRecord = record as Record<string, unknown>;
  for (const field of TIMESTAMP_FIELDS) {
    const text = normalizedRecord[field];
    if (typeof text !== 'string' || CANONICAL_PATTERN.test(text)) continue;
    if (!ZONED_INSTANT_PATTERN.test(text)) continue;
    const instant = parseISO(text);
    if (Number.isNaN(instant.getTime())) continue;
    normalizedRecord = { ...normalizedRecord, [field]: instant.toISOString() };
  }
  return normalizedRecord;
}
