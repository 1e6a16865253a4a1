import { ExportFileError, parseExport } from '@/lib/domain/export/exportFile';
import type { SyncRecord } from '@/lib/domain/records';
import { ImportError, type ImportErrorCode } from '@/lib/import/errors';

const ERROR_CODES: Record<ExportFileError['code'], ImportErrorCode> = {
  invalidJson: 'invalidExport',
  notAnExport: 'invalidExport',
  unsupportedVersion: 'unsupportedExportVersion',
  invalidRecord: 'invalidRecord',
  duplicateRecord: 'invalidRecord',
};

export function readExport(bytes: Uint8Array): SyncRecord[] {
  try {
    return parseExport(new TextDecoder().decode(bytes)).records;
  } catch (error) {
    if (!(error instanceof ExportFileError)) throw error;
    const details = error.recordIndex === undefined ? {} : { row: error.recordIndex + 1 };
    throw new ImportError(ERROR_CODES[error.code], details, error.message);
  }
}
