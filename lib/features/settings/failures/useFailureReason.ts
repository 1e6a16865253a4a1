import { useTranslation } from 'react-i18next';

import type common from '@/lib/i18n/locales/pt-BR/common.json';
import type { SyncFailure } from '@/lib/sync/syncStatus';

/** The record fields that have a name in the forms. Any other field gets the general reason. */
const TERM_BY_FIELD: Partial<Record<string, keyof typeof common.terms>> = {
  amount: 'amount',
  brokerId: 'broker',
  date: 'date',
  fees: 'fees',
  portfolioId: 'portfolio',
  quantity: 'quantity',
  ticker: 'ticker',
  unitPrice: 'price',
  withheldTax: 'withheldTax',
};

export function useFailureReason(): (failure: SyncFailure) => string {
  const { t } = useTranslation(['settings', 'common']);
  return ({ reason, field }) => {
    const term = field === null ? undefined : TERM_BY_FIELD[field];
    if (!term) return t(`failures.reasons.${reason}`);
    return t('failures.reasons.refusedField', { field: t(`common:terms.${term}`) });
  };
}
