import { getYear, type MonthId } from '../dates';
import { multiplyDivide, type Centavos } from '../money';
import type { PoolMonth, TaxMonth } from '../tax/types';
import type { AnnualReport, GridPool } from './types';

type MonthlyGrids = Pick<AnnualReport, 'commonMonths' | 'realEstateFundMonths'>;

/** One DARF pays both grids, so its principal and the 0.005% are split between them. */
export function createMonthlyGrids(allTaxMonths: readonly TaxMonth[], year: number): MonthlyGrids {
  const taxMonths = allTaxMonths.filter(({ id }) => getYear(id) === year);
  const fundTaxPaid = attributeFundTaxPaid(allTaxMonths);
  const fundWithheldTax = attributeFundWithheldTax(taxMonths);
  const grids: MonthlyGrids = { commonMonths: [], realEstateFundMonths: [] };

  for (const month of taxMonths) {
    const taxPaid = fundTaxPaid.get(month.id) ?? 0;
    const withheldTax = fundWithheldTax.get(month.id) ?? 0;
    const isSalesTaxEstimated = month.withheldTax.estimatedAmount > 0;
    grids.commonMonths.push({
      monthId: month.id,
      hasActivity: hasClosedTrades(month.swing) || hasClosedTrades(month.dayTrade),
      swing: toGridPool(month.swing),
      dayTrade: toGridPool(month.dayTrade),
      withheldTax: month.withheldTax.amount - withheldTax,
      dayTradeWithheldTax: month.dayTradeWithheldTax.amount,
      isWithheldTaxEstimated: isSalesTaxEstimated || month.dayTradeWithheldTax.estimatedAmount > 0,
      taxPaid: month.paidPrincipal - taxPaid,
    });
    grids.realEstateFundMonths.push({
      monthId: month.id,
      hasActivity: hasClosedTrades(month.realEstateFund),
      realEstateFund: toGridPool(month.realEstateFund),
      withheldTax,
      isWithheldTaxEstimated: isSalesTaxEstimated && withheldTax > 0,
      taxPaid,
    });
  }
  return grids;
}

/** Splits each payment like the tax that it pays, which includes tax carried below the minimum. */
function attributeFundTaxPaid(taxMonths: readonly TaxMonth[]): Map<MonthId, Centavos> {
  const taxPaidByMonthId = new Map<MonthId, Centavos>();
  let carriedFundTax = 0;
  for (const month of taxMonths) {
    const fundTax = carriedFundTax + month.realEstateFund.netTax;
    const getFundPart = (amount: Centavos): Centavos =>
      month.totalTax === 0 ? 0 : multiplyDivide(amount, fundTax, month.totalTax);
    taxPaidByMonthId.set(month.id, getFundPart(month.paidPrincipal));
    carriedFundTax = getFundPart(month.carriedBelowMin);
  }
  return taxPaidByMonthId;
}

/** The program carries each grid's balance separately, so a credit belongs to the grid that uses it. */
function attributeFundWithheldTax(taxMonths: readonly TaxMonth[]): Map<MonthId, Centavos> {
  const withheldTaxByMonthId = new Map<MonthId, Centavos>();
  let unattributedAmount = 0;
  for (const { id, withheldTax } of [...taxMonths].reverse()) {
    unattributedAmount += withheldTax.usedByPool.realEstateFund;
    const attributedAmount = Math.min(unattributedAmount, withheldTax.amount);
    withheldTaxByMonthId.set(id, attributedAmount);
    unattributedAmount -= attributedAmount;
  }
  return withheldTaxByMonthId;
}

function hasClosedTrades(pool: PoolMonth): boolean {
  return pool.closedTrades.length > 0;
}

function toGridPool(pool: PoolMonth): GridPool {
  const { resultsByMarket, taxableResult, lossIn, base, lossOut, tax } = pool;
  return { resultsByMarket, taxableResult, lossIn, base, lossOut, tax };
}
