import { listMonthWeeks } from './monthWeeks';

test('the first week starts on the Sunday before the first day of the month', () => {
  expect(listMonthWeeks('2027-01')[0]).toEqual([
    '2026-12-27',
    '2026-12-28',
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
  ]);
});

test.each([
  ['2026-02', 4],
  ['2026-10', 5],
  ['2027-01', 6],
])('%s spans %d weeks', (monthId, expectedWeekCount) => {
  expect(listMonthWeeks(monthId)).toHaveLength(expectedWeekCount);
});
