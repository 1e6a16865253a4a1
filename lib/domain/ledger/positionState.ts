import type { IsoDate } from '../dates';
import { getFuturePointValue } from '../instruments/derivatives';
import { CENTAVOS_PER_REAL, multiplyDivide, type Centavos } from '../money';
import type { AssetClass } from '../records';
import type { Fill } from './fill';
import type { Holding, Market, Position, ShortLot, ShortPositionWarning } from './types';

const AVERAGE_PRICE_SCALE = 100;

/** A position while the ledger runs. Quantities and costs are negative when it is short. */
export interface PositionState extends Position {
  market: Market;
  /** Value of one unit at a quoted price of 1.00. */
  pointValue: Centavos;
  /** Quantity and cost as of the last increase. A reduction changes neither, nor the average. */
  basisQuantity: number;
  basisCost: Centavos;
  shortLots: readonly ShortLot[];
  shortSince: IsoDate;
  lastShortWarning: ShortPositionWarning | null;
  lastTradeId: string | null;
  /** While day trades are matched: one broker's fills of one side that await the other side. */
  unmatchedFills: Fill[] | null;
}

export function getMarket(assetClass: AssetClass | null): Market {
  if (assetClass === 'option') {
    return 'options';
  }
  return assetClass === 'future' ? 'futures' : 'spot';
}

export function createPositionState(ticker: string, assetClass: AssetClass | null): PositionState {
  return {
    ticker,
    assetClass,
    quantity: 0,
    investedAmount: 0,
    averagePrice: 0,
    realizedResult: 0,
    expiryDate: null,
    fractionCost: null,
    market: getMarket(assetClass),
    pointValue: getFuturePointValue(ticker) ?? CENTAVOS_PER_REAL,
    basisQuantity: 0,
    basisCost: 0,
    shortLots: [],
    shortSince: '',
    lastShortWarning: null,
    lastTradeId: null,
    unmatchedFills: null,
  };
}

/** Replaces the quantity and cost, and starts a new average from them. */
export function setBasis(position: PositionState, quantity: number, cost: Centavos): void {
  position.quantity = quantity;
  position.investedAmount = cost;
  position.basisQuantity = quantity;
  position.basisCost = cost;
  if (quantity === 0) {
    position.averagePrice = 0;
    position.expiryDate = null;
    return;
  }
  const scaledAverage = multiplyDivide(
    cost,
    AVERAGE_PRICE_SCALE * CENTAVOS_PER_REAL,
    quantity * position.pointValue,
  );
  position.averagePrice = scaledAverage / AVERAGE_PRICE_SCALE;
}

/** `quantity` and `cost` are signed like the position. */
export function increasePosition(position: PositionState, quantity: number, cost: Centavos): void {
  setBasis(position, position.quantity + quantity, position.investedAmount + cost);
}

/**
 * Moves the position toward zero by the positive `quantity` and returns the cost released.
 * Rounding the remaining cost, not the released one, makes the releases add up to the whole cost.
 */
export function reducePosition(position: PositionState, quantity: number): Centavos {
  const previousCost = position.investedAmount;
  const remainingQuantity = position.quantity - Math.sign(position.quantity) * quantity;
  if (remainingQuantity === 0) {
    setBasis(position, 0, 0);
    return previousCost;
  }
  const { basisCost, basisQuantity } = position;
  position.quantity = remainingQuantity;
  position.investedAmount = multiplyDivide(basisCost, remainingQuantity, basisQuantity);
  return previousCost - position.investedAmount;
}

export function toHolding(source: Holding): Holding {
  const { ticker, assetClass, quantity, investedAmount, averagePrice } = source;
  return { ticker, assetClass, quantity, investedAmount, averagePrice };
}

export function toPosition(position: PositionState): Position {
  const { realizedResult, expiryDate, fractionCost } = position;
  return Object.assign(toHolding(position), { realizedResult, expiryDate, fractionCost });
}
