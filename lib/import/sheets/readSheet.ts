import { findTable } from './findTable';
import type { Grid } from './grid';
import { parseMovements } from './parseMovements';
import { parseTrades } from './parseTrades';
import { readCsv } from './readCsv';
import type { ParsedSheet } from './types';

/** xlsx and ods. */
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];
/** xls, and any workbook that has a password. */
const COMPOUND_FILE_SIGNATURE = [0xd0, 0xcf, 0x11, 0xe0];

async function readGrids(bytes: Uint8Array): Promise<Grid[]> {
  const hasSignature = (signature: readonly number[]): boolean =>
    signature.every((byte, index) => bytes[index] === byte);
  const isZip = hasSignature(ZIP_SIGNATURE);
  if (!isZip && !hasSignature(COMPOUND_FILE_SIGNATURE)) {
    return [readCsv(bytes)];
  }
  // Evaluating xlsx is slow, so it is kept out of the app's launch.
  const { readWorkbook } = await import('./readWorkbook');
  return readWorkbook(bytes, isZip ? 'zip' : 'compoundFile');
}

/** Reads a B3 export saved as xlsx, xls, ods or CSV. Throws `ImportError` at the first invalid row. */
export async function readSheet(bytes: Uint8Array): Promise<ParsedSheet> {
  const table = findTable(await readGrids(bytes));
  return table.layout === 'movements' ? parseMovements(table) : parseTrades(table);
}
