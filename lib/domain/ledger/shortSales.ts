import { getMonthId, type MonthId } from '../dates';
import { allocateByLargestRemainder, sumBy, type Centavos } from '../money';
import type { Trade } from '../records';
import type { LedgerState } from './ledgerState';
import type { PositionState } from './positionState';
import type { ShortLot } from './types';

/** Turns a lot's fractional quantity into the integer that an exact allocation needs. */
const WEIGHT_PER_UNIT = 1_000_000;

/** Returns the month whose stock sales decide the exemption of `sale`; null if it is never exempt. */
function getExemptionMonthId(sale: Trade): MonthId | null {
  return sale.tradeType === 'regular' ? getMonthId(sale.date) : null;
}

/** Records a short sale of `quantity` units. Call it before the position is increased. */
export function addShortLot(position: PositionState, sale: Trade, quantity: number): void {
  if (position.quantity === 0) {
    position.shortSince = sale.date;
  }
  const saleMonthId = getExemptionMonthId(sale);
  const lots = getOpenShortLots(position);
  const lastLot = lots.at(-1);
  if (lastLot?.saleMonthId === saleMonthId) {
    lots[lots.length - 1] = { saleMonthId, quantity: lastLot.quantity + quantity };
  } else {
    lots.push({ saleMonthId, quantity });
  }
  position.shortLots = lots;
}

/** Returns a copy of the position's lots that adds up to its current short quantity. */
export function getOpenShortLots(position: PositionState): ShortLot[] {
  return position.quantity < 0 ? resizeShortLots(position.shortLots, -position.quantity) : [];
}

/** Returns `lots` resized in proportion so that they add up to the positive `quantity`. */
export function resizeShortLots(lots: readonly ShortLot[], quantity: number): ShortLot[] {
  const factor = quantity / sumBy(lots, (lot) => lot.quantity);
  return lots
    .map((lot) => ({ saleMonthId: lot.saleMonthId, quantity: lot.quantity * factor }))
    .filter((lot) => getLotWeight(lot) > 0);
}

/** Splits the `result` of a buy-back among `lots` by their quantity. */
export function splitShortResult(lots: readonly ShortLot[], result: Centavos): Centavos[] {
  return allocateByLargestRemainder(result, lots.map(getLotWeight));
}

function getLotWeight(lot: ShortLot): number {
  return Math.round(lot.quantity * WEIGHT_PER_UNIT);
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
