import type { IsoDate } from '../dates';
import { getFutureExpiry, getOptionExpiry } from '../instruments/derivatives';
import { compareStrings } from '../ordering';
import type { Trade } from '../records';
import { addClosedTrade, type LedgerState } from './ledgerState';
import { reducePosition, toHolding, type PositionState } from './positionState';

/** Sets an open derivative's expiry: the latest one that a trade states, else the ticker's. */
export function trackExpiry(state: LedgerState, position: PositionState, trade: Trade): void {
  const canExpire = position.market !== 'spot' || position.assetClass === 'subscriptionRight';
  if (!canExpire || position.quantity === 0) {
    return;
  }
  const expiryDate = trade.expiryDate ?? position.expiryDate ?? getTickerExpiry(position, trade);
  if (expiryDate !== null) {
    // A position cannot close before it opens, whatever date the trade states.
    setExpiry(state, position, expiryDate < trade.date ? trade.date : expiryDate);
  }
}

export function setExpiry(state: LedgerState, position: PositionState, expiryDate: IsoDate): void {
  position.expiryDate = expiryDate;
  if (position.market !== 'futures') {
    state.expiringPositions.add(position);
  }
}

function getTickerExpiry({ market }: PositionState, { ticker, date }: Trade): IsoDate | null {
  if (market === 'options') {
    return getOptionExpiry(ticker, date);
  }
  return market === 'futures' ? getFutureExpiry(ticker) : null;
}

/** Closes at zero, on its expiry date, each option or right that expired before `date` (QA 724). */
export function expirePositionsBefore(state: LedgerState, date: IsoDate): void {
  const expiries: { position: PositionState; expiryDate: IsoDate }[] = [];
  for (const position of state.expiringPositions) {
    const { expiryDate } = position;
    if (expiryDate === null) {
      state.expiringPositions.delete(position);
    } else if (expiryDate < date) {
      expiries.push({ position, expiryDate });
    }
  }
  expiries.sort((first, second) => compareStrings(first.expiryDate, second.expiryDate));
  for (const { position, expiryDate } of expiries) {
    closeAtZero(state, position, expiryDate);
  }
}

function closeAtZero(state: LedgerState, position: PositionState, date: IsoDate): void {
  const closedQuantity = Math.abs(position.quantity);
  const result = 0 - reducePosition(position, closedQuantity);
  addClosedTrade(state, position, {
    date,
    kind: 'swing',
    quantity: closedQuantity,
    result,
    trade: null,
    shortLots: null,
  });
  state.entries.push({ entryType: 'expiry', date, ...toHolding(position), result, closedQuantity });
}

/** A future settles at a price that only the user can supply, so it stays open. */
export function warnOfExpiredFutures(state: LedgerState, date: IsoDate): void {
  for (const { ticker, market, expiryDate, lastTradeId } of state.positions.values()) {
    if (market === 'futures' && expiryDate !== null && expiryDate < date && lastTradeId !== null) {
      state.warnings.push({
        code: 'futurePastExpiry',
        ticker,
        date: expiryDate,
        recordId: lastTradeId,
      });
    }
  }
}
