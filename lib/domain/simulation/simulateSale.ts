import { calculateFigures, getTaxMonth, type Calculation } from '../calculation';
import { getMonthId } from '../dates';
import { getGrossAmount } from '../instruments/derivatives';
import { getHoldingAt, getTradeEntry } from '../ledger/queries';
import type { Holding } from '../ledger/types';
import { sumBy, type Centavos } from '../money';
import { LOSS_POOLS, type RecordDraft, type Trade } from '../records';
import { applyDrafts } from '../recordSet';
import { EXEMPTION_LIMIT } from '../tax/rules';
import type { TaxMonth } from '../tax/types';
import { getNextSequence } from '../trades/sequence';

export type SaleInput = Pick<
  Trade,
  'ticker' | 'portfolioId' | 'brokerId' | 'quantity' | 'unitPrice' | 'fees'
>;

export interface SaleSimulation {
  /** The simulated trade, dated today. Give it an `id` to save it. */
  trade: Omit<RecordDraft<'trade'>, 'id'>;
  /** Gross value less fees. */
  netProceeds: Centavos;
  /** After fees; null when the sale only opens a short position. */
  result: Centavos | null;
  dayTradeQuantity: number;
  /** The consolidated holding after the sale. */
  holdingAfter: Holding;
  /** The current month with the sale. */
  monthAfter: TaxMonth;
  /** The current month's `totalTax` without the sale and with it. */
  taxBefore: Centavos;
  taxAfter: Centavos;
  taxChange: Centavos;
  /** `result` less `taxChange`. */
  resultAfterTax: Centavos;
  /** How much the losses left to offset fall, and how much they rise. */
  lossesUsed: Centavos;
  lossesAdded: Centavos;
  /** Shares that can be sold at `unitPrice` within the limit, before this sale; null unless a stock. */
  exemptQuantity: number | null;
  /** The sale takes the month's stock sales over the exemption limit. */
  exceedsExemptionLimit: boolean;
  /** The month's earlier exempt gain that becomes taxable because of that. */
  forfeitedExemptGain: Centavos;
}

const SIMULATED_TRADE_ID = 'simulated-sale';

/** Runs the full calculation with a sale made today. `quantity` and `unitPrice` must be positive. */
export function simulateSale(calculation: Calculation, input: SaleInput): SaleSimulation {
  const { records, today, taxSummary } = calculation;
  const trade = buildSaleDraft(calculation, input);
  const after = calculateFigures(
    applyDrafts(records, [{ ...trade, id: SIMULATED_TRADE_ID }]),
    today,
  );
  const entry = getTradeEntry(after.ledger, SIMULATED_TRADE_ID);
  const monthAfter = getTaxMonth(after, getMonthId(today));
  if (entry === null || monthAfter === null) {
    throw new Error(`The calculation as of ${today} does not contain the simulated sale`);
  }

  const monthBefore = taxSummary.currentMonth;
  const taxBefore = monthBefore?.totalTax ?? 0;
  const taxChange = monthAfter.totalTax - taxBefore;
  const lossChange = sumBy(
    LOSS_POOLS,
    (pool) => after.taxSummary.lossesToOffset[pool] - taxSummary.lossesToOffset[pool],
  );
  const remainingSales = monthBefore?.exemption.remainingSales ?? EXEMPTION_LIMIT;
  const wasWithinLimit = monthBefore?.exemption.isWithinLimit ?? true;
  const exceedsExemptionLimit = wasWithinLimit && !monthAfter.exemption.isWithinLimit;
  const exemptGainDecrease = Math.max(0, (monthBefore?.exemptGain ?? 0) - monthAfter.exemptGain);
  return {
    trade,
    netProceeds: trade.amount - trade.fees,
    result: entry.result,
    dayTradeQuantity: entry.dayTradeQuantity,
    holdingAfter: getHoldingAt(after.ledger, trade.ticker, today),
    monthAfter,
    taxBefore,
    taxAfter: monthAfter.totalTax,
    taxChange,
    resultAfterTax: (entry.result ?? 0) - taxChange,
    lossesUsed: Math.max(0, -lossChange),
    lossesAdded: Math.max(0, lossChange),
    exemptQuantity:
      entry.assetClass === 'stock' ? Math.floor(remainingSales / input.unitPrice) : null,
    exceedsExemptionLimit,
    forfeitedExemptGain: exceedsExemptionLimit ? exemptGainDecrease : 0,
  };
}

function buildSaleDraft(
  { records, today }: Calculation,
  input: SaleInput,
): SaleSimulation['trade'] {
  const { ticker, portfolioId, brokerId, quantity, unitPrice, fees } = input;
  return {
    recordType: 'trade',
    deleted: false,
    portfolioId,
    source: 'manual',
    noteId: null,
    importId: null,
    replacedByNoteId: null,
    brokerId,
    date: today,
    sequence: getNextSequence(records.trade, today),
    ticker,
    tradeType: 'regular',
    side: 'sell',
    quantity,
    unitPrice,
    amount: getGrossAmount(ticker, unitPrice, quantity),
    fees,
    expiryDate: null,
    exercisedTicker: null,
    isMarkedDayTrade: false,
  };
}
