import type { MonthId } from '../dates';
import { splitShortResult } from '../ledger/shortSales';
import type { ClosedTrade, ShortLot } from '../ledger/types';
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
  monthIdsWithinLimit: ReadonlySet<MonthId | null>,
): Centavos {
  const resultsBySaleMonth = new Map<MonthId | null, Centavos>();
  const isOwnMonthWithinLimit = monthIdsWithinLimit.has(monthId);
  const isLotWithinLimit = (lot: ShortLot) => monthIdsWithinLimit.has(lot.saleMonthId);
  let ownMonthResult = 0;
  for (const { assetClass, trade, result, shortLots } of swingClosedTrades) {
    if (assetClass !== 'stock') {
      continue;
    }
    if (shortLots !== null) {
      if (shortLots.some(isLotWithinLimit)) {
        addShortResult(resultsBySaleMonth, shortLots, result);
      }
    } else if (isOwnMonthWithinLimit && (trade === null || trade.tradeType === 'regular')) {
      ownMonthResult += result;
    }
  }
  addAmount(resultsBySaleMonth, monthId, ownMonthResult);
  return sumBy([...resultsBySaleMonth], ([saleMonthId, result]) =>
    monthIdsWithinLimit.has(saleMonthId) ? Math.max(0, result) : 0,
  );
}

function addShortResult(
  resultsBySaleMonth: Map<MonthId | null, Centavos>,
  lots: readonly ShortLot[],
  result: Centavos,
): void {
  const parts = splitShortResult(lots, result);
  lots.forEach((lot, index) => addAmount(resultsBySaleMonth, lot.saleMonthId, parts[index] ?? 0));
}
