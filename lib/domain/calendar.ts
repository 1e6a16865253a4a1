import {
  addDays,
  addMonths,
  createDate,
  getLastDayOfMonth,
  getWeekday,
  getYear,
  WEEKDAY,
  type IsoDate,
  type MonthId,
} from './dates';

const NATIONAL_HOLIDAYS = ['01-01', '04-21', '05-01', '09-07', '10-12', '11-02', '11-15', '12-25'];

/** A national holiday under Lei 14.759/2023. */
const BLACK_CONSCIOUSNESS_DAY = { monthAndDay: '11-20', firstYear: 2024 };

/** Carnival Monday and Tuesday, Good Friday and Corpus Christi, in days from Easter. */
const MOVABLE_HOLIDAY_OFFSETS = [-48, -47, -2, 60];

const CHRISTMAS_EVE = '12-24';

const bankHolidaysByYear = new Map<number, ReadonlySet<IsoDate>>();
const dueDatesByMonth = new Map<MonthId, IsoDate>();

export function isBankBusinessDay(date: IsoDate): boolean {
  return isWeekday(date) && !getBankHolidays(getYear(date)).has(date);
}

/** B3 closes on bank holidays and on Christmas Eve. */
export function isTradingDay(date: IsoDate): boolean {
  return isBankBusinessDay(date) && !date.endsWith(CHRISTMAS_EVE);
}

export function getBankBusinessDayOnOrAfter(date: IsoDate): IsoDate {
  return findDate(date, 1, isBankBusinessDay);
}

export function getTradingDayOnOrAfter(date: IsoDate): IsoDate {
  return findDate(date, 1, isTradingDay);
}

export function getTradingDayOnOrBefore(date: IsoDate): IsoDate {
  return findDate(date, -1, isTradingDay);
}

/** Returns the due date of the DARF for `monthId`: the next month's last bank business day. */
export function getDueDate(monthId: MonthId): IsoDate {
  const dueDate =
    dueDatesByMonth.get(monthId) ??
    findDate(getLastDayOfMonth(addMonths(monthId, 1)), -1, isBankBusinessDay);
  dueDatesByMonth.set(monthId, dueDate);
  return dueDate;
}

function findDate(startDate: IsoDate, step: 1 | -1, isMatch: (date: IsoDate) => boolean): IsoDate {
  if (Number.isNaN(getWeekday(startDate))) {
    throw new RangeError(`startDate must be YYYY-MM-DD, received "${startDate}"`);
  }
  let date = startDate;
  while (!isMatch(date)) date = addDays(date, step);
  return date;
}

function isWeekday(date: IsoDate): boolean {
  const weekday = getWeekday(date);
  return weekday !== WEEKDAY.saturday && weekday !== WEEKDAY.sunday;
}

function getBankHolidays(year: number): ReadonlySet<IsoDate> {
  const holidays = bankHolidaysByYear.get(year) ?? new Set(listBankHolidays(year));
  bankHolidaysByYear.set(year, holidays);
  return holidays;
}

function listBankHolidays(year: number): IsoDate[] {
  const fixedHolidays =
    year >= BLACK_CONSCIOUSNESS_DAY.firstYear
      ? [...NATIONAL_HOLIDAYS, BLACK_CONSCIOUSNESS_DAY.monthAndDay]
      : NATIONAL_HOLIDAYS;
  const easterDate = getEasterDate(year);
  // Banks do not serve the public on the year's last weekday.
  const lastWeekday = findDate(`${year}-12-31`, -1, isWeekday);
  return [
    ...fixedHolidays.map((monthAndDay) => `${year}-${monthAndDay}`),
    ...MOVABLE_HOLIDAY_OFFSETS.map((offset) => addDays(easterDate, offset)),
    lastWeekday,
  ];
}

/** Gauss's Easter algorithm in Lichtenberg's form, which defines every constant here. */
function getEasterDate(year: number): IsoDate {
  const century = Math.floor(year / 100);
  const solarCorrection = Math.floor((3 * century + 3) / 4);
  const lunarShift = 15 + solarCorrection - Math.floor((8 * century + 13) / 25);
  const metonicIndex = year % 19;
  const moonOffset = (19 * metonicIndex + lunarShift) % 30;
  const moonCorrection = Math.floor((moonOffset + Math.floor(metonicIndex / 11)) / 29);
  const fullMoonDate = addDays(createDate(year, 3, 21), moonOffset - moonCorrection);
  return findDate(addDays(fullMoonDate, 1), 1, (date) => getWeekday(date) === WEEKDAY.sunday);
}
