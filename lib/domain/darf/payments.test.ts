import { buildPayment } from '@/test/builders';
import { calculateMonth } from '@/test/calculateRecords';
import { buildSwingTrade } from '@/test/roundTrips';

import { createPayment, createPaymentOnDueDate } from './payments';
import { getPaymentId } from '../recordIds';

const TAXED_JANUARY = buildSwingTrade('2026-01', { sales: 30_000_00, result: 2_000_00 });
const DETAILS = { paidAt: '2026-03-02', fine: 98, interest: 2_98 };

function calculateJanuary(payments = []) {
  return calculateMonth([...TAXED_JANUARY, ...payments], '2026-01');
}

describe('createPayment', () => {
  it('pays the whole tax under an id that every device computes', () => {
    expect(createPayment(calculateJanuary(), DETAILS)).toEqual({
      recordType: 'payment',
      id: getPaymentId('2026-01', 0),
      deleted: false,
      taxMonthId: '2026-01',
      paidAt: '2026-03-02',
      principal: 298_50,
      fine: 98,
      interest: 2_98,
    });
  });

  it('pays only the difference under the next id when the month has a payment', () => {
    const month = calculateJanuary([
      buildPayment({ id: getPaymentId('2026-01', 0), principal: 200_00 }),
    ]);

    expect(createPayment(month, DETAILS)).toMatchObject({
      id: getPaymentId('2026-01', 1),
      principal: 98_50,
    });
  });

  it('does not overwrite the second payment after the first is undone', () => {
    const month = calculateJanuary([
      buildPayment({ id: getPaymentId('2026-01', 1), principal: 98_50 }),
    ]);

    expect(createPayment(month, DETAILS).id).toBe(getPaymentId('2026-01', 0));
  });
});

describe('createPaymentOnDueDate', () => {
  it('records no late charges', () => {
    expect(createPaymentOnDueDate(calculateJanuary())).toMatchObject({
      paidAt: '2026-02-27',
      principal: 298_50,
      fine: 0,
      interest: 0,
    });
  });
});
