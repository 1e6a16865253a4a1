import { CENTAVOS_PER_REAL, type Centavos } from '@/lib/domain/money';

import type { Cell, GridRow } from './grid';
import { createCellError, getCell, type Table } from './table';

const NUMBER_COLUMNS = ['quantity', 'unitPrice', 'amount'] as const;
type NumberColumn = (typeof NUMBER_COLUMNS)[number];

/** Prices and amounts are in reais. An empty cell is `null`. */
export type RowNumbers = Record<NumberColumn, number | null>;

type DecimalMark = 'comma' | 'dot';

/** A cell's value under each decimal mark, or `undefined` where that mark does not fit the text. */
type Interpretations = Record<DecimalMark, number | null | undefined>;

const COMMA_DECIMAL = /^(\d+|[1-9]\d{0,2}(\.\d{3})+)(,\d+)?(e[+-]?\d+)?$/i;
const DOT_DECIMAL = /^(\d+|[1-9]\d{0,2}(,\d{3})+)(\.\d+)?(e[+-]?\d+)?$/i;

/** U+FFFD is a Windows-1252 no-break space. */
const CURRENCY_AND_SPACES = /R\$|[\s\uFFFD]/gi;

function interpretCell(cell: Cell): Interpretations {
  if (typeof cell !== 'string') {
    const value = cell === null || cell >= 0 ? cell : undefined;
    return { comma: value, dot: value };
  }
  const text = cell.normalize('NFKC').replace(CURRENCY_AND_SPACES, '');
  // Excel's accounting format writes zero as `R$ -`.
  if (text === '-') {
    return { comma: null, dot: null };
  }
  return {
    comma: COMMA_DECIMAL.test(text) ? Number(text.replace(/\./g, '').replace(',', '.')) : undefined,
    dot: DOT_DECIMAL.test(text) ? Number(text.replace(/,/g, '')) : undefined,
  };
}

/** The one mark that the unambiguous cells of `columns` use, if they agree. */
function findDecimalMark(table: Table, columns: readonly NumberColumn[]): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const row of table.rows) {
    for (const column of columns) {
      const { comma, dot } = interpretCell(getCell(table, row, column));
      if ((comma === undefined) !== (dot === undefined)) {
        marks.add(comma === undefined ? 'dot' : 'comma');
      }
    }
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

function listValues(table: Table, row: GridRow, column: NumberColumn): (number | null)[] {
  const { comma, dot } = interpretCell(getCell(table, row, column));
  const values = (comma === dot ? [comma] : [comma, dot]).filter((value) => value !== undefined);
  if (values.length === 0) {
    throw createCellError('invalidCell', table, row, column);
  }
  return values;
}

function listCandidates(table: Table, row: GridRow): RowNumbers[] {
  const candidates: RowNumbers[] = [];
  for (const quantity of listValues(table, row, 'quantity')) {
    for (const unitPrice of listValues(table, row, 'unitPrice')) {
      for (const amount of listValues(table, row, 'amount')) {
        candidates.push({ quantity, unitPrice, amount });
      }
    }
  }
  return candidates;
}

export type NumberReader = (
  row: GridRow,
  isConsistent: (numbers: RowNumbers) => boolean,
) => RowNumbers;

/**
 * Returns a reader of a row's quantity, price and amount. Text such as `1.234` has two values; the
 * row's own arithmetic (`isConsistent`) chooses first, then the column's decimal mark, then the table's.
 */
export function createNumberReader(table: Table): NumberReader {
  const marksByColumn = new Map<NumberColumn, DecimalMark>();

  const readByDecimalMark = (row: GridRow, column: NumberColumn): number | null => {
    const [value = null, ...otherValues] = listValues(table, row, column);
    if (otherValues.length === 0) {
      return value;
    }
    const decimalMark =
      marksByColumn.get(column) ??
      findDecimalMark(table, [column]) ??
      findDecimalMark(table, NUMBER_COLUMNS);
    if (decimalMark === undefined) {
      throw createCellError('ambiguousCell', table, row, column);
    }
    marksByColumn.set(column, decimalMark);
    return interpretCell(getCell(table, row, column))[decimalMark] ?? null;
  };

  return (row, isConsistent) => {
    const candidates = listCandidates(table, row);
    const matches = candidates.length === 1 ? candidates : candidates.filter(isConsistent);
    const [match] = matches;
    if (match !== undefined && matches.length === 1) {
      return match;
    }
    return {
      quantity: readByDecimalMark(row, 'quantity'),
      unitPrice: readByDecimalMark(row, 'unitPrice'),
      amount: readByDecimalMark(row, 'amount'),
    };
  };
}

/** Rounds half up on the decimal digits, which `1.005 * 100` in binary would not. */
export function toCentavos(reais: number): Centavos {
  const centavos = reais * CENTAVOS_PER_REAL;
  return Math.round(centavos + centavos * Number.EPSILON);
}
