import type { Href } from 'expo-router';

import type { MonthId } from '@/lib/domain/dates';
import type { LossPool } from '@/lib/domain/records';

/** Without `pool`, the screen lists the closed trades of every pool. */
export function getClosedTradesHref(monthId: MonthId, pool?: LossPool): Href {
  return { pathname: '/tax-month-trades/[id]', params: { id: monthId, pool } };
}
