import { getPortfolioLedger, getTradePortfolioId, type Calculation } from '../calculation';
import type { IsoDate } from '../dates';
import { getHoldingAt, getTradeEntry } from '../ledger/queries';
import type { Holding, Ledger } from '../ledger/types';
import type { Centavos } from '../money';
import { DEFAULT_PORTFOLIO_ID, type RecordDraft, type RecordSet } from '../records';
import { applyDrafts } from '../recordSet';
import {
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
  const portfolioId = getTradePortfolioId(records, trade);
  const isEdit = records.trade.some(({ id }) => id === trade.id);

  const after = buildLedgers(recordsAfter, ticker, portfolioId, today);
  const before = isEdit
    ? buildLedgers(applyDrafts(records, [{ ...trade, deleted: true }]), ticker, portfolioId, today)
    : { consolidated: calculation.ledger, portfolio: getPortfolioLedger(calculation, portfolioId) };

  const entry = getTradeEntry(after.consolidated, trade.id);
  const getShortQuantity = (ledger: Ledger) =>
    Math.max(0, -getHoldingAt(ledger, ticker, date).quantity);
  const shortChange = getShortQuantity(after.consolidated) - getShortQuantity(before.consolidated);
  const firstChangedDate = getFirstChangedDate(trade, records.trade);
  return {
    before: getHoldingAt(before.portfolio, ticker, date),
    after: getHoldingAt(after.portfolio, ticker, date),
    result: entry?.result ?? null,
    dayTradeQuantity: entry?.dayTradeQuantity ?? 0,
    openedShortQuantity: Math.max(0, shortChange),
    lacksOptionPosition: after.consolidated.warnings.some(
      (warning) => warning.code === 'exerciseWithoutPosition' && warning.recordId === trade.id,
    ),
    paidMonthChanges: findPaidMonthChanges(calculation, recordsAfter, firstChangedDate),
  };
}

function buildLedgers(
  records: RecordSet,
  ticker: string,
  portfolioId: string,
  today: IsoDate,
): { consolidated: Ledger; portfolio: Ledger } {
  const consolidated = buildTickerLedger(records, ticker, null, today);
  const hasOnePortfolio = records.portfolio.every(({ id }) => id === DEFAULT_PORTFOLIO_ID);
  const portfolio = hasOnePortfolio
    ? consolidated
    : buildTickerLedger(records, ticker, portfolioId, today);
  return { consolidated, portfolio };
}
