export const IMPORT_ERROR_CODES = [
  // Any file
  'unreadableFile',
  'emptyFile',
  'corruptFile',
  'fileTooLarge',
  'cancelled',
  // PDF
  'passwordRequired',
  'wrongPassword',
  'tooManyPages',
  'scannedPdf',
  'unknownLayout',
  'unreadableNote',
  'totalsMismatch',
  // Spreadsheet
  'tooManyRows',
  'unknownSheet',
  'positionReport',
  'multipleSheets',
  'protectedSheet',
  'missingColumn',
  'malformedRow',
  'invalidCell',
  'ambiguousCell',
  'amountMismatch',
  // JSON export
  'invalidExport',
  'unsupportedExportVersion',
  'invalidRecord',
] as const;

export type ImportErrorCode = (typeof IMPORT_ERROR_CODES)[number];

export interface ImportErrorDetails {
  /** 1-based PDF page. */
  page?: number;
  /** 1-based spreadsheet row, or the 1-based index of a record in a JSON export. */
  row?: number;
  /** The column's header as B3 spells it. */
  column?: string;
  /** The exceeded limit, in bytes, pages or rows according to the code. */
  limit?: number;
  layout?: string;
}

/** The plain data of an `ImportError`. It holds no text of the file, so it is safe to report. */
export interface ImportFailure extends ImportErrorDetails {
  code: ImportErrorCode;
}

export class ImportError extends Error {
  readonly code: ImportErrorCode;
  readonly details: ImportErrorDetails;

  /** `reason` names the offending values for a developer. It is never shown or reported. */
  constructor(code: ImportErrorCode, details: ImportErrorDetails = {}, reason?: string) {
    const summary = `Import failed with code ${code} and details ${JSON.stringify(details)}`;
    super(reason === undefined ? summary : `${summary}: ${reason}`);
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }

  toFailure(): ImportFailure {
    return { code: this.code, ...this.details };
  }
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw new ImportError('cancelled');
}
