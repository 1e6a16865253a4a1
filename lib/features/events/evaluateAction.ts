import type { Calculation } from '@/lib/domain/calculation';
import { isDuplicateAction } from '@/lib/domain/position/duplicateAction';
import type { RecordDraft } from '@/lib/domain/records';
import {
  previewCorporateAction,
  type CorporateActionPreview,
} from '@/lib/domain/simulation/previewCorporateAction';

export type ActionEvaluation = CorporateActionPreview | { refusal: 'duplicate' };

export function evaluateAction(
  calculation: Calculation,
  draft: RecordDraft<'corporateAction'>,
): ActionEvaluation {
  return isDuplicateAction(calculation.records.corporateAction, draft)
    ? { refusal: 'duplicate' }
    : previewCorporateAction(calculation, draft);
}
