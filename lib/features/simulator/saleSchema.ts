import { number, object, type Schema } from 'yup';

import { getGrossAmount } from '@/lib/domain/instruments/derivatives';
import type { Holding } from '@/lib/domain/ledger/types';
import type { Centavos } from '@/lib/domain/money';
import { MAX_AMOUNT } from '@/lib/domain/recordLimits';
import { formatMoney, formatQuantity } from '@/lib/i18n/formatNumber';
import { i18n } from '@/lib/i18n/i18n';

export interface SaleFormValues {
  quantity: number | null;
  unitPrice: Centavos | null;
  fees: Centavos | null;
}

export function createSaleSchema({ ticker, quantity: heldQuantity }: Holding): Schema {
  const quantityMessage = i18n.t('simulator:errors.quantity', {
    limit: formatQuantity(heldQuantity),
  });
  const priceMessage = i18n.t('simulator:errors.price');
  const amountMessage = i18n.t('simulator:errors.amount', { limit: formatMoney(MAX_AMOUNT) });
  return object({
    quantity: number()
      .required(quantityMessage)
      .positive(quantityMessage)
      .max(heldQuantity, quantityMessage),
    unitPrice: number()
      .required(priceMessage)
      .positive(priceMessage)
      .test('amount', amountMessage, (unitPrice, { parent }) => {
        const { quantity } = parent as SaleFormValues;
        return getGrossAmount(ticker, unitPrice ?? 0, quantity ?? 0) <= MAX_AMOUNT;
      }),
    fees: number().nullable().max(MAX_AMOUNT, amountMessage),
  });
}
