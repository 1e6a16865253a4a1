import {
  buildLedgerOfTrades,
  calculateFigures,
  getTradePortfolioId,
  type Calculation,
} from '../calculation';
import { getMonthId, type IsoDate, type MonthId } from '../dates';
import type { Ledger } from '../ledger/types';
import type { Centavos } from '../money';
import type { RecordSet } from '../records';
import { selectCountedTrades } from '../trades/countedTrades';

/** A paid month whose tax the hypothetical record would change. */
export interface PaidMonthChange {
  monthId: MonthId;
  totalTaxBefore: Centavos;
  totalTaxAfter: Centavos;
}

/**
 * Runs the ledger on only the trades that can affect `ticker`, which gives that ticker the same
 * entries as the full ledger. A null `portfolioId` selects every portfolio.
 */
export function buildTickerLedger(
  records: RecordSet,
  ticker: string,
  portfolioId: string | null,
  today: IsoDate,
): Ledger {
  const relatedTickers = findRelatedTickers(records, ticker);
  const relatedTrades = records.trade.filter((trade) => relatedTickers.has(trade.ticker));
  const trades = selectCountedTrades(relatedTrades, records.note).filter(
    (trade) => portfolioId === null || getTradePortfolioId(records, trade) === portfolioId,
  );
  return buildLedgerOfTrades(trades, records, today);
}

/** Returns `ticker` and all that corporate actions or exercises link to it, at any distance. */
function findRelatedTickers(records: RecordSet, ticker: string): Set<string> {
  const linkedTickers = new Map<string, Set<string>>();
  function addLink(first: string, second: string | null): void {
    if (second !== null) {
      linkedTickers.set(first, (linkedTickers.get(first) ?? new Set<string>()).add(second));
      linkedTickers.set(second, (linkedTickers.get(second) ?? new Set<string>()).add(first));
    }
  }
  records.corporateAction.forEach((action) => addLink(action.ticker, action.targetTicker));
  records.trade.forEach((trade) => addLink(trade.ticker, trade.exercisedTicker));

  // Iterating a Set also visits the values that are added during the iteration.
  const relatedTickers = new Set([ticker]);
  for (const relatedTicker of relatedTickers) {
    linkedTickers.get(relatedTicker)?.forEach((linkedTicker) => relatedTickers.add(linkedTicker));
  }
  return relatedTickers;
}

/** `firstChangedDate` is the earliest date at which `changedRecords` can alter a figure. */
export function findPaidMonthChanges(
  calculation: Calculation,
  changedRecords: RecordSet,
  firstChangedDate: IsoDate,
): PaidMonthChange[] {
  const firstMonthId = getMonthId(firstChangedDate);
  const paidMonths = calculation.taxMonths.filter(
    (month) => month.status === 'paid' && month.id >= firstMonthId,
  );
  if (paidMonths.length === 0) {
    return [];
  }
  const { taxMonths } = calculateFigures(changedRecords, calculation.today);
  const totalTaxes = new Map(taxMonths.map((month) => [month.id, month.totalTax]));
  return paidMonths
    .map(({ id, totalTax }) => ({
      monthId: id,
      totalTaxBefore: totalTax,
      totalTaxAfter: totalTaxes.get(id) ?? 0,
    }))
    .filter((change) => change.totalTaxAfter !== change.totalTaxBefore);
}

/** Returns the earlier of a draft's date and the date of the stored record that it edits. */
export function getFirstChangedDate(
  draft: { id: string; date: IsoDate },
  storedRecords: readonly { id: string; date: IsoDate }[],
): IsoDate {
  const storedDate = storedRecords.find((record) => record.id === draft.id)?.date ?? draft.date;
  return storedDate < draft.date ? storedDate : draft.date;
}
