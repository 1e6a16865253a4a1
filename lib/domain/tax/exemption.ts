import type { MonthId } from '../dates';
import type { ClosedTrade } from '../ledger/types';
import { sumBy, type Centavos } from '../money';
import { addAmount, type MonthActivity } from './monthActivity';
import { EXEMPTION_LIMIT } from './rules';
import type { Exemption } from './types';

export function getExemption(activity: MonthActivity, countsDayTradeSales: boolean): Exemption {
  const dayTradeSales = countsDayTradeSales ? activity.dayTradeStockSales : 0;
  const stockSales = activity.swingStockSales + dayTradeSales;
  return {
    limit: EXEMPTION_LIMIT,
    stockSales,
    isWithinLimit: stockSales <= EXEMPTION_LIMIT,
    remainingSales: Math.max(0, EXEMPTION_LIMIT - stockSales),
  };
}

/**
 * Nets the swing stock results of the month `monthId` by sale month, and returns the sum of the net
 * gains whose sale month is within the limit (QA 707). A net loss stays in the pool (QA 729).
 */
export function calculateExemptGain(
  monthId: MonthId,
  swingClosedTrades: readonly ClosedTrade[],
  isWithinLimit: (saleMonthId: MonthId) => boolean,
): Centavos {
  const resultsBySaleMonth = new Map<MonthId | null, Centavos>();
  const isOwnMonthWithinLimit = isWithinLimit(monthId);
  let ownMonthResult = 0;
  for (const { assetClass, trade, result, shortSaleResults } of swingClosedTrades) {
    if (assetClass !== 'stock') {
      continue;
    }
    if (shortSaleResults !== null) {
      for (const part of shortSaleResults) {
        addAmount(resultsBySaleMonth, part.saleMonthId, part.result);
      }
    } else if (isOwnMonthWithinLimit && (trade === null || trade.tradeType === 'regular')) {
      ownMonthResult += result;
    }
  }
  addAmount(resultsBySaleMonth, monthId, ownMonthResult);
  return sumBy([...resultsBySaleMonth], ([saleMonthId, result]) =>
    saleMonthId !== null && isWithinLimit(saleMonthId) ? Math.max(0, result) : 0,
  );
}
