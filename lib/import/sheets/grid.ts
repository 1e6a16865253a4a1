import { ImportError } from '@/lib/import/errors';

export const MAX_ROW_COUNT = 200_000;

/** Title and header rows that do not count toward `MAX_ROW_COUNT`. */
export const MAX_HEADER_ROW_COUNT = 50;

/** Trimmed text, a number, or `null` for an empty cell. */
export type Cell = string | number | null;

export interface GridRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: Cell[];
}

/** One worksheet or one CSV file. */
export interface Grid {
  /** The rows that have at least one value. */
  rows: GridRow[];
  isCsv: boolean;
  /** Whether date serials count from 1904, as in older Excel for Mac, instead of 1900. */
  uses1904Epoch: boolean;
}

/** B3 writes `-` for an empty value. A final U+FFFD is a Windows-1252 no-break space. */
export function toTextCell(text: string): Cell {
  const trimmedText = text.trim().replace(/\uFFFD$/, '');
  return trimmedText === '' || trimmedText === '-' ? null : trimmedText;
}

export function hasValue(row: GridRow): boolean {
  return row.cells.some((cell) => cell !== null);
}

export function assertRowLimit(rowCount: number): void {
  if (rowCount > MAX_ROW_COUNT) {
    throw new ImportError('tooManyRows', { limit: MAX_ROW_COUNT });
  }
}
