import { read, type CellObject, type WorkBook, type WorkSheet } from 'xlsx';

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

function parseWorkbook(bytes: Uint8Array, container: 'zip' | 'compoundFile'): WorkBook {
  try {
    return read(container === 'zip' ? inflateWorkbook(bytes) : bytes, {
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
  return Object.values(workbook.Sheets).map((worksheet) => ({
    rows: readRows(worksheet),
    isCsv: false,
    uses1904Epoch: workbook.Workbook?.WBProps?.date1904 === true,
  }));
}
