import type { IsoDate, MonthId } from '../dates';
import type { ClosedTrade, LedgerWarning, Market } from '../ledger/types';
import type { Centavos } from '../money';
import type { LossPool, Payment } from '../records';

export type TaxStatus = 'noTax' | 'exempt' | 'due' | 'belowMinimum' | 'paid' | 'overdue';

/** One loss pool in one month. Losses are positive numbers. */
export interface PoolMonth {
  salesVolume: Centavos;
  /** Includes any exempt gain. */
  grossResult: Centavos;
  /** `grossResult` less the exempt gain. */
  taxableResult: Centavos;
  /** `taxableResult` by market. */
  resultsByMarket: Record<Market, Centavos>;
  lossIn: Centavos;
  compensated: Centavos;
  base: Centavos;
  /** 0.15 is 15%. */
  rate: number;
  tax: Centavos;
  /** Withheld tax of both kinds that was deducted from `tax`. */
  withheld: Centavos;
  /** `tax` less `withheld`. */
  netTax: Centavos;
  lossOut: Centavos;
  /** The rows that add up to `grossResult`. */
  closedTrades: readonly ClosedTrade[];
}

export interface Exemption {
  limit: Centavos;
  /** Gross stock sales that count toward `limit`. */
  stockSales: Centavos;
  isWithinLimit: boolean;
  /** Sales still possible within `limit`; 0 above it. */
  remainingSales: Centavos;
}

export type WithheldTaxSource = 'none' | 'note' | 'estimate' | 'noteAndEstimate' | 'confirmed';

/** One of the two withheld taxes in one month. */
export interface WithheldTaxMonth {
  source: WithheldTaxSource;
  /** Withheld in this month, `estimatedAmount` included. */
  amount: Centavos;
  /** The part of `amount` that is an estimate and so never carries. */
  estimatedAmount: Centavos;
  balanceIn: Centavos;
  used: Centavos;
  usedByPool: Record<LossPool, Centavos>;
  /** December's is left for the annual return: January's `balanceIn` is 0. */
  balanceOut: Centavos;
}

export interface TaxMonth extends Record<LossPool, PoolMonth> {
  id: MonthId;
  /** A month with a payment stays `paid` when its tax rises: see `outstandingAmount`. */
  status: TaxStatus;
  /** The month has not ended, so its figures are partial. */
  isOpen: boolean;
  /** It has a sale or a closed trade in some pool. */
  hasActivity: boolean;
  dueDate: IsoDate;
  exemption: Exemption;
  exemptGain: Centavos;
  /** The 0.005% on sales. */
  withheldTax: WithheldTaxMonth;
  /** The 1% on day-trade gains. */
  dayTradeWithheldTax: WithheldTaxMonth;
  /** Carried from the previous month. */
  carriedBelowMinIn: Centavos;
  /** The pools' `netTax` plus `carriedBelowMinIn`. */
  totalTax: Centavos;
  /** The DARF principal: `totalTax`, or 0 while that is below the minimum. */
  taxDue: Centavos;
  /** Carried to the next month. */
  carriedBelowMin: Centavos;
  /** `taxDue` under the opposite `countsDayTradeSales`; null when it is the same. */
  alternativeTaxDue: Centavos | null;
  /** By `paidAt`. */
  payments: readonly Payment[];
  paidPrincipal: Centavos;
  /** `totalTax` less `paidPrincipal`; 0 when there is no payment. */
  difference: Centavos;
  /** The principal still to pay: of the first DARF, or of a further one. */
  outstandingAmount: Centavos;
  /** Refunded on request; never a credit. */
  excessPaid: Centavos;
  /** `outstandingAmount` is past `dueDate`, whatever the `status`. */
  isOverdue: boolean;
  warnings: readonly LedgerWarning[];
}

export interface TaxYear {
  year: number;
  taxDue: Centavos;
  /** Newest first. */
  months: readonly TaxMonth[];
}

export interface TaxSummary {
  /** Sum of every `outstandingAmount`. */
  amountToPay: Centavos;
  /** The part of `amountToPay` that is past its due date. */
  overdueAmount: Centavos;
  /** Months with an `outstandingAmount`, oldest first, so the overdue ones lead. */
  owedMonths: readonly TaxMonth[];
  /** Null before the first trade. */
  currentMonth: TaxMonth | null;
  lossesToOffset: Record<LossPool, Centavos>;
  /** Newest first. */
  years: readonly TaxYear[];
}
