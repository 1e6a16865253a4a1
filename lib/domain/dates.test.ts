import { execFileSync } from 'node:child_process';

import {
  addCalendarMonths,
  addDays,
  addMonths,
  countDaysBetween,
  getLastDayOfMonth,
  getSaoPauloInstant,
  getToday,
  isValidDate,
  isValidMonthId,
  listMonthIds,
} from './dates';

describe('getToday', () => {
  it('is still the previous day until 03:00 UTC', () => {
    expect(getToday(new Date('2027-01-01T02:59:59.999Z'))).toBe('2026-12-31');
  });

  it('changes at midnight in São Paulo', () => {
    expect(getToday(new Date('2027-01-01T03:00:00.000Z'))).toBe('2027-01-01');
  });
});

it('converts an hour in São Paulo to an instant', () => {
  expect(getSaoPauloInstant('2027-01-29', 9).toISOString()).toBe('2027-01-29T12:00:00.000Z');
});

describe('validation', () => {
  it('accepts a leap day', () => {
    expect(isValidDate('2024-02-29')).toBe(true);
  });

  it.each(['2025-02-29', '2026-04-31', '2026-13-01', '2026-1-5', '05/01/2026', '0026-01-05', ''])(
    'rejects the date "%s"',
    (text) => {
      expect(isValidDate(text)).toBe(false);
    },
  );

  it.each([
    ['2026-12', true],
    ['2026-13', false],
    ['2026-12-01', false],
  ])('reports the month %s as valid: %s', (text, expected) => {
    expect(isValidMonthId(text)).toBe(expected);
  });
});

describe('arithmetic', () => {
  it('adds days across a year end', () => {
    expect(addDays('2026-12-30', 3)).toBe('2027-01-02');
  });

  it('subtracts months across a year end', () => {
    expect(addMonths('2026-01', -2)).toBe('2025-11');
  });

  it('clamps the day to a shorter month', () => {
    expect(addCalendarMonths('2026-03-31', -1)).toBe('2026-02-28');
  });

  it('finds the last day of a leap February', () => {
    expect(getLastDayOfMonth('2024-02')).toBe('2024-02-29');
  });

  it('counts days backwards as negative', () => {
    expect(countDaysBetween('2027-01-29', '2027-01-10')).toBe(-19);
  });

  it('lists months with both ends', () => {
    expect(listMonthIds('2025-12', '2026-02')).toEqual(['2025-12', '2026-01', '2026-02']);
  });

  it('lists no months for a reversed range', () => {
    expect(listMonthIds('2026-03', '2026-01')).toEqual([]);
  });
});

// Jest cannot change the time zone of its own process. São Paulo had no midnight on 2018-11-04.
it.each(['America/Sao_Paulo', 'Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'gives the same dates on a device in %s',
  (timeZone) => {
    const script = `
      const dates = require('./dates.ts');
      console.log(JSON.stringify([
        dates.getToday(new Date('2027-01-01T02:59:59Z')),
        dates.getSaoPauloInstant('2027-01-29', 9),
        dates.isValidDate('2018-11-04'),
        dates.addDays('2018-11-03', 1),
        dates.countDaysBetween('2018-11-03', '2018-11-05'),
        require('./calendar.ts').getDueDate('2022-01'),
      ]));`;

    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', script], {
      cwd: __dirname,
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual([
      '2026-12-31',
      '2027-01-29T12:00:00.000Z',
      true,
      '2018-11-04',
      2,
      '2022-02-25',
    ]);
  },
);
