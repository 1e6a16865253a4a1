import { getTradingDayOnOrAfter, getTradingDayOnOrBefore } from '../calendar';
import {
  addDays,
  createMonthId,
  DAYS_PER_WEEK,
  getFirstDayOfMonth,
  getLastDayOfMonth,
  getMonthId,
  getWeekday,
  getYear,
  MONTHS_PER_YEAR,
  WEEKDAY,
  type IsoDate,
  type MonthId,
} from '../dates';
import { CENTAVOS_PER_REAL, multiplyDivide, type Centavos } from '../money';

export type OptionType = 'call' | 'put';

interface FutureContract {
  /** The value of one point of the quoted price. */
  pointValue: Centavos;
  getExpiry: (monthId: MonthId) => IsoDate;
}

/** Root, series letter, strike code and an optional week. */
const OPTION_PATTERN = /^[A-Z][A-Z0-9]{3}([A-X])\d{1,4}(?:W([1-5]))?$/;

/** Calls from January to December, then puts. */
const OPTION_SERIES_LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWX';
const MONTHLY_EXPIRY_WEEK = 3;

/** Before this month, monthly options expired on Mondays. */
const FIRST_FRIDAY_EXPIRY_MONTH = '2021-05';

/** Root, month letter and year. 11 and 39 are not years: `BITH11` is a fund and `ETHV39` a BDR. */
const FUTURE_PATTERN = /^([A-Z0-9]{3})([FGHJKMNQUVXZ])(?!11|39)(\d{2})$/;
const FUTURE_MONTH_LETTERS = 'FGHJKMNQUVXZ';
const FUTURE_BASE_YEAR = 2000;

const FUTURE_CONTRACTS: Readonly<Record<string, FutureContract>> = {
  WIN: { pointValue: 20, getExpiry: getIndexFutureExpiry },
  IND: { pointValue: 100, getExpiry: getIndexFutureExpiry },
  WDO: { pointValue: 1_000, getExpiry: getFirstTradingDay },
  DOL: { pointValue: 5_000, getExpiry: getFirstTradingDay },
  CCM: { pointValue: 45_000, getExpiry: (monthId) => getTradingDayOnOrAfter(`${monthId}-15`) },
  BGI: {
    pointValue: 33_000,
    getExpiry: (monthId) => getTradingDayOnOrBefore(getLastDayOfMonth(monthId)),
  },
};

/** Contracts quoted in dollars or as a rate, or whose point value is not in `FUTURE_CONTRACTS`. */
const UNSUPPORTED_FUTURE_ROOT =
  /^(DI1|DAP|DDI|FRC|ISP|WSP|ICF|SJC|SOY|ETH|BIT|ETR|SOL|GLD|EUR|WEU|GBP|JPY|MBR|SML|XFI)$/;

export function isOptionTicker(ticker: string): boolean {
  return OPTION_PATTERN.test(ticker);
}

/** Returns null when `ticker` is not an option. */
export function getOptionType(ticker: string): OptionType | null {
  const series = parseOptionSeries(ticker);
  return series ? series.optionType : null;
}

/**
 * Returns the series' first expiry on or after `tradeDate`, since a code names no year.
 * Returns null when `ticker` is not an option or names a fifth Friday that does not occur.
 */
export function getOptionExpiry(ticker: string, tradeDate: IsoDate): IsoDate | null {
  const series = parseOptionSeries(ticker);
  if (!series) return null;
  const tradeYear = getYear(tradeDate);
  for (const year of [tradeYear, tradeYear + 1]) {
    const expiry = getOptionExpiryInMonth(createMonthId(year, series.monthNumber), series.week);
    if (expiry !== null && expiry >= tradeDate) return expiry;
  }
  return null;
}

/** Returns true for supported and unsupported futures alike. */
export function isFutureTicker(ticker: string): boolean {
  return parseFuture(ticker) !== null || isUnsupportedFuture(ticker);
}

/** Returns true for a future whose point value is known. Its price is quoted in points. */
export function isSupportedFuture(ticker: string): boolean {
  return parseFuture(ticker) !== null;
}

/** Returns true for a future whose amount cannot be computed, so it must not be recorded. */
export function isUnsupportedFuture(ticker: string): boolean {
  return UNSUPPORTED_FUTURE_ROOT.test(FUTURE_PATTERN.exec(ticker)?.[1] ?? '');
}

/** Returns null when `ticker` is not a supported future. */
export function getFuturePointValue(ticker: string): Centavos | null {
  return parseFuture(ticker)?.contract.pointValue ?? null;
}

/** Returns null when `ticker` is not a supported future. */
export function getFutureExpiry(ticker: string): IsoDate | null {
  const future = parseFuture(ticker);
  return future ? future.contract.getExpiry(future.monthId) : null;
}

/** `unitPrice` is the quoted price times 100. Returns null when `ticker` is not a supported future. */
export function getFutureAmount(
  ticker: string,
  unitPrice: Centavos,
  quantity: number,
): Centavos | null {
  const pointValue = getFuturePointValue(ticker);
  if (pointValue === null) return null;
  return multiplyDivide(unitPrice, pointValue * quantity, CENTAVOS_PER_REAL);
}

/** Returns the gross value of `quantity` units of any ticker, with a future's point value. */
export function getGrossAmount(ticker: string, unitPrice: Centavos, quantity: number): Centavos {
  return getFutureAmount(ticker, unitPrice, quantity) ?? unitPrice * quantity;
}

function parseOptionSeries(
  ticker: string,
): { optionType: OptionType; monthNumber: number; week: number } | null {
  const [, seriesLetter, week] = OPTION_PATTERN.exec(ticker) ?? [];
  if (seriesLetter === undefined) return null;
  const seriesIndex = OPTION_SERIES_LETTERS.indexOf(seriesLetter);
  return {
    optionType: seriesIndex < MONTHS_PER_YEAR ? 'call' : 'put',
    monthNumber: (seriesIndex % MONTHS_PER_YEAR) + 1,
    week: Number(week ?? MONTHLY_EXPIRY_WEEK),
  };
}

function getOptionExpiryInMonth(monthId: MonthId, week: number): IsoDate | null {
  const weekday = monthId < FIRST_FRIDAY_EXPIRY_MONTH ? WEEKDAY.monday : WEEKDAY.friday;
  const firstOccurrence = getWeekdayOnOrAfter(getFirstDayOfMonth(monthId), weekday);
  const date = addDays(firstOccurrence, (week - 1) * DAYS_PER_WEEK);
  return getMonthId(date) === monthId ? getTradingDayOnOrBefore(date) : null;
}

function parseFuture(ticker: string): { contract: FutureContract; monthId: MonthId } | null {
  const [, root = '', monthLetter = '', year] = FUTURE_PATTERN.exec(ticker) ?? [];
  const contract = FUTURE_CONTRACTS[root];
  if (!contract) return null;
  const monthNumber = FUTURE_MONTH_LETTERS.indexOf(monthLetter) + 1;
  return { contract, monthId: createMonthId(FUTURE_BASE_YEAR + Number(year), monthNumber) };
}

/** The Wednesday closest to the 15th is the one from the 12th to the 18th. */
function getIndexFutureExpiry(monthId: MonthId): IsoDate {
  return getTradingDayOnOrAfter(getWeekdayOnOrAfter(`${monthId}-12`, WEEKDAY.wednesday));
}

function getFirstTradingDay(monthId: MonthId): IsoDate {
  return getTradingDayOnOrAfter(getFirstDayOfMonth(monthId));
}

function getWeekdayOnOrAfter(date: IsoDate, weekday: number): IsoDate {
  return addDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}
