import {
  getBankBusinessDayOnOrAfter,
  getDueDate,
  getTradingDayOnOrBefore,
  isBankBusinessDay,
  isTradingDay,
} from './calendar';
import { addMonths, listMonthIds } from './dates';

/** For each assessment month from January, the day of the next month on which it is due. */
const DUE_DAYS_BY_YEAR = {
  2015: [27, 31, 30, 29, 30, 31, 31, 30, 30, 30, 30, 29],
  2016: [29, 31, 29, 31, 30, 29, 31, 30, 31, 30, 29, 31],
  2017: [24, 31, 28, 31, 30, 31, 31, 29, 31, 30, 28, 31],
  2018: [28, 29, 30, 30, 29, 31, 31, 28, 31, 30, 28, 31],
  2019: [28, 29, 30, 31, 28, 31, 30, 30, 31, 29, 30, 31],
  2020: [28, 31, 30, 29, 30, 31, 31, 30, 30, 30, 30, 29],
  2021: [26, 31, 30, 31, 30, 30, 31, 30, 29, 30, 30, 31],
  2022: [25, 31, 29, 31, 30, 29, 31, 30, 31, 30, 29, 31],
  2023: [28, 31, 28, 31, 30, 31, 31, 29, 31, 30, 28, 31],
  2024: [29, 28, 30, 31, 28, 31, 30, 30, 31, 29, 30, 31],
  2025: [28, 31, 30, 30, 30, 31, 29, 30, 31, 28, 30, 30],
  2026: [27, 31, 30, 29, 30, 31, 31, 30, 30, 30, 30, 29],
  2027: [26, 31, 30, 31, 30, 30, 31, 30, 29, 30, 30, 31],
  2028: [25, 31, 28, 31, 30, 31, 31, 29, 31, 30, 28, 31],
  2029: [28, 29, 30, 30, 29, 31, 31, 28, 31, 30, 28, 31],
  2030: [28, 29, 30, 31, 28, 31, 30, 30, 31, 29, 30, 31],
};

describe('getDueDate', () => {
  it.each(Object.entries(DUE_DAYS_BY_YEAR))('gives every due date of %s', (year, dueDays) => {
    const monthIds = listMonthIds(`${year}-01`, `${year}-12`);
    const expectedDates = monthIds.map((id, index) => `${addMonths(id, 1)}-${dueDays[index]}`);

    expect(monthIds.map(getDueDate)).toEqual(expectedDates);
  });

  it.each([
    ['moves before Carnival', '2022-01', '2022-02-25'],
    ['stays on the Friday after Corpus Christi', '2024-04', '2024-05-31'],
    ['moves before 31 December', '2025-11', '2025-12-30'],
    ['moves before the weekend when 31 December is a Monday', '2018-11', '2018-12-28'],
  ])('%s', (_, monthId, expectedDate) => {
    expect(getDueDate(monthId)).toBe(expectedDate);
  });

  it('rejects a malformed month', () => {
    expect(() => getDueDate('december')).toThrow('startDate must be YYYY-MM-DD');
  });
});

describe('isBankBusinessDay', () => {
  it.each([
    ['a Saturday', '2026-01-10'],
    ['a fixed holiday', '2026-04-21'],
    ['Carnival Monday', '2026-02-16'],
    ['Carnival Tuesday', '2026-02-17'],
    ['Good Friday', '2026-04-03'],
    ['Good Friday before the latest possible Easter', '2038-04-23'],
    ['Corpus Christi', '2026-06-04'],
    ['20 November from 2024', '2024-11-20'],
    ['the last weekday of a year that ends on a Sunday', '2023-12-29'],
  ])('is false on %s', (_, date) => {
    expect(isBankBusinessDay(date)).toBe(false);
  });

  it.each([
    ['Ash Wednesday', '2026-02-18'],
    ['20 November before 2024', '2023-11-20'],
    ['Christmas Eve', '2026-12-24'],
  ])('is true on %s', (_, date) => {
    expect(isBankBusinessDay(date)).toBe(true);
  });
});

it('finds the next bank business day across a year end', () => {
  expect(getBankBusinessDayOnOrAfter('2026-12-31')).toBe('2027-01-04');
});

it('has no trading on Christmas Eve', () => {
  expect(isTradingDay('2026-12-24')).toBe(false);
});

it('finds the previous trading day before Christmas', () => {
  expect(getTradingDayOnOrBefore('2026-12-25')).toBe('2026-12-23');
});
