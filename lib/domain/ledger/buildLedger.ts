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

interface Day {
  date: IsoDate;
  actions: CorporateAction[];
  trades: readonly Trade[];
}

export function buildLedger({ trades, actions, getAssetClass, today }: LedgerInput): Ledger {
  // A trade always counts, even when a wrong device clock dates it after today.
  const lastTradeDate = trades[trades.length - 1]?.date ?? today;
  const endDate = lastTradeDate > today ? lastTradeDate : today;
  const sortedActions = [...actions].sort(compareActions);
  const dueActions = sortedActions.filter((action) => action.date <= endDate);

  const state = createLedgerState(getAssetClass);
  for (const day of groupByDay(trades, dueActions)) {
    expirePositionsBefore(state, day.date);
    for (const action of day.actions) {
      applyCorporateAction(state, action);
    }
    applyTradesOfDay(state, day.trades);
  }
  expirePositionsBefore(state, endDate);
  warnOfExpiredFutures(state, endDate);

  return {
    entries: state.entries,
    closedTrades: state.closedTrades,
    positions: [...state.positions.values()].map(toPosition).sort(compareTickers),
    warnings: state.warnings.sort((first, second) => compareStrings(first.date, second.date)),
    scheduledActions: sortedActions.slice(dueActions.length),
  };
}

function groupByDay(trades: readonly Trade[], actions: readonly CorporateAction[]): Day[] {
  const days = new Map<IsoDate, Day>();
  let startIndex = 0;
  trades.forEach(({ date }, index) => {
    if (trades[index + 1]?.date !== date) {
      days.set(date, { date, actions: [], trades: trades.slice(startIndex, index + 1) });
      startIndex = index + 1;
    }
  });
  for (const action of actions) {
    const day = days.get(action.date) ?? { date: action.date, actions: [], trades: [] };
    day.actions.push(action);
    days.set(action.date, day);
  }
  return [...days.values()].sort((first, second) => compareStrings(first.date, second.date));
}

/** Runs opening balances, day-trade matching, exercises, purchases and sales, in that order. */
function applyTradesOfDay(state: LedgerState, trades: readonly Trade[]): void {
  const fills = trades.map((trade, index) =>
    createFill(trade, ensurePosition(state, trade.ticker, trade), index),
  );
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
