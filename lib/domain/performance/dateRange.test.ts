import { createCustomRange, getPresetRange } from './dateRange';

it.each([
  ['1M', '2026-12-11'],
  ['3M', '2026-10-11'],
  ['6M', '2026-07-11'],
  ['12M', '2026-01-11'],
  ['year', '2027-01-01'],
] as const)('starts the %s range on %s', (preset, startDate) => {
  expect(getPresetRange(preset, '2027-01-10')).toEqual({ startDate, endDate: '2027-01-10' });
});

it('leaves both ends of the whole range open', () => {
  expect(getPresetRange('all', '2027-01-10')).toEqual({ startDate: null, endDate: null });
});

it('orders the ends of a custom range', () => {
  expect(createCustomRange('2026-05-01', '2026-03-01')).toEqual({
    startDate: '2026-03-01',
    endDate: '2026-05-01',
  });
});
