import { createDate, isValidDate, MONTHS_PER_YEAR, type IsoDate } from '@/lib/domain/dates';

import { splitDateText, type DateParts } from './dateText';
import type { Cell, GridRow } from './grid';
import type { Column } from './layouts';
import { createCellError, getCell, type Table } from './table';

const MILLISECONDS_PER_DAY = 86_400_000;
const SERIAL_EPOCH_1900 = Date.UTC(1899, 11, 30);
const SERIAL_EPOCH_1904 = Date.UTC(1904, 0, 1);
const SERIAL_TEXT = /^\d{5}([.,]\d+)?$/;
const PADDED_DATE = /^\d{2}\D\d{2}\D/;
const LEADING_ZERO = /^(\d+\D)?0/;

/** A year outside this range is a typing error or a number that is not a date serial. */
const MIN_YEAR = 1990;
const MAX_YEAR = 2099;

type FieldOrder = 'dayFirst' | 'monthFirst' | 'unknown';

function splitDateCell(cell: Cell, table: Table): DateParts | undefined {
  if (cell === null) {
    return undefined;
  }
  if (typeof cell === 'string' && !SERIAL_TEXT.test(cell)) {
    return splitDateText(cell);
  }
  const epoch = table.uses1904Epoch ? SERIAL_EPOCH_1904 : SERIAL_EPOCH_1900;
  const date = new Date(epoch + Number.parseInt(String(cell), 10) * MILLISECONDS_PER_DAY);
  return {
    notation: 'explicit',
    year: date.getUTCFullYear(),
    month: date.getUTCMonth() + 1,
    day: date.getUTCDate(),
  };
}

function toIsoDate(year: number, month: number, day: number): IsoDate | undefined {
  const date = createDate(year, month, day);
  return year >= MIN_YEAR && year <= MAX_YEAR && isValidDate(date) ? date : undefined;
}

/** B3 and Brazilian programs pad to `dd/mm`; an unpadded `3/4/2025` is how US programs write. */
function findFieldOrder(partsByCell: Map<Cell, DateParts | undefined>): FieldOrder {
  const dates = [...partsByCell].flatMap(([cell, parts]) =>
    parts?.notation === 'numeric' ? [{ text: String(cell), ...parts }] : [],
  );
  if (dates.some(({ day }) => day > MONTHS_PER_YEAR)) {
    return 'dayFirst';
  }
  if (dates.some(({ month }) => month > MONTHS_PER_YEAR)) {
    return 'monthFirst';
  }
  const isPadded =
    dates.every(({ text }) => PADDED_DATE.test(text)) ||
    dates.some(({ text }) => LEADING_ZERO.test(text));
  return isPadded ? 'dayFirst' : 'unknown';
}

/**
 * A program set to US English turns `03/04/2025` into a serial for 4 March and leaves `13/04/2025`
 * as text. The result has only days up to 12 as serials and only later days as text.
 */
function isPartlyConverted(cells: readonly Cell[], table: Table): boolean {
  const hasEarlyDay = (cell: Cell): boolean =>
    (splitDateCell(cell, table)?.day ?? 0) <= MONTHS_PER_YEAR;
  const textCells = cells.filter((cell) => typeof cell === 'string');
  const serialCells = cells.filter((cell) => typeof cell === 'number');
  return textCells.length > 0 && !textCells.some(hasEarlyDay) && serialCells.every(hasEarlyDay);
}

/** Returns a reader of the table's dates. The order of day and month is decided for the whole table. */
export function createDateReader(table: Table): (row: GridRow, column: Column) => IsoDate {
  const dateCells = [...new Set(table.rows.map((row) => getCell(table, row, 'date')))];
  const expiryCells = new Set(table.rows.map((row) => getCell(table, row, 'expiryDate')));
  const partsByCell = new Map(
    [...dateCells, ...expiryCells].map((cell) => [cell, splitDateCell(cell, table)]),
  );
  const fieldOrder = findFieldOrder(partsByCell);
  const hasUnreliableSerials = isPartlyConverted(dateCells, table);
  const datesByCell = new Map<Cell, IsoDate>();

  const parseDate = (row: GridRow, column: Column): IsoDate => {
    const cell = getCell(table, row, column);
    const parts = partsByCell.get(cell);
    if (parts === undefined) {
      throw createCellError('invalidCell', table, row, column);
    }
    const { notation, year, month, day } = parts;
    const isSwapped = notation === 'numeric' && fieldOrder === 'monthFirst';
    const date = isSwapped ? toIsoDate(year, day, month) : toIsoDate(year, month, day);
    if (date === undefined) {
      throw createCellError('invalidCell', table, row, column);
    }
    const isOrderUnknown =
      typeof cell === 'number'
        ? hasUnreliableSerials
        : notation === 'numeric' && fieldOrder === 'unknown';
    if (isOrderUnknown && day !== month) {
      throw createCellError('ambiguousCell', table, row, column);
    }
    datesByCell.set(cell, date);
    return date;
  };

  return (row, column) => datesByCell.get(getCell(table, row, column)) ?? parseDate(row, column);
}
