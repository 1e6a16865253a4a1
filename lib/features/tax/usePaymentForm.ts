import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';

import { calculateLateCharges, type LateCharges } from '@/lib/domain/darf/lateCharges';
import { createPayment } from '@/lib/domain/darf/payments';
import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import type { SaveStatus } from '@/lib/records/useSaveStatus';
import { useToday } from '@/lib/records/useToday';

import { createAmountSchema } from './amountSchema';

export interface PaymentFormOptions {
  taxMonth: TaxMonth;
  /** A future date is replaced by today. */
  initialDate?: IsoDate;
  /** The charges for `initialDate`, when the user has already edited them. */
  initialFine?: Centavos | null;
  initialInterest?: Centavos | null;
  onSaved: () => void;
}

interface PaymentValues {
  paidAt: IsoDate;
  fine: Centavos | null;
  interest: Centavos | null;
}

interface PaymentFormState {
  form: ReturnType<typeof useFormik<PaymentValues>>;
  charges: LateCharges;
  /** Also replaces the fine and interest with those of `paidAt`. */
  changeDate: (paidAt: IsoDate) => void;
  status: SaveStatus;
}

export function usePaymentForm(options: PaymentFormOptions): PaymentFormState {
  const { taxMonth, initialFine, initialInterest, onSaved } = options;
  const { t } = useTranslation('tax');
  const today = useToday();
  const { status, saveDrafts } = useSaveAction();

  function getCharges(paidAt: IsoDate): LateCharges {
    return calculateLateCharges(taxMonth.outstandingAmount, taxMonth.dueDate, paidAt);
  }

  function getInitialValues(initialDate: IsoDate): PaymentValues {
    const paidAt = initialDate > today ? today : initialDate;
    const { paymentDate, isLate, fine, interest } = getCharges(paidAt);
    const keepsEditedCharges = isLate && paymentDate === getCharges(initialDate).paymentDate;
    if (!keepsEditedCharges) return { paidAt, fine, interest };
    return { paidAt, fine: initialFine ?? fine, interest: initialInterest ?? interest };
  }

  const form = useFormik<PaymentValues>({
    initialValues: getInitialValues(options.initialDate ?? today),
    validationSchema: object({ fine: createAmountSchema(t), interest: createAmountSchema(t) }),
    onSubmit: async ({ paidAt, fine, interest }) => {
      if (fine === null || interest === null) return;
      const payment = createPayment(taxMonth, { paidAt, fine, interest });
      if (await saveDrafts([payment], t('payment.saved'))) onSaved();
    },
  });

  function changeDate(paidAt: IsoDate): void {
    const { fine, interest } = getCharges(paidAt);
    void form.setValues({ paidAt, fine, interest });
  }

  return { form, charges: getCharges(form.values.paidAt), changeDate, status };
}
