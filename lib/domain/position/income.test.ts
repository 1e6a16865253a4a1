import { buildIncome } from '@/test/builders';

import { getTickerIncome } from './income';

it("totals one ticker's income by type", () => {
  const incomes = [
    buildIncome({ incomeType: 'dividend', amount: 50_00 }),
    buildIncome({ incomeType: 'interestOnEquity', amount: 5_53 }),
    buildIncome({ ticker: 'VALE3', amount: 99_00 }),
  ];

  expect(getTickerIncome(incomes, 'PETR4').totals).toEqual({
    dividend: 50_00,
    interestOnEquity: 5_53,
    fundIncome: 0,
    total: 55_53,
  });
});

it('lists the newest income first', () => {
  const olderIncome = buildIncome({ date: '2025-12-20' });
  const newerIncome = buildIncome({ date: '2026-03-02' });

  const { incomes } = getTickerIncome([olderIncome, newerIncome], 'PETR4');

  expect(incomes).toEqual([newerIncome, olderIncome]);
});
