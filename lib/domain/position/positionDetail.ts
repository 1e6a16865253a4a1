import { getPortfolioLedger, type Calculation } from '../calculation';
import { createAssetClassResolver } from '../instruments/assetClass';
import { createPositionState, toPosition } from '../ledger/positionState';
import { getHistory, getPosition } from '../ledger/queries';
import type { Ledger, LedgerEntry, Position } from '../ledger/types';
import { compareStrings } from '../ordering';
import { type Valuation, valuePosition } from '../portfolios/valuation';
import { DEFAULT_PORTFOLIO_ID, type CorporateAction, type Watch } from '../records';

export type PositionStatus = 'untraded' | 'open' | 'closed';

export interface PositionDetail {
  /** Null when the figures cover several portfolios. */
  portfolioId: string | null;
  /** The portfolios that the figures cover. Never empty. */
  portfolioIds: readonly string[];
  status: PositionStatus;
  position: Position;
  /** The most recently priced watch of `portfolioIds`. */
  pricedWatch: Watch | null;
  valuation: Valuation;
  /** Oldest first. */
  history: readonly LedgerEntry[];
  scheduledActions: readonly CorporateAction[];
  /** The position that the tax uses, when its average differs from that of the open `position`. */
  differingTaxPosition: Position | null;
}

/** A null `requestedPortfolioId` selects every portfolio that has or watches `ticker`. */
export function getPositionDetail(
  calculation: Calculation,
  ticker: string,
  requestedPortfolioId: string | null,
): PositionDetail {
  const portfolioIds =
    requestedPortfolioId === null ? listPortfolioIds(calculation, ticker) : [requestedPortfolioId];
  const portfolioId = portfolioIds.length > 1 ? null : (portfolioIds[0] ?? DEFAULT_PORTFOLIO_ID);
  const ledger =
    portfolioId === null ? calculation.ledger : getPortfolioLedger(calculation, portfolioId);
  const heldPosition = getPosition(ledger, ticker);
  const position = heldPosition ?? createEmptyPosition(calculation, ticker);
  const taxPosition =
    getPosition(calculation.ledger, ticker) ?? createEmptyPosition(calculation, ticker);
  const isAverageDifferent =
    position.quantity !== 0 && taxPosition.averagePrice !== position.averagePrice;
  const pricedWatch = findPricedWatch(calculation.records.watch, ticker, portfolioIds);

  return {
    portfolioId,
    portfolioIds: portfolioId === null ? portfolioIds : [portfolioId],
    status: getStatus(heldPosition),
    position,
    pricedWatch,
    valuation: valuePosition(position, pricedWatch?.lastPrice ?? null),
    history: listHistory(ledger, calculation.ledger, ticker),
    scheduledActions: ledger.scheduledActions.filter((action) => action.ticker === ticker),
    differingTaxPosition: isAverageDifferent ? taxPosition : null,
  };
}

function getStatus(position: Position | null): PositionStatus {
  if (position === null) return 'untraded';
  return position.quantity === 0 ? 'closed' : 'open';
}

function listPortfolioIds(calculation: Calculation, ticker: string): string[] {
  const { portfolio: portfolios, watch: watches } = calculation.records;
  const hasTicker = (portfolioId: string): boolean =>
    watches.some((watch) => watch.portfolioId === portfolioId && watch.ticker === ticker) ||
    getPosition(getPortfolioLedger(calculation, portfolioId), ticker) !== null;
  return portfolios.map(({ id }) => id).filter(hasTicker);
}

function createEmptyPosition({ records }: Calculation, ticker: string): Position {
  const assetClass = createAssetClassResolver(records.instrument)(ticker);
  return toPosition(createPositionState(ticker, assetClass));
}

function findPricedWatch(
  watches: readonly Watch[],
  ticker: string,
  portfolioIds: readonly string[],
): Watch | null {
  const pricedWatches = watches
    .filter((watch) => watch.ticker === ticker && watch.lastPrice !== null)
    .filter((watch) => portfolioIds.includes(watch.portfolioId))
    .sort((first, second) => compareStrings(first.lastPriceAt ?? '', second.lastPriceAt ?? ''));
  return pricedWatches.pop() ?? null;
}

/** Leaves out an action that is refused only because the shares were in another portfolio. */
function listHistory(ledger: Ledger, taxLedger: Ledger, ticker: string): LedgerEntry[] {
  const refusedActionIds = new Set(
    taxLedger.warnings
      .filter(({ code }) => code === 'actionRefused')
      .map(({ recordId }) => recordId),
  );
  return getHistory(ledger, ticker).filter(
    (entry) =>
      entry.entryType !== 'corporateAction' ||
      entry.refusal === null ||
      refusedActionIds.has(entry.action.id),
  );
}
