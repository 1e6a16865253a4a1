import type { SyncRecord } from '@/lib/domain/records';
import type { ImportFailure } from '@/lib/import/errors';
import type { ParsedNote } from '@/lib/import/notes/types';
import type { ParsedSheet } from '@/lib/import/sheets/types';
import type { ErrorReporter } from '@/lib/services/types';

export type FileContent =
  | { layout: 'notes'; notes: ParsedNote[] }
  | { layout: 'export'; records: SyncRecord[] }
  | ParsedSheet;

export interface ParsedFile {
  name: string;
  /** `null` when the whole file failed. */
  content: FileContent | null;
  /** A PDF can have both readable notes and failures. */
  failures: ImportFailure[];
}

export interface ReadProgress {
  /** The files with a lower index are finished. */
  fileIndex: number;
  /** `null` until the first page of a PDF, and for other files. */
  pages: { page: number; pageCount: number } | null;
}

export interface PasswordRequest {
  fileName: string;
  /** The password that the user last typed for this file was wrong. */
  isRetry: boolean;
}

export interface ReadOptions {
  /** Resolves to `null` to skip the file. */
  requestPassword(request: PasswordRequest): Promise<string | null>;
  errorReporter: ErrorReporter;
  onProgress?(progress: ReadProgress): void;
  signal?: AbortSignal;
}
