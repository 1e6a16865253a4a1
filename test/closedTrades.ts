import { addDays, getMonthId } from '@/lib/domain/dates';
import type { Trade } from '@/lib/domain/records';

import { buildDayTrade } from './roundTrips';

const BASE_AMOUNT = 10_000_00;

/** One day trade a day from `startDate`, each closing with its entry of `results`. */
export function buildClosedTrades(results: readonly number[], startDate = '2026-12-14'): Trade[] {
  return results.flatMap((result, index) => {
    const date = addDays(startDate, index);
    const sales = BASE_AMOUNT + Math.max(0, result);
    return buildDayTrade(getMonthId(date), { date, sales, result });
  });
}
