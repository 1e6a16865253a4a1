import type { MonthId } from '../dates';
import type { Centavos } from '../money';
import type { RecordDraft, RecordSet } from '../records';

export const WITHHELD_TAX_KINDS = ['withheldTax', 'dayTradeWithheldTax'] as const;

export type WithheldTaxKind = (typeof WITHHELD_TAX_KINDS)[number];

/** A null `amount` removes the confirmation of `kind`. The other kind keeps its own. */
export function buildWithheldTaxDraft(
  records: RecordSet,
  monthId: MonthId,
  kind: WithheldTaxKind,
  amount: Centavos | null,
): RecordDraft<'taxMonth'> {
  const existingRecord = records.taxMonth.find((record) => record.id === monthId);
  return {
    recordType: 'taxMonth',
    id: monthId,
    deleted: false,
    withheldTax: existingRecord?.withheldTax ?? null,
    dayTradeWithheldTax: existingRecord?.dayTradeWithheldTax ?? null,
    [kind]: amount,
  };
}
