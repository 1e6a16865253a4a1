import { formatDate, formatMonthYear, formatTimestamp, formatWeekday } from './formatDate';

it('formats a date with the day first', () => {
  expect(formatDate('2027-01-29')).toBe('29/01/2027');
});

it.each([
  ['pt-BR', 'março de 2026'],
  ['en', 'March 2026'],
])('names a month in %s', (language, expected) => {
  expect(formatMonthYear('2026-03', language)).toBe(expected);
});

it.each([
  ['pt-BR', 'sex'],
  ['en', 'Fri'],
])('names a weekday in %s', (language, expected) => {
  expect(formatWeekday('2027-01-29', language)).toBe(expected);
});

it('formats a timestamp in local time', () => {
  expect(formatTimestamp(new Date(2027, 0, 5, 9, 7).toISOString())).toBe('05/01/2027 09:07');
});
