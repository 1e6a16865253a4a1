import type { MonthId } from '../dates';
import type { Company } from '../instruments/companies';
import type { Centavos } from '../money';
import type { AssetClass, LossPool } from '../records';
import type { PoolMonth } from '../tax/types';

/** Quantities and amounts are positive, also for a short position. */
export interface HoldingLine extends Company {
  ticker: string;
  assetClass: AssetClass | null;
  /** On 31 December of the report's year. */
  quantity: number;
  /** On 31 December of the year before. */
  previousCost: Centavos;
  cost: Centavos;
  /** In Portuguese, for the program's "Discriminação" field. */
  description: string;
}

/** A line of "Bens e Direitos". `group` and `code` are null while the asset class is unknown. */
export interface AssetLine extends HoldingLine {
  group: string | null;
  code: string | null;
}

/** A line of "Dívidas e Ônus Reais": a short position at its net proceeds. */
export interface DebtLine extends HoldingLine {
  code: string;
}

/** The income from one CNPJ, or from one ticker when its CNPJ is unknown. */
export interface PayerLine extends Company {
  tickers: string[];
  amount: Centavos;
}

export interface IncomeSection {
  code: string;
  total: Centavos;
  payers: PayerLine[];
}

/** Results exclude the exempt gain, which the return takes as exempt income. */
export type GridPool = Pick<
  PoolMonth,
  'resultsByMarket' | 'taxableResult' | 'lossIn' | 'base' | 'lossOut' | 'tax'
>;

interface GridMonth {
  monthId: MonthId;
  hasActivity: boolean;
  /** This grid's part of the month's 0.005%. */
  withheldTax: Centavos;
  isWithheldTaxEstimated: boolean;
  /** This grid's part of the principal paid for the month, without fine or interest. */
  taxPaid: Centavos;
}

/** A month of "Operações Comuns / Day-Trade". */
export interface CommonGridMonth extends GridMonth {
  swing: GridPool;
  dayTrade: GridPool;
  dayTradeWithheldTax: Centavos;
}

/** A month of "Operações em FII ou Fiagro". */
export interface RealEstateFundGridMonth extends GridMonth {
  realEstateFund: GridPool;
}

export interface AnnualReport {
  /** The calendar year ("ano-calendário"). */
  year: number;
  /** The year of the program whose codes the report uses. */
  programYear: number;
  /** The year has not ended, so its figures are partial. */
  isOpen: boolean;
  /** By group, code and ticker. */
  assets: AssetLine[];
  debts: DebtLine[];
  assetTotals: { previousCost: Centavos; cost: Centavos };
  exemptGain: Centavos;
  exemptIncome: Record<'dividends' | 'bonusShares' | 'fundIncome', IncomeSection>;
  exclusiveIncome: Record<'interestOnEquity', IncomeSection>;
  /** Both grids hold the year's months from the first trade up to today. */
  commonMonths: CommonGridMonth[];
  realEstateFundMonths: RealEstateFundGridMonth[];
  taxPaid: Centavos;
  /** Principal of the year's months that is still to pay. */
  outstandingTax: Centavos;
  lossesToOffset: Record<LossPool, Centavos>;
  /** The 0.005% left at the end of the year, which the return deducts. */
  unusedWithheldTax: Centavos;
  /** The 1% left at the end of the year, which needs a refund request. */
  unusedDayTradeWithheldTax: Centavos;
}
