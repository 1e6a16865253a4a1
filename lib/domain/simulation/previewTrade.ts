import { getTradePortfolioId, type Calculation } from '../calculation';
import { getHoldingAt, getTradeEntry } from '../ledger/queries';
import type { Holding } from '../ledger/types';
import type { Centavos } from '../money';
import { DEFAULT_PORTFOLIO_ID, type RecordDraft } from '../records';
import {
  applyDrafts,
  buildTickerLedger,
  findPaidMonthChanges,
  getFirstChangedDate,
  type PaidMonthChange,
} from './hypothesis';

export interface TradePreview {
  /** In the trade's portfolio at the end of the trade's date, without the trade and with it. */
  before: Holding;
  after: Holding;
  /** On the consolidated ledger, as it is taxed; null when the trade closes nothing. */
  result: Centavos | null;
  dayTradeQuantity: number;
  /** How much the consolidated short position grows; 0 when it does not. */
  openedShortQuantity: number;
  /** The trade is an exercise that finds too small a position in its option. */
  lacksOptionPosition: boolean;
  paidMonthChanges: readonly PaidMonthChange[];
}

/**
 * Returns the effect of saving `trade`, which is new or edits the stored trade with its `id`.
 * `instrument` is an asset class that would be saved with it.
 */
export function previewTrade(
  calculation: Calculation,
  trade: RecordDraft<'trade'>,
  instrument?: RecordDraft<'instrument'>,
): TradePreview {
  const { records, today } = calculation;
  const { ticker, date } = trade;
  const recordsAfter = applyDrafts(records, instrument ? [instrument, trade] : [trade]);
  const recordsBefore = applyDrafts(recordsAfter, [{ ...trade, deleted: true }]);
  const portfolioId = getTradePortfolioId(records, trade);

  const ledgerBefore = buildTickerLedger(recordsBefore, [ticker], null, today);
  const ledgerAfter = buildTickerLedger(recordsAfter, [ticker], null, today);
  const hasOnePortfolio = records.portfolio.every(({ id }) => id === DEFAULT_PORTFOLIO_ID);
  const portfolioBefore = hasOnePortfolio
    ? ledgerBefore
    : buildTickerLedger(recordsBefore, [ticker], portfolioId, today);
  const portfolioAfter = hasOnePortfolio
    ? ledgerAfter
    : buildTickerLedger(recordsAfter, [ticker], portfolioId, today);

  const entry = getTradeEntry(ledgerAfter, trade.id);
  const shortQuantityBefore = Math.max(0, -getHoldingAt(ledgerBefore, ticker, date).quantity);
  const shortQuantityAfter = Math.max(0, -getHoldingAt(ledgerAfter, ticker, date).quantity);
  const firstChangedDate = getFirstChangedDate(trade, records.trade);
  return {
    before: getHoldingAt(portfolioBefore, ticker, date),
    after: getHoldingAt(portfolioAfter, ticker, date),
    result: entry?.result ?? null,
    dayTradeQuantity: entry?.dayTradeQuantity ?? 0,
    openedShortQuantity: Math.max(0, shortQuantityAfter - shortQuantityBefore),
    lacksOptionPosition: ledgerAfter.warnings.some(
      (warning) => warning.code === 'exerciseWithoutPosition' && warning.recordId === trade.id,
    ),
    paidMonthChanges: findPaidMonthChanges(calculation, recordsAfter, firstChangedDate),
  };
}
