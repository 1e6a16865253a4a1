import { CFB, read, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';

import { ImportError } from '@/lib/import/errors';

import { hasValue, toTextCell, type Cell, type Grid, type GridRow } from './grid';
import { inflateWorkbook } from './inflateWorkbook';

function toCell(cell: CellObject | undefined): Cell {
  // An error cell's value is a numeric error code.
  if (cell?.t === 'e') {
    return '#ERROR';
  }
  if (cell?.v === undefined) {
    return null;
  }
  return typeof cell.v === 'number' ? cell.v : toTextCell(String(cell.v));
}

/** Ignores the declared range, which B3 writes as `A1` and LibreOffice as 1,048,576 rows. */
function readRows(worksheet: WorkSheet): GridRow[] {
  const sparseRows: CellObject[][] = worksheet['!data'] ?? [];
  return sparseRows
    .map((cells, rowIndex) => ({ rowNumber: rowIndex + 1, cells: Array.from(cells, toCell) }))
    .filter(hasValue);
}

/** Leaves out the document properties, on which xlsx does not terminate when they are damaged. */
function extractWorkbookStream(bytes: Uint8Array): Uint8Array {
  const container: unknown = CFB.read(bytes, { type: 'array' });
  if (CFB.find(container, 'EncryptedPackage') !== null) {
    throw new ImportError('protectedSheet');
  }
  const stream = CFB.find(container, 'Workbook') ?? CFB.find(container, 'Book');
  if (stream === null) {
    throw new ImportError('unknownSheet', {}, 'the compound file has no Workbook stream');
  }
  return Uint8Array.from(stream.content);
}

function parseWorkbook(bytes: Uint8Array, container: 'zip' | 'compoundFile'): WorkBook {
  try {
    return read(container === 'zip' ? inflateWorkbook(bytes) : extractWorkbookStream(bytes), {
      type: 'array',
      dense: true,
      cellText: false,
      cellHTML: false,
      cellFormula: false,
    });
  } catch (error) {
    if (error instanceof ImportError) {
      throw error;
    }
    const reason = String(error);
    throw new ImportError(/password/i.test(reason) ? 'protectedSheet' : 'corruptFile', {}, reason);
  }
}

export function readWorkbook(bytes: Uint8Array, container: 'zip' | 'compoundFile'): Grid[] {
  const workbook = parseWorkbook(bytes, container);
  // xlsx leaves out a worksheet that it cannot parse.
  const worksheets = Object.values(workbook.Sheets);
  if (worksheets.length === 0) {
    throw new ImportError('corruptFile', {}, 'the workbook has no readable worksheet');
  }
  return worksheets.map((worksheet) => ({
    rows: readRows(worksheet),
    isCsv: false,
    uses1904Epoch: workbook.Workbook?.WBProps?.date1904 === true,
  }));
}
