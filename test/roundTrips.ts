import type { Trade } from '@/lib/domain/records';

import { buildPurchase, buildSale } from './builders';

/** A purchase on the 5th and a sale on the 6th of `monthId`, with the given totals in centavos. */
export function buildSwingTrade(
  monthId: string,
  { sales, result, ...overrides }: { sales: number; result: number } & Partial<Trade>,
): Trade[] {
  return [
    buildPurchase(`${monthId}-05`, 1, sales - result, overrides),
    buildSale(`${monthId}-06`, 1, sales, overrides),
  ];
}

/** A purchase and a sale on the 10th of `monthId`, with the given totals in centavos. */
export function buildDayTrade(
  monthId: string,
  totals: { sales: number; result: number } & Partial<Trade>,
): Trade[] {
  const date = totals.date ?? `${monthId}-10`;
  return buildSwingTrade(monthId, { ...totals, date });
}

/** The month's DARF has a principal of R$ 298,50: 15% of R$ 2.000,00, less R$ 1,50 withheld. */
export function buildTaxableMonth(monthId: string) {
  return buildSwingTrade(monthId, { sales: 30_000_00, result: 2_000_00 });
}
