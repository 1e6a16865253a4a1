import { ImportError, type ImportFailure, throwIfCancelled } from '@/lib/import/errors';
import { readNotePdf } from '@/lib/import/notes/readNotePdf';
import { readSheet } from '@/lib/import/sheets/readSheet';
import type { ErrorReporter, PickedFile } from '@/lib/services/types';

import {
  assertSizeWithinLimit,
  detectFileType,
  getSizeLimitByName,
  getSizeLimitByType,
} from './fileType';
import { readExport } from './readExport';
import type { ParsedFile, ReadOptions } from './types';
import { isPasswordCode, unlockPdf } from './unlockPdf';

interface FileOptions extends ReadOptions {
  fileIndex: number;
  knownPasswords: string[];
}

/** Reads `files` in order. An invalid file yields its failures; only cancellation rejects. */
export async function readFiles(
  files: readonly PickedFile[],
  options: ReadOptions,
): Promise<ParsedFile[]> {
  const parsedFiles: ParsedFile[] = [];
  const knownPasswords: string[] = [];
  for (const [fileIndex, file] of files.entries()) {
    throwIfCancelled(options.signal);
    options.onProgress?.({ fileIndex, pages: null });
    const parsedFile = await readFile(file, { ...options, fileIndex, knownPasswords }).catch(
      (error: unknown) => ({ name: file.name, content: null, failures: [toFailure(error)] }),
    );
    throwIfCancelled(options.signal);
    reportFailures(parsedFile.failures, options.errorReporter);
    parsedFiles.push(parsedFile);
  }
  return parsedFiles;
}

async function readFile(file: PickedFile, options: FileOptions): Promise<ParsedFile> {
  const { name } = file;
  assertSizeWithinLimit(file.size, getSizeLimitByName(name));
  const bytes = await file.readBytes();
  if (bytes.length === 0) throw new ImportError('emptyFile');
  const fileType = detectFileType(bytes);
  assertSizeWithinLimit(bytes.length, getSizeLimitByType(fileType));

  switch (fileType) {
    case 'pdf':
      return readPdf(name, bytes, options);
    case 'export':
      return { name, content: { layout: 'export', records: readExport(bytes) }, failures: [] };
    case 'spreadsheet':
      return { name, content: await readSheet(bytes), failures: [] };
  }
}

async function readPdf(name: string, bytes: Uint8Array, options: FileOptions): Promise<ParsedFile> {
  const { fileIndex, knownPasswords, signal } = options;
  const { notes, errors } = await unlockPdf(
    (password) =>
      readNotePdf(bytes, {
        password,
        signal,
        onProgress: (pages) => options.onProgress?.({ fileIndex, pages }),
      }),
    {
      knownPasswords,
      requestPassword: (isRetry) => options.requestPassword({ fileName: name, isRetry }),
    },
  );
  const content = notes.length === 0 ? null : ({ layout: 'notes', notes } as const);
  return { name, content, failures: errors.map(toFailure) };
}

function toFailure(error: unknown): ImportFailure {
  return error instanceof ImportError ? error.toFailure() : { code: 'unreadableFile' };
}

function reportFailures(failures: readonly ImportFailure[], errorReporter: ErrorReporter): void {
  for (const { code, layout, page } of failures) {
    if (!isPasswordCode(code)) errorReporter.reportError({ area: 'import', code, layout, page });
  }
}
