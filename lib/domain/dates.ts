import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { isExists } from 'date-fns/isExists';

/** A calendar date as `YYYY-MM-DD`. Unlike a `Date`, it does not depend on a time zone. */
export type IsoDate = string;

/** A calendar month as `YYYY-MM`. */
export type MonthId = string;

/** A UTC instant as `YYYY-MM-DDTHH:mm:ss.sssZ`. The fixed width makes string order equal time order. */
export type Timestamp = string;

export const MONTHS_PER_YEAR = 12;
export const DAYS_PER_WEEK = 7;
export const WEEKDAY = {
  sunday: 0,
  monday: 1,
  tuesday: 2,
  wednesday: 3,
  thursday: 4,
  friday: 5,
  saturday: 6,
} as const;

const ISO_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const MILLISECONDS_PER_HOUR = 3_600_000;
const NOON = 12;

/**
 * São Paulo has had no daylight saving time since Decreto 9.772/2019. A fixed offset needs no
 * time zone database, whose coverage in Hermes depends on the operating system.
 */
const SAO_PAULO_UTC_OFFSET_HOURS = -3;

/** Returns the date in São Paulo at the instant `now`. */
export function getToday(now: Date): IsoDate {
  const shiftedNow = new Date(now.getTime() + SAO_PAULO_UTC_OFFSET_HOURS * MILLISECONDS_PER_HOUR);
  return shiftedNow.toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Returns the date in São Paulo of the ISO 8601 `timestamp`. */
export function getTimestampDate(timestamp: string): IsoDate {
  return getToday(new Date(timestamp));
}

/** Returns the instant at which clocks in São Paulo show `hour`:00 on `date`. */
export function getSaoPauloInstant(date: IsoDate, hour: number): Date {
  const utcHour = hour - SAO_PAULO_UTC_OFFSET_HOURS;
  return new Date(Date.UTC(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date), utcHour));
}

export function isValidDate(text: string): boolean {
  return (
    ISO_DATE_PATTERN.test(text) &&
    isExists(getYear(text), getMonthNumber(text) - 1, getDayOfMonth(text))
  );
}

export function isValidMonthId(text: string): boolean {
  return isValidDate(getFirstDayOfMonth(text));
}

/** `monthNumber` is 1 for January. */
export function createMonthId(year: number, monthNumber: number): MonthId {
  return `${String(year).padStart(4, '0')}-${String(monthNumber).padStart(2, '0')}`;
}

/** `monthNumber` is 1 for January. The result is not validated; see `isValidDate`. */
export function createDate(year: number, monthNumber: number, dayOfMonth: number): IsoDate {
  return `${createMonthId(year, monthNumber)}-${String(dayOfMonth).padStart(2, '0')}`;
}

export function getMonthId(date: IsoDate): MonthId {
  return date.slice(0, 'YYYY-MM'.length);
}

export function getYear(dateOrMonthId: IsoDate | MonthId): number {
  return Number(dateOrMonthId.slice(0, 'YYYY'.length));
}

/** Returns 1 for January. */
export function getMonthNumber(dateOrMonthId: IsoDate | MonthId): number {
  return Number(dateOrMonthId.slice('YYYY-'.length, 'YYYY-MM'.length));
}

export function getDayOfMonth(date: IsoDate): number {
  return Number(date.slice('YYYY-MM-'.length));
}

/** Returns a value of `WEEKDAY`. */
export function getWeekday(date: IsoDate): number {
  return toLocalDate(date).getDay();
}

export function getFirstDayOfMonth(monthId: MonthId): IsoDate {
  return `${monthId}-01`;
}

export function getLastDayOfMonth(monthId: MonthId): IsoDate {
  return `${monthId}-${getDaysInMonth(toLocalDate(getFirstDayOfMonth(monthId)))}`;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return fromLocalDate(addDaysToDate(toLocalDate(date), dayCount));
}

/** Clamps the day to the length of the resulting month: 31 March minus one month is 28 February. */
export function addCalendarMonths(date: IsoDate, monthCount: number): IsoDate {
  return fromLocalDate(addMonthsToDate(toLocalDate(date), monthCount));
}

export function addMonths(monthId: MonthId, monthCount: number): MonthId {
  return getMonthId(addCalendarMonths(getFirstDayOfMonth(monthId), monthCount));
}

/** The result is negative when `endDate` precedes `startDate`. */
export function countDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return differenceInCalendarDays(toLocalDate(endDate), toLocalDate(startDate));
}

/** Includes both ends, and is empty when `lastMonthId` precedes `firstMonthId`. */
export function listMonthIds(firstMonthId: MonthId, lastMonthId: MonthId): MonthId[] {
  const yearCount = getYear(lastMonthId) - getYear(firstMonthId);
  const monthCount =
    yearCount * MONTHS_PER_YEAR + getMonthNumber(lastMonthId) - getMonthNumber(firstMonthId) + 1;
  return Array.from({ length: Math.max(0, monthCount) }, (_, index) =>
    addMonths(firstMonthId, index),
  );
}

/** date-fns works in the device's time zone. Noon keeps its clock changes from moving the date. */
function toLocalDate(date: IsoDate): Date {
  return new Date(getYear(date), getMonthNumber(date) - 1, getDayOfMonth(date), NOON);
}

function fromLocalDate(localDate: Date): IsoDate {
  return createDate(localDate.getFullYear(), localDate.getMonth() + 1, localDate.getDate());
}
