import type { IsoDate } from '../dates';
import type { Centavos } from '../money';
import type { AssetClass, Trade } from '../records';
import { getLossPool } from '../tax/rules';
import { createPositionState, type PositionState } from './positionState';
import type { ClosedTrade, LedgerEntry, LedgerWarning, ShortLot, TradeKind } from './types';

export type GetAssetClass = (ticker: string) => AssetClass | null;

/** What the ledger has produced so far. Each step of a day mutates it. */
export interface LedgerState {
  getAssetClass: GetAssetClass;
  positions: Map<string, PositionState>;
  /** Options and rights that were given an expiry date. */
  expiringPositions: Set<PositionState>;
  entries: LedgerEntry[];
  closedTrades: ClosedTrade[];
  warnings: LedgerWarning[];
}

interface Closing {
  date: IsoDate;
  kind: TradeKind;
  quantity: number;
  result: Centavos;
  trade: Trade | null;
  shortLots: readonly ShortLot[] | null;
}

export function createLedgerState(getAssetClass: GetAssetClass): LedgerState {
  return {
    getAssetClass,
    positions: new Map(),
    expiringPositions: new Set(),
    entries: [],
    closedTrades: [],
    warnings: [],
  };
}

/** Returns the position in `ticker`, opening an empty one for the `record` that first names it. */
export function ensurePosition(
  state: LedgerState,
  ticker: string,
  record: { id: string; date: IsoDate },
): PositionState {
  const existingPosition = state.positions.get(ticker);
  if (existingPosition !== undefined) {
    return existingPosition;
  }
  const position = createPositionState(ticker, state.getAssetClass(ticker));
  state.positions.set(ticker, position);
  if (position.assetClass === null) {
    const { id: recordId, date } = record;
    state.warnings.push({ code: 'unknownAssetClass', ticker, date, recordId });
  }
  return position;
}

export function addClosedTrade(
  state: LedgerState,
  position: PositionState,
  closing: Closing,
): void {
  position.realizedResult += closing.result;
  state.closedTrades.push({
    ticker: position.ticker,
    assetClass: position.assetClass,
    date: closing.date,
    kind: closing.kind,
    quantity: closing.quantity,
    result: closing.result,
    pool: getLossPool(position.assetClass, closing.kind),
    market: position.market,
    trade: closing.trade,
    shortLots: closing.shortLots,
  });
}
