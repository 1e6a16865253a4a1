import type { IsoDate } from '@/lib/domain/dates';

export interface DateLimits {
  today: IsoDate;
  minDate?: IsoDate;
  maxDate?: IsoDate;
}

export function isWithinLimits(
  date: IsoDate,
  { minDate = date, maxDate = date }: DateLimits,
): boolean {
  return date >= minDate && date <= maxDate;
}
