import { RATES_START_DATE } from '../tax/rules';
import { trackExpiry } from './expiries';
import { consumeFill, prorateAmount, type Fill } from './fill';
import { addClosedTrade, type LedgerState } from './ledgerState';
import { increasePosition, reducePosition } from './positionState';
import { addShortLot, warnOfShortPosition } from './shortSales';
import type { TradeEntry } from './types';

/** Applies what remains of `fill` to its position, and writes the trade's ledger entry. */
export function applyFill(state: LedgerState, fill: Fill): void {
  const { trade, position } = fill;
  const previousQuantity = position.quantity;

  if (trade.side === 'buy') {
    applyPurchase(fill);
  } else {
    applySale(fill);
  }
  if (fill.swingClosedQuantity > 0) {
    addClosedTrade(state, position, {
      date: trade.date,
      kind: 'swing',
      quantity: fill.swingClosedQuantity,
      result: fill.swingResult,
      trade,
      shortLots: trade.side === 'buy' && previousQuantity < 0 ? position.shortLots : null,
    });
  }
  trackExpiry(state, position, trade);
  position.lastTradeId = trade.id;
  state.entries.push(createTradeEntry(fill));
  addTradeWarnings(state, fill, previousQuantity);
}

function applyPurchase(fill: Fill): void {
  const { position } = fill;
  const closedQuantity = Math.min(fill.remainingQuantity, -position.quantity);
  if (closedQuantity > 0) {
    const proceeds = 0 - reducePosition(position, closedQuantity);
    fill.swingResult = proceeds - consumeFill(fill, closedQuantity);
    fill.swingClosedQuantity = closedQuantity;
  }
  const openedQuantity = fill.remainingQuantity;
  if (openedQuantity > 0) {
    increasePosition(position, openedQuantity, consumeFill(fill, openedQuantity));
  }
}

function applySale(fill: Fill): void {
  const { trade, position } = fill;
  const closedQuantity = Math.min(fill.remainingQuantity, position.quantity);
  if (closedQuantity > 0) {
    const cost = reducePosition(position, closedQuantity);
    fill.swingResult += consumeFill(fill, closedQuantity) - cost;
    fill.swingClosedQuantity += closedQuantity;
  }

  const uncoveredQuantity = fill.remainingQuantity;
  if (uncoveredQuantity === 0) {
    return;
  }
  const proceeds = consumeFill(fill, uncoveredQuantity);
  if (position.assetClass === 'subscriptionRight') {
    // Rights are received free of charge, so one sold with no position has cost zero.
    fill.swingResult += proceeds;
    fill.swingClosedQuantity += uncoveredQuantity;
  } else {
    addShortLot(position, trade, uncoveredQuantity);
    increasePosition(position, -uncoveredQuantity, -proceeds);
  }
}

function createTradeEntry(fill: Fill): TradeEntry {
  const { trade, position, dayTradeQuantity, dayTradeResult, swingResult } = fill;
  const closesDayTrade = fill.dayTradeClosedQuantity > 0;
  const closesSwing = fill.swingClosedQuantity > 0;
  return {
    entryType: 'trade',
    date: trade.date,
    ticker: position.ticker,
    assetClass: position.assetClass,
    quantity: position.quantity,
    investedAmount: position.investedAmount,
    averagePrice: position.averagePrice,
    result: closesDayTrade || closesSwing ? dayTradeResult + swingResult : null,
    trade,
    dayTradeQuantity,
    dayTradeAmount: prorateAmount(trade.amount, dayTradeQuantity, trade),
    dayTradeResult: closesDayTrade ? dayTradeResult : null,
    swingResult: closesSwing ? swingResult : null,
  };
}

function addTradeWarnings(state: LedgerState, fill: Fill, previousQuantity: number): void {
  const { trade, position } = fill;
  const shortQuantity = -Math.min(previousQuantity, position.quantity);
  const changesShort = shortQuantity > 0 && position.quantity !== previousQuantity;
  if (changesShort && position.market === 'spot') {
    warnOfShortPosition(state, position, trade, shortQuantity);
  }
  if (trade.side === 'sell' && trade.date < RATES_START_DATE) {
    const { ticker, date, id: recordId } = trade;
    state.warnings.push({ code: 'saleBeforeRates', ticker, date, recordId });
  }
}
