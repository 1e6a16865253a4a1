import { calculateLateCharges } from './lateCharges';

it('charges nothing on the due date', () => {
  const charges = calculateLateCharges(1_000_00, '2026-09-30', '2026-09-30');

  expect(charges).toMatchObject({ isLate: false, fine: 0, interest: 0 });
});

it('truncates the fine and the 1% of the payment month', () => {
  expect(calculateLateCharges(1_234_57, '2026-09-30', '2026-10-07')).toEqual({
    paymentDate: '2026-10-07',
    isLate: true,
    fineDayCount: 7,
    fineBasisPoints: 231,
    fine: 28_51,
    interestBasisPoints: 100,
    interest: 12_34,
    missingSelicMonthIds: [],
  });
});

it('caps the fine at 20%', () => {
  expect(calculateLateCharges(1_000_00, '2022-01-31', '2022-08-08').fine).toBe(200_00);
});

it('adds the Selic rates of the months between the due date and the payment', () => {
  expect(calculateLateCharges(1_000_00, '2022-01-31', '2022-08-08').interest).toBe(66_00);
});

it('counts the fine from the first business day after the due date', () => {
  const charges = calculateLateCharges(1_000_00, '2026-10-30', '2026-11-03');

  expect(charges).toMatchObject({ fineDayCount: 1, fine: 3_30 });
});

it('moves a weekend payment to the next business day', () => {
  const charges = calculateLateCharges(1_000_00, '2026-09-30', '2026-10-03');

  expect(charges).toMatchObject({ paymentDate: '2026-10-05', fineDayCount: 5 });
});

it('charges no interest within the due month', () => {
  const charges = calculateLateCharges(1_000_00, '2026-09-15', '2026-09-16');

  expect(charges).toMatchObject({ fine: 3_30, interest: 0 });
});

it('names the months missing from the Selic table instead of computing interest', () => {
  expect(calculateLateCharges(1_000_00, '2014-10-31', '2015-03-02')).toMatchObject({
    fine: 200_00,
    interest: null,
    missingSelicMonthIds: ['2014-11', '2014-12'],
  });
});
