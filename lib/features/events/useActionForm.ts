import { useFormik, type FormikProps } from 'formik';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { lazy } from 'yup';

import { playHaptic } from '@/lib/components/haptics';
import type { CorporateAction } from '@/lib/domain/records';
import type { SaveAction } from '@/lib/features/shell/useSaveAction';
import { useCalculation } from '@/lib/records/useCalculation';

import {
  buildActionDraft,
  getActionFormValues,
  getDefaultActionValues,
  type ActionFormValues,
  type EventType,
} from './actionFormValues';
import { evaluateAction, type ActionEvaluation } from './evaluateAction';
import { createActionSchema } from './eventSchemas';
import type { EditedRecord } from './useEditedRecord';

interface ActionForm {
  formik: FormikProps<ActionFormValues>;
  /** Null while a field is empty or invalid. */
  evaluation: ActionEvaluation | null;
  selectEventType(eventType: EventType): void;
}

export function useActionForm(
  { id, ticker, stored }: EditedRecord<CorporateAction>,
  saveDrafts: SaveAction['saveDrafts'],
): ActionForm {
  const { t } = useTranslation('events');
  const calculation = useCalculation();

  async function saveAction(values: ActionFormValues): Promise<void> {
    const draft = buildActionDraft(values, { id, ticker, stored });
    if (draft === null || evaluateAction(calculation, draft).refusal !== null) playHaptic('error');
    else await saveDrafts([draft], t('action.saved'));
  }

  const formik = useFormik({
    initialValues: getActionFormValues(stored),
    validationSchema: lazy(createActionSchema),
    onSubmit: saveAction,
  });

  // The preview can rerun the whole calculation, which must not delay typing.
  const values = useDeferredValue(formik.values);
  const evaluation = useMemo(() => {
    const isValid = createActionSchema(values).isValidSync(values);
    const draft = isValid ? buildActionDraft(values, { id, ticker, stored }) : null;
    return draft && evaluateAction(calculation, draft);
  }, [calculation, id, stored, ticker, values]);

  function selectEventType(eventType: EventType): void {
    // The defaults become the initial values, so that choosing a type alone is no unsaved change.
    const hasNoInput = stored === null && !formik.dirty;
    if (hasNoInput || eventType === 'subscription') {
      formik.resetForm({ values: getDefaultActionValues(eventType) });
    } else {
      void formik.setFieldValue('eventType', eventType);
    }
  }

  return { formik, evaluation, selectEventType };
}
