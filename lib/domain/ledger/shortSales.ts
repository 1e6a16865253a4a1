import { getMonthId, type MonthId } from '../dates';
import { allocateByLargestRemainder, type Centavos } from '../money';
import type { Trade } from '../records';
import type { LedgerState } from './ledgerState';
import type { PositionState, ShortLot } from './positionState';
import type { SaleMonthResult } from './types';

/** Returns the month whose stock sales decide the exemption of `sale`; null if it is never exempt. */
function getExemptionMonthId(sale: Trade): MonthId | null {
  return sale.tradeType === 'regular' ? getMonthId(sale.date) : null;
}

/** Records a short sale of `quantity` units. Call it before the position is increased. */
export function addShortLot(position: PositionState, sale: Trade, quantity: number): void {
  if (position.quantity === 0) {
    position.shortLots = [];
    position.shortSince = sale.date;
  }
  const saleMonthId = getExemptionMonthId(sale);
  const lot = position.shortLots.find((candidate) => candidate.saleMonthId === saleMonthId);
  if (lot === undefined) {
    position.shortLots.push({ saleMonthId, quantity });
  } else {
    lot.quantity += quantity;
  }
}

/** Splits the `result` of a buy-back among the sale months by their open quantity. */
export function splitShortResult(lots: readonly ShortLot[], result: Centavos): SaleMonthResult[] {
  const results = allocateAmongLots(lots, result);
  return lots.map(({ saleMonthId }, index) => ({ saleMonthId, result: results[index] ?? 0 }));
}

/** Returns `lots` resized in proportion so that they add up to the positive `quantity`. */
export function resizeShortLots(lots: readonly ShortLot[], quantity: number): ShortLot[] {
  const quantities = allocateAmongLots(lots, quantity);
  return lots
    .map(({ saleMonthId }, index) => ({ saleMonthId, quantity: quantities[index] ?? 0 }))
    .filter((lot) => lot.quantity > 0);
}

function allocateAmongLots(lots: readonly ShortLot[], total: number): number[] {
  const weights = lots.map((lot) => lot.quantity);
  return allocateByLargestRemainder(total, weights);
}

/** A short position in a spot asset usually means that a purchase is missing. */
export function warnOfShortPosition(
  state: LedgerState,
  position: PositionState,
  trade: Trade,
  shortQuantity: number,
): void {
  const { ticker, shortSince, lastShortWarning } = position;
  const { date, id: recordId } = trade;
  if (lastShortWarning !== null && getMonthId(lastShortWarning.date) === getMonthId(date)) {
    lastShortWarning.quantity = Math.max(lastShortWarning.quantity, shortQuantity);
    return;
  }
  position.lastShortWarning = {
    code: 'shortPosition',
    ticker,
    date,
    recordId,
    quantity: shortQuantity,
    shortSince,
  };
  state.warnings.push(position.lastShortWarning);
}
