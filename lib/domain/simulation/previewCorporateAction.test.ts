import { buildCorporateAction, buildPurchase } from '@/test/builders';
import { calculateRecords } from '@/test/calculateRecords';

import { previewCorporateAction } from './previewCorporateAction';

describe('previewCorporateAction', () => {
  const purchase = buildPurchase('2026-01-05', 105, 10_00);
  const calculation = calculateRecords([purchase], '2026-03-01');

  it('shows the holding before and after, and the fraction that is left', () => {
    const reverseSplit = buildCorporateAction({ ratioFrom: 10, ratioTo: 1 });

    expect(previewCorporateAction(calculation, reverseSplit)).toMatchObject({
      refusal: null,
      before: { quantity: 105, averagePrice: 10_00 },
      after: { quantity: 10, averagePrice: 100_00 },
      fractionCost: 50_00,
    });
  });

  it("shows a conversion's target", () => {
    const conversion = buildCorporateAction({ actionType: 'conversion', targetTicker: 'VALE3' });

    expect(previewCorporateAction(calculation, conversion)).toMatchObject({
      after: { quantity: 0 },
      target: { before: { ticker: 'VALE3', quantity: 0 }, after: { quantity: 210 } },
    });
  });

  it('replaces the stored action that it edits', () => {
    const split = buildCorporateAction({ ratioTo: 2 });

    const preview = previewCorporateAction(calculateRecords([purchase, split]), {
      ...split,
      ratioTo: 3,
    });

    expect(preview).toMatchObject({ before: { quantity: 105 }, after: { quantity: 315 } });
  });

  it('previews an action whose ex-date is still to come', () => {
    const split = buildCorporateAction({ date: '2026-04-01' });

    expect(previewCorporateAction(calculation, split)).toMatchObject({ after: { quantity: 210 } });
  });

  it('refuses an action on a date with no position', () => {
    const split = buildCorporateAction({ date: '2026-01-05' });

    expect(previewCorporateAction(calculation, split)).toEqual({ refusal: 'noPosition' });
  });

  it('refuses a zero ratio', () => {
    const split = buildCorporateAction({ ratioTo: 0 });

    expect(previewCorporateAction(calculation, split)).toEqual({ refusal: 'invalidRatio' });
  });
});
