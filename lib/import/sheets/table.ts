import { ImportError, type ImportErrorCode } from '@/lib/import/errors';

import type { Cell, Grid, GridRow } from './grid';
import { HEADERS, type Column } from './layouts';
import type { SheetLayout } from './types';

export type ColumnIndexes = Partial<Record<Column, number>>;

/** The part of a grid below a recognised header. */
export interface Table extends Grid {
  layout: SheetLayout;
  columnIndexes: ColumnIndexes;
  titleRows: GridRow[];
}

export function getCell(table: Table, row: GridRow, column: Column): Cell {
  const columnIndex = table.columnIndexes[column];
  return columnIndex === undefined ? null : (row.cells[columnIndex] ?? null);
}

export function getText(table: Table, row: GridRow, column: Column): string | null {
  const cell = getCell(table, row, column);
  return cell === null ? null : String(cell);
}

export function createCellError(
  code: ImportErrorCode,
  table: Table,
  row: GridRow,
  column: Column,
): ImportError {
  return new ImportError(
    code,
    { row: row.rowNumber, column: HEADERS[table.layout][column], layout: table.layout },
    `column ${column} has the value ${JSON.stringify(getCell(table, row, column))}`,
  );
}

/** Throws `invalidCell` when `parseCell` returns `undefined`. */
export function readCell<Value>(
  table: Table,
  row: GridRow,
  column: Column,
  parseCell: (cell: Cell) => Value | undefined,
): Value {
  const value = parseCell(getCell(table, row, column));
  if (value === undefined) {
    throw createCellError('invalidCell', table, row, column);
  }
  return value;
}

export function describeRow(table: Table, row: GridRow): string {
  return [getText(table, row, 'category'), getText(table, row, 'security')]
    .filter((text) => text !== null)
    .join(' · ');
}
