import { addCalendarMonths, addDays, createDate, getYear, type IsoDate } from '../dates';

export const RANGE_PRESETS = ['1M', '3M', '6M', 'year', '12M', 'all'] as const;

export type RangePreset = (typeof RANGE_PRESETS)[number];

/** Both ends are included; null is an open end. */
export interface DateRange {
  startDate: IsoDate | null;
  endDate: IsoDate | null;
}

export interface BoundedDateRange extends DateRange {
  startDate: IsoDate;
  endDate: IsoDate;
}

const MONTH_COUNT_BY_PRESET = { '1M': 1, '3M': 3, '6M': 6, '12M': 12 } as const;

export function getPresetRange(preset: RangePreset, today: IsoDate): DateRange {
  if (preset === 'all') return { startDate: null, endDate: null };
  if (preset === 'year') return { startDate: createDate(getYear(today), 1, 1), endDate: today };
  const lastExcludedDate = addCalendarMonths(today, -MONTH_COUNT_BY_PRESET[preset]);
  return { startDate: addDays(lastExcludedDate, 1), endDate: today };
}

/** Accepts the two dates in either order. */
export function createCustomRange(firstDate: IsoDate, secondDate: IsoDate): BoundedDateRange {
  return firstDate <= secondDate
    ? { startDate: firstDate, endDate: secondDate }
    : { startDate: secondDate, endDate: firstDate };
}

export function isInRange(date: IsoDate, { startDate, endDate }: DateRange): boolean {
  return (startDate === null || date >= startDate) && (endDate === null || date <= endDate);
}
