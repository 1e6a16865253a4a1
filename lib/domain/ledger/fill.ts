import { multiplyDivide, type Centavos } from '../money';
import type { Trade } from '../records';
import type { PositionState } from './positionState';

/** A trade while its day runs. Matching, exercises and the position each consume a part of it. */
export interface Fill {
  trade: Trade;
  position: PositionState;
  /** Order within the day. */
  index: number;
  /** The trade's fees plus the option premium that an exercise moved to it. */
  charges: Centavos;
  remainingQuantity: number;
  /** The part of the net amount that was consumed so far. */
  consumedNetAmount: Centavos;
  dayTradeQuantity: number;
  /** The part of `dayTradeQuantity` in which this is the later trade. */
  dayTradeClosedQuantity: number;
  dayTradeResult: Centavos;
  swingClosedQuantity: number;
  swingResult: Centavos;
}

export function createFill(trade: Trade, position: PositionState, index: number): Fill {
  return {
    trade,
    position,
    index,
    charges: trade.fees,
    remainingQuantity: trade.quantity,
    consumedNetAmount: 0,
    dayTradeQuantity: 0,
    dayTradeClosedQuantity: 0,
    dayTradeResult: 0,
    swingClosedQuantity: 0,
    swingResult: 0,
  };
}

/** Returns the share of `total` that belongs to the first `quantity` units of `trade`. */
export function prorateAmount(total: Centavos, quantity: number, trade: Trade): Centavos {
  return quantity === trade.quantity ? total : multiplyDivide(total, quantity, trade.quantity);
}

/**
 * Consumes `quantity` units and returns their net amount: a purchase's cost or a sale's proceeds.
 * The running total is rounded, not each part, so the parts add up to the trade's net amount.
 */
export function consumeFill(fill: Fill, quantity: number): Centavos {
  const { trade, consumedNetAmount: previousNetAmount } = fill;
  fill.remainingQuantity -= quantity;
  const consumedQuantity = trade.quantity - fill.remainingQuantity;
  const amount = prorateAmount(trade.amount, consumedQuantity, trade);
  const charges = prorateAmount(fill.charges, consumedQuantity, trade);
  fill.consumedNetAmount = trade.side === 'buy' ? amount + charges : amount - charges;
  return fill.consumedNetAmount - previousNetAmount;
}
