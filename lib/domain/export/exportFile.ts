import * as v from 'valibot';

import type { Timestamp } from '../dates';
import { InvalidRecordError, parseRecord } from '../recordSchema';
import { getRecordKey, listRecords } from '../recordSet';
import type { RecordSet, SyncRecord } from '../records';
import { normalizeTimestamps } from './exportTimestamps';

const EXPORT_FORMAT_VERSION = 1;

export interface ExportFile {
  formatVersion: typeof EXPORT_FORMAT_VERSION;
  exportedAt: Timestamp;
  records: SyncRecord[];
}

export type ExportFileErrorCode =
  'invalidJson' | 'notAnExport' | 'unsupportedVersion' | 'invalidRecord' | 'duplicateRecord';

interface RecordLocation {
  /** Zero-based index in `records`. */
  recordIndex?: number;
  recordType?: string;
  field?: string;
}

export class ExportFileError extends Error {
  override readonly name = 'ExportFileError';
  readonly code: ExportFileErrorCode;
  readonly recordIndex?: number;
  readonly recordType?: string;
  readonly field?: string;

  constructor(code: ExportFileErrorCode, location: RecordLocation = {}) {
    super(`Export file refused with code "${code}" at ${JSON.stringify(location)}`);
    this.code = code;
    this.recordIndex = location.recordIndex;
    this.recordType = location.recordType;
    this.field = location.field;
  }
}

const versionSchema = v.object({ formatVersion: v.number() });
const envelopeSchema = v.object({ exportedAt: v.string(), records: v.array(v.unknown()) });

export function serializeExport(records: RecordSet, exportedAt: Date): string {
  const exportFile: ExportFile = {
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: exportedAt.toISOString(),
    records: listRecords(records),
  };
  return JSON.stringify(exportFile);
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError('invalidJson');
  }
}

function parseRecordAt(input: unknown, recordIndex: number): SyncRecord {
  try {
    return parseRecord(normalizeTimestamps(input));
  } catch (error) {
    if (!(error instanceof InvalidRecordError)) throw error;
    const { recordType, field } = error;
    throw new ExportFileError('invalidRecord', { recordIndex, recordType, field });
  }
}

function assertUniqueRecords(records: readonly SyncRecord[]): void {
  const keys = new Set<string>();
  records.forEach((record, recordIndex) => {
    const key = getRecordKey(record);
    if (keys.has(key)) {
      const { recordType } = record;
      throw new ExportFileError('duplicateRecord', { recordIndex, recordType, field: 'id' });
    }
    keys.add(key);
  });
}

/** Throws `ExportFileError` for the first fault, so a damaged file restores nothing. */
export function parseExport(text: string): ExportFile {
  const content = parseJson(text);
  if (!v.is(versionSchema, content)) throw new ExportFileError('notAnExport');
  if (content.formatVersion !== EXPORT_FORMAT_VERSION) {
    throw new ExportFileError('unsupportedVersion');
  }
  if (!v.is(envelopeSchema, content)) throw new ExportFileError('notAnExport');

  const records = content.records.map(parseRecordAt);
  assertUniqueRecords(records);
  return { formatVersion: EXPORT_FORMAT_VERSION, exportedAt: content.exportedAt, records };
}
