import { buildTrade } from '@/test/builders';

import { createSequenceAllocator, getNextSequence } from './sequence';

const TRADES = [7, 2].map((sequence) => buildTrade({ date: '2026-01-05', sequence }));

test("the next sequence continues from the day's highest", () => {
  expect(getNextSequence(TRADES, '2026-01-05')).toBe(8);
});

test('an allocator counts each date separately', () => {
  const dates = ['2026-01-05', '2026-01-06', '2026-01-05'];

  expect(dates.map(createSequenceAllocator(TRADES))).toEqual([8, 0, 9]);
});
