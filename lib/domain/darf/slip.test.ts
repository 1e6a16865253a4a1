import { createDarfSlip } from './slip';

it('has the revenue code, period, due date and total of the month', () => {
  expect(createDarfSlip('2026-12', { principal: 298_50, fine: 9_85, interest: 2_98 })).toEqual({
    taxMonthId: '2026-12',
    code: '6015',
    period: '2026-12-31',
    dueDate: '2027-01-29',
    principal: 298_50,
    fine: 9_85,
    interest: 2_98,
    total: 311_33,
  });
});
