import { getFuturePointValue } from '@/lib/domain/instruments/derivatives';

import { createDateReader } from './dateCells';
import { createLabelLookup } from './labels';
import { LEGACY_INSTITUTION_LABEL } from './layouts';
import { createNumberReader } from './numberCells';
import { selectRecordRows, sortOldestFirst } from './recordRows';
import { describeRow, getCell, getText, readCell, type Table } from './table';
import { parseTicker } from './tickerCells';
import { readTradeFigures } from './tradeFigures';
import { findMarket, findSide } from './tradeLabels';
import type { ParsedTradesSheet, SheetTradeRow, SkippedRow } from './types';

const isInstitutionLabel = createLabelLookup({ [LEGACY_INSTITUTION_LABEL]: true });

/** InfoCEI writes `308 – NAME`, with B3's participant code first. */
function findLegacyInstitution({ titleRows }: Table): string | null {
  const labelIndex = titleRows.findIndex((row) => row.cells.some(isInstitutionLabel));
  const columnIndex = titleRows[labelIndex]?.cells.findIndex(isInstitutionLabel) ?? -1;
  const cell = titleRows[labelIndex + 1]?.cells[columnIndex];
  return typeof cell === 'string' ? cell.replace(/^\d+\W+/, '') : null;
}

/** Parses a Negociação or an InfoCEI table. */
export function parseTrades(fullTable: Table): ParsedTradesSheet {
  const table = selectRecordRows(fullTable, findSide);
  const readDate = createDateReader(table);
  const readNumbers = createNumberReader(table);
  const legacyInstitution = findLegacyInstitution(table);
  const trades: SheetTradeRow[] = [];
  const skippedRows: SkippedRow[] = [];

  for (const row of table.rows) {
    const { rowNumber } = row;
    const market = readCell(table, row, 'category', findMarket);
    if (market === 'forward' || market === 'fixedIncome') {
      skippedRows.push({ rowNumber, reason: market, description: describeRow(table, row) });
      continue;
    }
    const ticker = readCell(table, row, 'security', parseTicker);
    if (market === 'future' && getFuturePointValue(ticker) === null) {
      const description = describeRow(table, row);
      skippedRows.push({ rowNumber, reason: 'unsupportedFuture', description });
      continue;
    }
    // B3 also fills this column on some spot rows, where it is not an expiry.
    const hasExpiry =
      (market === 'option' || market === 'future') && getCell(table, row, 'expiryDate') !== null;
    trades.push({
      rowNumber,
      date: readDate(row, 'date'),
      side: readCell(table, row, 'side', findSide),
      market,
      ticker,
      institution: getText(table, row, 'institution') ?? legacyInstitution,
      expiryDate: hasExpiry ? readDate(row, 'expiryDate') : null,
      ...readTradeFigures(table, row, ticker, readNumbers),
    });
  }

  const layout = table.layout === 'legacyTrades' ? 'legacyTrades' : 'trades';
  return { layout, trades: sortOldestFirst(trades, table), skippedRows };
}
