import { getFuturePointValue } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL } from '@/lib/domain/money';
import { MAX_AMOUNT, MAX_QUANTITY } from '@/lib/domain/recordLimits';

import type { GridRow } from './grid';
import { toCentavos, type NumberReader, type RowNumbers } from './numberCells';
import { createCellError, type Table } from './table';
import type { SheetTradeRow } from './types';

/** In reais. A program can save a price rounded to the two decimals that it displays. */
const PRICE_TOLERANCE = 0.005;
const AMOUNT_TOLERANCE = 0.01;

/** Some very cheap securities are quoted per lot instead of per unit. */
const QUOTE_LOT_SIZES = [100, 1_000, 10_000, 1_000_000];

/** `priceFactor` converts the quoted price to reais per unit. */
function isProductEqualToAmount(numbers: RowNumbers, priceFactor: number): boolean {
  const { quantity, unitPrice, amount } = numbers;
  if (quantity === null || unitPrice === null || amount === null || !Number.isInteger(quantity)) {
    return false;
  }
  const difference = Math.abs(quantity * unitPrice * priceFactor - amount);
  return difference <= quantity * PRICE_TOLERANCE * priceFactor + AMOUNT_TOLERANCE;
}

function isQuotedPerLot(numbers: RowNumbers): boolean {
  return QUOTE_LOT_SIZES.some(
    (lotSize) => (numbers.quantity ?? 0) >= lotSize && isProductEqualToAmount(numbers, 1 / lotSize),
  );
}

function isValidMoney(reais: number | null): reais is number {
  return reais !== null && reais > 0 && toCentavos(reais) <= MAX_AMOUNT;
}

/** Reads a trade's figures and checks that quantity times price gives its amount. */
export function readTradeFigures(
  table: Table,
  row: GridRow,
  ticker: string,
  readNumbers: NumberReader,
): Pick<SheetTradeRow, 'quantity' | 'unitPrice' | 'amount'> {
  const priceFactor = (getFuturePointValue(ticker) ?? CENTAVOS_PER_REAL) / CENTAVOS_PER_REAL;
  const numbers = readNumbers(row, (candidate) => isProductEqualToAmount(candidate, priceFactor));
  const { quantity, unitPrice, amount } = numbers;

  if (!quantity || !Number.isInteger(quantity) || quantity > MAX_QUANTITY) {
    throw createCellError('invalidCell', table, row, 'quantity');
  }
  if (!isValidMoney(unitPrice)) {
    throw createCellError('invalidCell', table, row, 'unitPrice');
  }
  if (!isValidMoney(amount)) {
    throw createCellError('invalidCell', table, row, 'amount');
  }
  if (!isProductEqualToAmount(numbers, priceFactor) && !isQuotedPerLot(numbers)) {
    throw createCellError('amountMismatch', table, row, 'amount');
  }
  return { quantity, unitPrice: toCentavos(unitPrice), amount: toCentavos(amount) };
}
