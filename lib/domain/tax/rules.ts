// Legal rates and limits, reviewed on 2027-01-10. "QA n" is question n of Receita Federal's
// Perguntas e Respostas IRPF 2026.
import type { IsoDate } from '../dates';
import type { TradeKind } from '../ledger/types';
import type { Centavos, Ratio } from '../money';
import type { AssetClass, LossPool } from '../records';

/** The rates below do not hold for earlier sales (Lei 11.033/2004). */
export const RATES_START_DATE: IsoDate = '2005-01-01';

/** Lei 11.033/2004; Lei 8.668/1993 for FII and Fiagro. */
export const POOL_RATES: Record<LossPool, Ratio> = {
  swing: { numerator: 15, denominator: 100 },
  dayTrade: { numerator: 20, denominator: 100 },
  realEstateFund: { numerator: 20, denominator: 100 },
};

/** Stock gains are exempt when the month's stock sales are at most this (QA 707). */
export const EXEMPTION_LIMIT: Centavos = 20_000_00;

/** A smaller amount is added to the following month (Lei 9.430/1996). */
export const MINIMUM_DARF_AMOUNT: Centavos = 10_00;

/**
 * 0.005% of sales (Lei 11.033/2004, art. 2, § 1), waived while a broker's monthly total is at most
 * the limit (QA 706).
 */
export const SALES_WITHHOLDING_RATE: Ratio = { numerator: 5, denominator: 100_000 };
export const SALES_WITHHOLDING_WAIVER_LIMIT: Centavos = 1_00;

/** 1% of a day's net day-trade gain at one broker (Lei 9.959/2000, art. 8). */
export const DAY_TRADE_WITHHOLDING_RATE: Ratio = { numerator: 1, denominator: 100 };

/** The pools from whose tax each withheld tax is deducted, in order (QA 714, 715). */
export const SALES_WITHHOLDING_POOLS: readonly LossPool[] = ['swing', 'dayTrade', 'realEstateFund'];
export const DAY_TRADE_WITHHOLDING_POOLS: readonly LossPool[] = ['dayTrade', 'swing'];

/** Returns null for the classes that are taxed at source or at 0%. */
export function getLossPool(assetClass: AssetClass | null, kind: TradeKind): LossPool | null {
  switch (assetClass) {
    case 'fii':
    case 'fiagro':
      return 'realEstateFund';
    case 'fixedIncomeEtf':
    case 'infrastructureFund':
      return null;
    default:
      return kind;
  }
}
