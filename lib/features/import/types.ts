import type { TickerResolver } from '@/lib/domain/instruments/tickerResolver';
import type { Ledger } from '@/lib/domain/ledger/types';
import type { ImportPreview } from '@/lib/import/preview/types';
import type { ParsedFile, PasswordRequest, ReadProgress } from '@/lib/import/reading/types';
import type { PickableFileType } from '@/lib/services/types';

export interface PasswordPrompt extends PasswordRequest {
  /** The submitted password is being tried on the file. */
  isVerifying: boolean;
  /** `null` skips the file. */
  submitPassword(password: string | null): void;
}

/** The files of one use of the picker, after reading. */
export interface ParsedPick {
  fileType: PickableFileType;
  files: ParsedFile[];
  importId: string;
  tickerResolver: TickerResolver;
}

export interface ImportResult {
  preview: ImportPreview;
  portfolioId: string;
  ledgerBefore: Ledger;
}

export type ImportStep =
  | { name: 'choose' }
  | {
      name: 'read';
      fileNames: string[];
      progress: ReadProgress;
      passwordPrompt: PasswordPrompt | null;
    }
  | { name: 'review'; pick: ParsedPick }
  | { name: 'done'; result: ImportResult };
