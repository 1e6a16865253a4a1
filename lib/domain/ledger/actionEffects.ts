import type { IsoDate } from '../dates';
import {
  CENTAVOS_PER_REAL,
  multiplyDivide,
  multiplyDivideTruncated,
  type Centavos,
  type Ratio,
} from '../money';
import { increasePosition, setBasis, type PositionState } from './positionState';
import { getOpenShortLots, resizeShortLots } from './shortSales';
import type { ShortLot } from './types';

/** Shares that an action takes as its base. `quantity` and `cost` are negative when short. */
interface Shares {
  quantity: number;
  cost: Centavos;
  shortLots: readonly ShortLot[];
  shortSince: IsoDate;
}

function getShares(position: PositionState): Shares {
  const { quantity, investedAmount: cost, shortLots, shortSince } = position;
  return { quantity, cost, shortLots, shortSince };
}

function removeShares(position: PositionState): Shares {
  const shares = getShares(position);
  position.shortLots = [];
  setBasis(position, 0, 0);
  return shares;
}

/** Credits `shares` at `ratio`. A fraction is set aside with its part of the cost. */
function creditShares(position: PositionState, shares: Shares, ratio: Ratio): void {
  const { numerator, denominator } = ratio;
  const quantity = multiplyDivideTruncated(shares.quantity, numerator, denominator);
  const cost = multiplyDivide(shares.cost, quantity * denominator, shares.quantity * numerator);
  const hasFraction = quantity * denominator !== shares.quantity * numerator;
  if (hasFraction) {
    addFractionCost(position, shares.cost - cost);
  }
  if (quantity < 0) {
    const heldLots = getOpenShortLots(position);
    position.shortLots = [...heldLots, ...resizeShortLots(shares.shortLots, -quantity)];
    position.shortSince = shares.shortSince;
  }
  increasePosition(position, quantity, cost);
}

function addFractionCost(position: PositionState, cost: Centavos): void {
  position.fractionCost = (position.fractionCost ?? 0) + cost;
}

/** The cost is unchanged (QA 722). */
export function applySplit(position: PositionState, ratio: Ratio): void {
  creditShares(position, removeShares(position), ratio);
}

/**
 * Returns the attributed cost of the new shares, which is exempt income (QA 721). A short position
 * owes the new shares and receives nothing, so its proceeds are unchanged.
 */
export function applyBonus(position: PositionState, ratio: Ratio, unitAmount: Ratio): Centavos {
  const exemptIncome = multiplyDivide(
    Math.max(position.quantity, 0) * ratio.numerator,
    unitAmount.numerator * CENTAVOS_PER_REAL,
    unitAmount.denominator * ratio.denominator,
  );
  position.investedAmount += exemptIncome;
  applySplit(position, { ...ratio, numerator: ratio.denominator + ratio.numerator });
  return exemptIncome;
}

export function applyConversion(source: PositionState, target: PositionState, ratio: Ratio): void {
  creditShares(target, removeShares(source), ratio);
  if (source.fractionCost !== null) {
    addFractionCost(target, source.fractionCost);
    source.fractionCost = null;
  }
}

export function applySpinOff(
  source: PositionState,
  target: PositionState,
  ratio: Ratio,
  costShare: Ratio,
): void {
  const cost = multiplyDivide(source.investedAmount, costShare.numerator, costShare.denominator);
  creditShares(target, { ...getShares(source), cost }, ratio);
  setBasis(source, source.quantity, source.investedAmount - cost);
}

/** Moves the cost, or a short position's proceeds, toward zero and no further. */
export function applyCapitalReturn(position: PositionState, unitAmount: Ratio): void {
  const { quantity, investedAmount } = position;
  const returnedAmount = multiplyDivide(
    Math.abs(quantity) * CENTAVOS_PER_REAL,
    unitAmount.numerator,
    unitAmount.denominator,
  );
  const reduction = Math.sign(investedAmount) * Math.min(returnedAmount, Math.abs(investedAmount));
  setBasis(position, quantity, investedAmount - reduction);
}

/** Returns the auction's result. A short position pays `amount` instead of receiving it. */
export function applyFractionSale(position: PositionState, amount: Centavos): Centavos {
  const cost = position.fractionCost ?? 0;
  position.fractionCost = null;
  return cost < 0 ? -cost - amount : amount - cost;
}
