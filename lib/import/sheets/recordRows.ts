import type { IsoDate } from '@/lib/domain/dates';
import { compareStrings } from '@/lib/domain/ordering';

import { splitDateText } from './dateText';
import type { Cell, GridRow } from './grid';
import { getCell, getText, type Table } from './table';

const TOTAL_LABEL = /\b(sub)?tota(l|is)\b|\bsoma\b/i;
const TICKER_PREFIX = /^[a-z][a-z0-9]{3,}\d/i;

/**
 * Removes totals, repeated headers and footers. A row with a side, a date or a ticker is kept, so
 * that a damaged record is reported instead of dropped.
 */
export function selectRecordRows(table: Table, findSide: (cell: Cell) => unknown): Table {
  const isRecord = (row: GridRow): boolean => {
    if (findSide(getCell(table, row, 'side')) !== undefined) {
      return true;
    }
    if (row.cells.some((cell) => typeof cell === 'string' && TOTAL_LABEL.test(cell))) {
      return false;
    }
    return (
      splitDateText(getText(table, row, 'date') ?? '') !== undefined ||
      TICKER_PREFIX.test(getText(table, row, 'security') ?? '')
    );
  };
  return { ...table, rows: table.rows.filter(isRecord) };
}

/**
 * Sorts by date. The files have no time of day, so the order within a day follows the direction in
 * which the dates run, or the export's own direction when they do not show one.
 */
export function sortOldestFirst<Row extends { date: IsoDate }>(
  rows: readonly Row[],
  table: Table,
): Row[] {
  const compareDates = (first: Row, second: Row): number => compareStrings(first.date, second.date);
  const descentBalance = rows.reduce(
    (balance, row, index) => balance + compareDates(rows[index - 1] ?? row, row),
    0,
  );
  const isNewestFirst = descentBalance === 0 ? table.layout !== 'legacyTrades' : descentBalance > 0;
  return (isNewestFirst ? [...rows].reverse() : [...rows]).sort(compareDates);
}
