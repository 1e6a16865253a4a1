import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import { sumBy } from '@/lib/domain/money';
import { listShownPools } from '@/lib/domain/tax/monthOverview';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getClosedTradesHref } from '@/lib/features/shell/routes';

import { FigureRow } from './FigureRow';

export function TotalSection({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const { paidPrincipal, excessPaid, carriedBelowMin } = month;
  const pools = listShownPools(month);
  const closedTradeCount = sumBy(pools, (pool) => month[pool].closedTrades.length);
  return (
    <>
      <SectionHeading title={t('common:terms.total')} />
      {pools.map((pool, index) => (
        <LabelValueRow
          key={pool}
          operator={index === 0 ? '' : '+'}
          label={t(`common:pools.${pool}`)}
          value={formatMoney(month[pool].netTax)}
        />
      ))}
      <FigureRow operator="+" figure="carriedIn" value={formatMoney(month.carriedBelowMinIn)} />
      {paidPrincipal > 0 && (
        <FigureRow operator="−" figure="paid" value={formatMoney(paidPrincipal)} />
      )}
      {excessPaid > 0 && <FigureRow operator="+" figure="excess" value={formatMoney(excessPaid)} />}
      {carriedBelowMin > 0 && (
        <FigureRow operator="−" figure="carriedOut" value={formatMoney(carriedBelowMin)} />
      )}
      <Divider isStrong />
      <LabelValueRow
        isEmphasized
        operator="="
        label={t('total.toPay')}
        value={formatMoney(month.outstandingAmount)}
      />
      {closedTradeCount > 0 && (
        <TextLink
          label={t('total.seeTrades', { count: closedTradeCount })}
          trailingIcon="arrow-right"
          onPress={() => router.push(getClosedTradesHref(month.id))}
        />
      )}
    </>
  );
}
