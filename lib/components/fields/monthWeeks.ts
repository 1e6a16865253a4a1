import {
  addDays,
  DAYS_PER_WEEK,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getWeekday,
  type IsoDate,
  type MonthId,
} from '@/lib/domain/dates';

/** Returns whole weeks, Sunday to Saturday, so the first and last can hold other months' dates. */
export function listMonthWeeks(monthId: MonthId): IsoDate[][] {
  const firstDate = getFirstDayOfMonth(monthId);
  const lastDate = getLastDayOfMonth(monthId);
  const weeks: IsoDate[][] = [];
  let sunday = addDays(firstDate, -getWeekday(firstDate));
  while (sunday <= lastDate) {
    weeks.push(Array.from({ length: DAYS_PER_WEEK }, (_, weekday) => addDays(sunday, weekday)));
    sunday = addDays(sunday, DAYS_PER_WEEK);
  }
  return weeks;
}
