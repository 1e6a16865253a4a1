import { ImportError } from '@/lib/import/errors';

export type FileType = 'pdf' | 'export' | 'spreadsheet';

export const BYTES_PER_MEGABYTE = 1024 * 1024;
const MAX_DOCUMENT_BYTES = 20 * BYTES_PER_MEGABYTE;
const MAX_EXPORT_BYTES = 200 * BYTES_PER_MEGABYTE;

/** PDF readers accept the signature anywhere in the first 1,024 bytes. */
const SIGNATURE_WINDOW_BYTES = 1024;

/** A CSV file has no signature, so whatever is not a PDF or JSON goes to the spreadsheet reader. */
export function detectFileType(bytes: Uint8Array): FileType {
  const head = new TextDecoder().decode(bytes.subarray(0, SIGNATURE_WINDOW_BYTES));
  if (/^\s*[{[]/.test(head)) return 'export';
  return head.includes('%PDF-') ? 'pdf' : 'spreadsheet';
}

/** The type is unknown before reading, so only a document's name selects the lower limit. */
export function getSizeLimitByName(fileName: string): number {
  return /\.(pdf|xlsx?|ods|csv)$/i.test(fileName) ? MAX_DOCUMENT_BYTES : MAX_EXPORT_BYTES;
}

export function getSizeLimitByType(fileType: FileType): number {
  return fileType === 'export' ? MAX_EXPORT_BYTES : MAX_DOCUMENT_BYTES;
}

export function assertSizeWithinLimit(byteCount: number, limit: number): void {
  if (byteCount > limit) throw new ImportError('fileTooLarge', { limit }, `size ${byteCount}`);
}
