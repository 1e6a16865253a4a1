import type { IsoDate, MonthId } from './dates';
import { createAssetClassResolver } from './instruments/assetClass';
import { buildLedger } from './ledger/buildLedger';
import type { Ledger } from './ledger/types';
import { DEFAULT_PORTFOLIO_ID, type RecordSet, type Trade } from './records';
import { calculateTaxMonths } from './tax/taxMonths';
import { summarizeTax } from './tax/taxSummary';
import type { TaxMonth, TaxSummary } from './tax/types';
import { selectCountedTrades } from './trades/countedTrades';

/** Every figure that derives from `records` as of `today`. */
export interface Calculation {
  records: RecordSet;
  today: IsoDate;
  /** The trades that count, in ledger order. */
  trades: readonly Trade[];
  /** Consolidated over all portfolios and brokers, as the tax requires (QA 719, 720). */
  ledger: Ledger;
  /** Oldest first. */
  taxMonths: readonly TaxMonth[];
  taxSummary: TaxSummary;
}

const portfolioLedgers = new WeakMap<Calculation, Map<string, Ledger>>();

export function calculateFigures(records: RecordSet, today: IsoDate): Calculation {
  const trades = selectCountedTrades(records.trade, records.note);
  const ledger = buildLedgerOfTrades(trades, records, today);
  const taxMonths = calculateTaxMonths(ledger, records, today);
  const taxSummary = summarizeTax(taxMonths, records, today);
  return { records, today, trades, ledger, taxMonths, taxSummary };
}

/** Runs the ledger on `trades` alone, with the corporate actions and classes of `records`. */
export function buildLedgerOfTrades(
  trades: readonly Trade[],
  records: RecordSet,
  today: IsoDate,
): Ledger {
  const getAssetClass = createAssetClassResolver(records.instrument);
  return buildLedger({ trades, actions: records.corporateAction, getAssetClass, today });
}

export function getTaxMonth(calculation: Calculation, monthId: MonthId): TaxMonth | null {
  return calculation.taxMonths.find((month) => month.id === monthId) ?? null;
}

/** A trade whose portfolio was deleted belongs to the default one. */
export function getTradePortfolioId(records: RecordSet, trade: Pick<Trade, 'portfolioId'>): string {
  const hasPortfolio = records.portfolio.some((portfolio) => portfolio.id === trade.portfolioId);
  return hasPortfolio ? trade.portfolioId : DEFAULT_PORTFOLIO_ID;
}

/** Returns the ledger of one portfolio's trades. Only the consolidated `warnings` are meaningful. */
export function getPortfolioLedger(calculation: Calculation, portfolioId: string): Ledger {
  const ledgers = portfolioLedgers.get(calculation) ?? new Map<string, Ledger>();
  const ledger = ledgers.get(portfolioId) ?? buildPortfolioLedger(calculation, portfolioId);
  portfolioLedgers.set(calculation, ledgers.set(portfolioId, ledger));
  return ledger;
}

function buildPortfolioLedger(calculation: Calculation, portfolioId: string): Ledger {
  const { records, trades, today, ledger } = calculation;
  const ownTrades = trades.filter((trade) => getTradePortfolioId(records, trade) === portfolioId);
  return ownTrades.length === trades.length
    ? ledger
    : buildLedgerOfTrades(ownTrades, records, today);
}
