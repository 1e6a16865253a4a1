import { useFormikContext } from 'formik';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '@/lib/components/fields/FieldRow';
import { FormSelectField } from '@/lib/components/fields/FormFields';
import { BROKERS, getBrokerName } from '@/lib/domain/brokers';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useRecords } from '@/lib/records/useRecords';

import type { TradeFormValues } from './formValues';

export function AccountFields(): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { portfolio: portfolios, trade: trades } = useRecords();
  const initialBrokerId = useFormikContext<TradeFormValues>().initialValues.brokerId;
  const getPortfolioName = usePortfolioName();

  // The user's own brokers come first, and include those that only an import has named.
  const brokerOptions = useMemo(() => {
    const ownBrokerIds = trades.map(({ brokerId }) => brokerId).reverse();
    const brokerIds = new Set([initialBrokerId, ...ownBrokerIds, ...BROKERS.map(({ id }) => id)]);
    return [...brokerIds].flatMap((id) => (id ? [{ value: id, label: getBrokerName(id) }] : []));
  }, [trades, initialBrokerId]);

  return (
    <FieldRow>
      <FormSelectField
        name="portfolioId"
        label={t('common:terms.portfolio')}
        options={portfolios.map((portfolio) => ({
          value: portfolio.id,
          label: getPortfolioName(portfolio),
        }))}
      />
      <FormSelectField<string | null>
        name="brokerId"
        label={t('common:terms.broker')}
        options={[{ value: null, label: t('fields.noBroker') }, ...brokerOptions]}
      />
    </FieldRow>
  );
}
