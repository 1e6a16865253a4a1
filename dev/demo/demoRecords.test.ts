import { isTradingDay } from '@/lib/domain/calendar';
import { parseCpf } from '@/lib/domain/darf/taxpayerIds';
import { parseRecord } from '@/lib/domain/recordSchema';
import { getRecordKey } from '@/lib/domain/recordSet';
import { calculateRecords } from '@/test/calculateRecords';

import { buildDemoRecords } from './demoRecords';

const STATUSES_WITHOUT_DUE = ['belowMinimum', 'exempt', 'noTax', 'overdue', 'paid'];
const DATES_BEFORE_FIRST_TRADING_DAY = ['2027-01-01', '2027-05-02'];
const DATES_AFTER_DUE_DATE = ['2027-01-31', '2027-12-31', '2028-02-29'];
const ORDINARY_DATES = ['2027-01-04', '2027-01-10', '2027-06-15', '2027-09-30', '2028-03-31'];

function calculateDemo(today: string) {
  return calculateRecords(buildDemoRecords(today), today);
}

function getStatuses(today: string) {
  return new Set(calculateDemo(today).taxMonths.map((month) => month.status));
}

describe.each([...ORDINARY_DATES, ...DATES_BEFORE_FIRST_TRADING_DAY, ...DATES_AFTER_DUE_DATE])(
  'on %s',
  (today) => {
    it('has no ledger warning', () => {
      expect(calculateDemo(today).ledger.warnings).toEqual([]);
    });

    it('trades only on trading days up to today', () => {
      const { trades } = calculateDemo(today);

      expect(trades.filter(({ date }) => date > today || !isTradingDay(date))).toEqual([]);
    });

    it('has only valid records', () => {
      const records = buildDemoRecords(today);

      expect(records.map((record) => parseRecord(record))).toEqual(records);
    });
  },
);

it.each([...ORDINARY_DATES, ...DATES_BEFORE_FIRST_TRADING_DAY])(
  'has a month in every status on %s',
  (today) => {
    expect(getStatuses(today)).toEqual(new Set([...STATUSES_WITHOUT_DUE, 'due']));
  },
);

it.each(DATES_AFTER_DUE_DATE)('has every status but due on %s, after the due date', (today) => {
  expect(getStatuses(today)).toEqual(new Set(STATUSES_WITHOUT_DUE));
});

it.each([...ORDINARY_DATES, ...DATES_AFTER_DUE_DATE])(
  'is partly through the exemption limit on %s',
  (today) => {
    expect(calculateDemo(today).taxSummary.currentMonth?.exemption.stockSales).toBe(12_075_00);
  },
);

it('returns the same records for the same date', () => {
  expect(buildDemoRecords('2027-01-10')).toEqual(buildDemoRecords('2027-01-10'));
});

it('gives each record its own id', () => {
  const records = buildDemoRecords('2027-01-10');

  expect(new Set(records.map(getRecordKey)).size).toBe(records.length);
});

it('closes trades of stocks, an option and FIIs', () => {
  const { closedTrades } = calculateDemo('2027-01-10').ledger;

  expect(new Set(closedTrades.map(({ assetClass }) => assetClass))).toEqual(
    new Set(['stock', 'option', 'fii']),
  );
});

it('has a CPF with valid check digits', () => {
  const [taxpayer] = calculateDemo('2027-01-10').records.taxpayer;

  expect(parseCpf(taxpayer?.cpf ?? '')).toBe('11144477735');
});
