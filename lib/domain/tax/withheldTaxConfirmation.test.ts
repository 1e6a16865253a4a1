import { buildRecordSet, buildTaxMonthRecord } from '@/test/builders';

import { buildWithheldTaxDraft } from './withheldTaxConfirmation';

describe('buildWithheldTaxDraft', () => {
  it('confirms zero and leaves the other kind unconfirmed', () => {
    const draft = buildWithheldTaxDraft(buildRecordSet(), '2026-01', 'withheldTax', 0);

    expect(draft).toMatchObject({ id: '2026-01', withheldTax: 0, dayTradeWithheldTax: null });
  });

  it('keeps the other kind when a confirmation is removed', () => {
    const records = buildRecordSet([
      buildTaxMonthRecord({ id: '2026-01', withheldTax: 1_50, dayTradeWithheldTax: 7_00 }),
    ]);

    const draft = buildWithheldTaxDraft(records, '2026-01', 'withheldTax', null);

    expect(draft).toMatchObject({ withheldTax: null, dayTradeWithheldTax: 7_00 });
  });
});
