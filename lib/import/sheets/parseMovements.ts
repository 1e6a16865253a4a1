import { MAX_AMOUNT, MAX_QUANTITY } from '@/lib/domain/recordLimits';

import { createDateReader } from './dateCells';
import type { GridRow } from './grid';
import {
  findDirection,
  findMovementKind,
  findProductSkipReason,
  findSkipReason,
} from './movementLabels';
import { createNumberReader, toCentavos, type NumberReader, type RowNumbers } from './numberCells';
import { selectRecordRows, sortOldestFirst } from './recordRows';
import { createCellError, describeRow, getCell, getText, readCell, type Table } from './table';
import { parseProductTicker } from './tickerCells';
import type { MovementKind, MovementRow, ParsedMovementsSheet, SkipReason } from './types';

/** The price is gross and rounded and the amount is net of tax, so only their magnitudes agree. */
const MAX_GROSS_TO_NET_RATIO = 2;

type Classification = { kind: MovementKind } | { reason: SkipReason };

function isPlausiblePayment({ quantity, unitPrice, amount }: RowNumbers): boolean {
  if (!quantity || !unitPrice || !amount) {
    return false;
  }
  const ratio = (quantity * unitPrice) / amount;
  return ratio <= MAX_GROSS_TO_NET_RATIO && ratio >= 1 / MAX_GROSS_TO_NET_RATIO;
}

function classifyRow(table: Table, row: GridRow): Classification {
  const label = getCell(table, row, 'category');
  if (label === null) {
    throw createCellError('invalidCell', table, row, 'category');
  }
  const reason =
    findProductSkipReason(getText(table, row, 'security') ?? '') ?? findSkipReason(label);
  const kind = findMovementKind(label);
  if (reason !== undefined || kind === undefined) {
    return { reason: reason ?? 'unknownMovement' };
  }
  // An exercise debits the rights. Any other debit reverses an event or is its outgoing side.
  const isDebit = readCell(table, row, 'side', findDirection) === 'debit';
  return isDebit && kind !== 'subscriptionExercise' ? { reason: 'debitedEvent' } : { kind };
}

function readMovementFigures(
  table: Table,
  row: GridRow,
  readNumbers: NumberReader,
): Pick<MovementRow, 'quantity' | 'unitPrice' | 'amount'> {
  const { quantity, unitPrice, amount } = readNumbers(row, isPlausiblePayment);
  if (quantity === null || quantity > MAX_QUANTITY) {
    throw createCellError('invalidCell', table, row, 'quantity');
  }
  if (amount !== null && toCentavos(amount) > MAX_AMOUNT) {
    throw createCellError('invalidCell', table, row, 'amount');
  }
  return { quantity, unitPrice, amount: amount === null ? null : toCentavos(amount) };
}

/** Parses a Movimentação table. It yields no trades: its settlements repeat those of Negociação. */
export function parseMovements(fullTable: Table): ParsedMovementsSheet {
  const table = selectRecordRows(fullTable, findDirection);
  const readDate = createDateReader(table);
  const readNumbers = createNumberReader(table);
  const movements: MovementRow[] = [];
  const skippedRows: ParsedMovementsSheet['skippedRows'] = [];

  for (const row of table.rows) {
    const { rowNumber } = row;
    const classification = classifyRow(table, row);
    if ('reason' in classification) {
      const { reason } = classification;
      skippedRows.push({ rowNumber, reason, description: describeRow(table, row) });
      continue;
    }
    movements.push({
      rowNumber,
      date: readDate(row, 'date'),
      kind: classification.kind,
      ticker: readCell(table, row, 'security', parseProductTicker),
      institution: getText(table, row, 'institution'),
      description: describeRow(table, row),
      ...readMovementFigures(table, row, readNumbers),
    });
  }
  return { layout: 'movements', movements: sortOldestFirst(movements, table), skippedRows };
}
