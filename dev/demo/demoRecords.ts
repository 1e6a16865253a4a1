import { calculateFigures, type Calculation } from '@/lib/domain/calculation';
import { createPaymentOnDueDate } from '@/lib/domain/darf/payments';
import { addMonths, getMonthId, type IsoDate, type Timestamp } from '@/lib/domain/dates';
import { getHoldingAt } from '@/lib/domain/ledger/queries';
import type { Centavos } from '@/lib/domain/money';
import { buildLastPriceDraft } from '@/lib/domain/position/positionDrafts';
import { getRowId } from '@/lib/domain/recordIds';
import { DEFAULT_PORTFOLIO_ID, type RecordDraft, type SyncRecord } from '@/lib/domain/records';
import { createRecordSet } from '@/lib/domain/recordSet';
import { buildTaxpayerDraft } from '@/lib/domain/tax/taxpayer';

import { buildNotesAndTrades } from './notes';
import { FUND_PORTFOLIO_ID, getPrice, listOrders, LONG_TERM_BROKER_ID } from './orders';
import {
  LONG_TERM_FUNDS,
  LONG_TERM_STOCKS,
  SPLIT,
  WATCHED_TICKER,
  type LongTermHolding,
} from './scenario';
import { getStartOfDay, listMonthsAgo, resolveDate } from './timeline';

const INCOME_DAY = 14;

/** The older of these months is overdue and the newer one is due. */
const UNPAID_MONTH_COUNT = 2;

const TAXPAYER = buildTaxpayerDraft(createRecordSet([]), {
  name: 'Investidor Fictício',
  cpf: '11144477735',
});

function buildFundPortfolio(createdAt: Timestamp): RecordDraft<'portfolio'> {
  return {
    recordType: 'portfolio',
    id: FUND_PORTFOLIO_ID,
    deleted: false,
    name: 'Fundos imobiliários',
    isDefault: false,
    createdAt,
  };
}

function buildWatches(lastPriceAt: Timestamp): RecordDraft<'watch'>[] {
  const buildWatch = (portfolioId: string, ticker: string, lastPrice: Centavos) =>
    buildLastPriceDraft(portfolioId, ticker, lastPrice, lastPriceAt);
  return [
    ...LONG_TERM_STOCKS.map((stock) =>
      buildWatch(DEFAULT_PORTFOLIO_ID, stock.ticker, getPrice(stock, 0)),
    ),
    ...LONG_TERM_FUNDS.map((fund) => buildWatch(FUND_PORTFOLIO_ID, fund.ticker, getPrice(fund, 0))),
    buildWatch(DEFAULT_PORTFOLIO_ID, WATCHED_TICKER.ticker, WATCHED_TICKER.lastPrice),
  ];
}

function buildSplit(today: IsoDate): RecordDraft<'corporateAction'> {
  const date = resolveDate(SPLIT.date, today);
  if (!date) throw new Error(`SPLIT.date has no trading day up to ${today}`);
  return {
    recordType: 'corporateAction',
    id: getRowId('corporateAction', [SPLIT.ticker, date], 0),
    deleted: false,
    date,
    ticker: SPLIT.ticker,
    actionType: 'split',
    ratioFrom: 1,
    ratioTo: SPLIT.ratio,
    targetTicker: null,
    unitAmount: null,
    costPercent: null,
    amount: null,
    importId: null,
  };
}

function buildIncome(
  { ticker, income }: LongTermHolding,
  { ledger, today }: Calculation,
): RecordDraft<'income'>[] {
  if (!income) return [];
  const [, ...payoutMonthsAgo] = listMonthsAgo(income.intervalMonths);
  return payoutMonthsAgo
    .flatMap((monthsAgo) => resolveDate([monthsAgo, INCOME_DAY], today) ?? [])
    .map((date) => ({
      recordType: 'income',
      id: getRowId('income', [ticker, date], 0),
      deleted: false,
      date,
      ticker,
      incomeType: income.incomeType,
      amount: getHoldingAt(ledger, ticker, date).quantity * income.perShare,
      brokerId: LONG_TERM_BROKER_ID,
      importId: null,
    }));
}

function buildPayments({ taxSummary, today }: Calculation): RecordDraft<'payment'>[] {
  const firstUnpaidMonthId = addMonths(getMonthId(today), -UNPAID_MONTH_COUNT);
  return taxSummary.owedMonths
    .filter((month) => month.id < firstUnpaidMonthId)
    .map(createPaymentOnDueDate);
}

/** Returns three years of one investor's records, ending at `today`. */
export function buildDemoRecords(today: IsoDate): SyncRecord[] {
  const updatedAt = getStartOfDay(today);
  const toRecord = (draft: RecordDraft): SyncRecord => ({ ...draft, updatedAt });
  const ledgerRecords = [
    TAXPAYER,
    buildFundPortfolio(updatedAt),
    buildSplit(today),
    ...buildWatches(updatedAt),
    ...buildNotesAndTrades(listOrders(today), updatedAt),
  ].map(toRecord);

  const calculation = calculateFigures(createRecordSet(ledgerRecords), today);
  const derivedRecords = [
    ...[...LONG_TERM_STOCKS, ...LONG_TERM_FUNDS].flatMap((holding) =>
      buildIncome(holding, calculation),
    ),
    ...buildPayments(calculation),
  ].map(toRecord);
  return [...ledgerRecords, ...derivedRecords];
}
