import { getTradingDayOnOrAfter, getTradingDayOnOrBefore } from '@/lib/domain/calendar';
import {
  addMonths,
  createDate,
  getMonthId,
  getMonthNumber,
  getSaoPauloInstant,
  getYear,
  type IsoDate,
  type Timestamp,
} from '@/lib/domain/dates';

import { HISTORY_MONTH_COUNT, type RelativeDate } from './scenario';

/**
 * Returns a trading day of the month `monthsAgo`, at the latest `today`, or null when the current
 * month has had none.
 */
export function resolveDate([monthsAgo, dayOfMonth]: RelativeDate, today: IsoDate): IsoDate | null {
  const monthId = addMonths(getMonthId(today), -monthsAgo);
  const plannedDate = getTradingDayOnOrAfter(
    createDate(getYear(monthId), getMonthNumber(monthId), dayOfMonth),
  );
  const date = plannedDate <= today ? plannedDate : getTradingDayOnOrBefore(today);
  return getMonthId(date) === monthId ? date : null;
}

/** Returns `monthsAgo` values `intervalMonths` apart, from the first month to the previous one. */
export function listMonthsAgo(intervalMonths: number): number[] {
  return Array.from(
    { length: Math.ceil(HISTORY_MONTH_COUNT / intervalMonths) },
    (_, index) => HISTORY_MONTH_COUNT - index * intervalMonths,
  );
}

/** Midnight, so that any edit made on `date` is later and wins in sync. */
export function getStartOfDay(date: IsoDate): Timestamp {
  return getSaoPauloInstant(date, 0).toISOString();
}
