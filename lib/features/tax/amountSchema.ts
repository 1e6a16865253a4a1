import type { TFunction } from 'i18next';
import { number, type NumberSchema } from 'yup';

import { MAX_AMOUNT } from '@/lib/domain/recordLimits';
import { formatMoney } from '@/lib/i18n/formatNumber';

/** A required amount in centavos, which may be 0. */
export function createAmountSchema(t: TFunction<'tax'>): NumberSchema<number> {
  return number()
    .required(t('errors.amountRequired'))
    .max(MAX_AMOUNT, t('errors.amountTooLarge', { limit: formatMoney(MAX_AMOUNT) }));
}
