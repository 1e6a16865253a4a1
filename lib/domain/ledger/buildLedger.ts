import type { IsoDate } from '../dates';
import { compareTickers } from '../instruments/ticker';
import { compareStrings } from '../ordering';
import type { CorporateAction, Trade } from '../records';
import { compareActions } from './actionTerms';
import { applyCorporateAction } from './corporateActions';
import { matchDayTrades } from './dayTrades';
import { moveExercisedPremium, pairExercise } from './exercises';
import { expirePositionsBefore, warnOfExpiredFutures } from './expiries';
import { createFill, type Fill } from './fill';
import {
  createLedgerState,
  ensurePosition,
  type GetAssetClass,
  type LedgerState,
} from './ledgerState';
import { toPosition } from './positionState';
import { applyFill } from './swingTrades';
import type { Ledger } from './types';

export interface LedgerInput {
  /** Sorted by date, `brokerId`, `sequence` and `id`. */
  trades: readonly Trade[];
  actions: readonly CorporateAction[];
  getAssetClass: GetAssetClass;
  /** Later actions are only scheduled, and later expiries have not happened. */
  today: IsoDate;
}

export function buildLedger({ trades, actions, getAssetClass, today }: LedgerInput): Ledger {
  // A trade always counts, even when a wrong device clock dates it after today.
  const lastTradeDate = trades[trades.length - 1]?.date ?? today;
  const endDate = lastTradeDate > today ? lastTradeDate : today;
  const pendingActions = [...actions].sort(compareActions);

  const state = createLedgerState(getAssetClass);
  for (const day of iterateDays(trades)) {
    advanceToDate(state, pendingActions, day.date);
    applyTradesOfDay(state, day.trades);
  }
  advanceToDate(state, pendingActions, endDate);
  warnOfExpiredFutures(state, endDate);

  return {
    entries: state.entries,
    closedTrades: state.closedTrades,
    positions: [...state.positions.values()].map(toPosition).sort(compareTickers),
    warnings: state.warnings.sort((first, second) => compareStrings(first.date, second.date)),
    scheduledActions: pendingActions,
  };
}

/** Lazy, so that a day's trades are still in the processor's cache when they are applied. */
function* iterateDays(trades: readonly Trade[]): Generator<{ date: IsoDate; trades: Trade[] }> {
  let startIndex = 0;
  let firstTrade = trades[0];
  while (firstTrade !== undefined) {
    const { date } = firstTrade;
    let endIndex = startIndex + 1;
    while (trades[endIndex]?.date === date) {
      endIndex += 1;
    }
    yield { date, trades: trades.slice(startIndex, endIndex) };
    startIndex = endIndex;
    firstTrade = trades[startIndex];
  }
}

/** Starts each earlier day that has an action, then `date`. Removes the actions that it applies. */
function advanceToDate(state: LedgerState, pendingActions: CorporateAction[], date: IsoDate): void {
  while (pendingActions[0] !== undefined && pendingActions[0].date < date) {
    startDay(state, pendingActions, pendingActions[0].date);
  }
  startDay(state, pendingActions, date);
}

function startDay(state: LedgerState, pendingActions: CorporateAction[], date: IsoDate): void {
  expirePositionsBefore(state, date);
  while (pendingActions[0]?.date === date) {
    applyCorporateAction(state, pendingActions[0]);
    pendingActions.shift();
  }
}

/** Runs opening balances, day-trade matching, exercises, purchases and sales, in that order. */
function applyTradesOfDay(state: LedgerState, trades: readonly Trade[]): void {
  const fills = trades.map((trade, index) =>
    createFill(trade, ensurePosition(state, trade.ticker, trade), index),
  );
  if (trades.every((trade) => trade.tradeType === 'regular')) {
    matchDayTrades(state, fills);
    applyFills(state, fills);
    return;
  }

  const regularFills = fills.filter((fill) => fill.trade.tradeType === 'regular');
  const openingBalances = fills.filter((fill) => fill.trade.tradeType === 'openingBalance');
  const exercises = fills.filter((fill) => fill.trade.tradeType === 'exercise');
  applyFills(state, openingBalances);
  matchDayTrades(state, regularFills);
  // Every premium moves before any pairing, because two exercises can pair with each other.
  exercises.forEach((exercise) => moveExercisedPremium(state, exercise));
  exercises.forEach((exercise) => pairExercise(exercise, fills));
  applyFills(state, exercises);
  applyFills(state, regularFills);
}

function applyFills(state: LedgerState, fills: readonly Fill[]): void {
  for (const side of ['buy', 'sell']) {
    for (const fill of fills) {
      if (fill.trade.side === side) {
        applyFill(state, fill);
      }
    }
  }
}
