import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/lib/components/Divider';
import { useFormat } from '@/lib/components/useFormat';
import type { LossPool } from '@/lib/domain/records';
import { deductsEstimate, getNewLoss } from '@/lib/domain/tax/monthOverview';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { formatPercent } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';

import { FigureRow } from './FigureRow';

/** From the gross result to the net tax. Each "=" row is the result of the rows above it. */
export function PoolSum({ month, pool }: { month: TaxMonth; pool: LossPool }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney } = useFormat();
  const figures = month[pool];
  const exemptGain = pool === 'swing' ? month.exemptGain : 0;
  const newLoss = getNewLoss(figures);
  const base = formatMoney(figures.base);
  const rate = formatPercent(figures.rate);
  const tax = formatMoney(figures.tax);
  return (
    <>
      <FigureRow
        operator=""
        figure="grossResult"
        value={formatMoney(figures.grossResult, { isSigned: true })}
        valueColor={getResultColor(figures.grossResult)}
      />
      {exemptGain > 0 && (
        <FigureRow operator="−" figure="exemptGain" value={formatMoney(exemptGain)} />
      )}
      {newLoss > 0 ? (
        <FigureRow operator="+" figure="newLoss" value={formatMoney(newLoss)} />
      ) : (
        <FigureRow operator="−" figure="compensated" value={formatMoney(figures.compensated)} />
      )}
      <Divider />
      <FigureRow operator="=" figure="base" value={base} isEmphasized />
      <FigureRow operator="×" figure="rate" value={rate} />
      <Divider />
      <FigureRow operator="=" figure="tax" value={tax} formula={`${base} × ${rate} = ${tax}`} />
      <FigureRow
        operator="−"
        figure="withheld"
        value={formatMoney(figures.withheld)}
        hint={deductsEstimate(month, pool) ? t('pool.estimated') : undefined}
      />
      <Divider />
      <FigureRow operator="=" figure="netTax" value={formatMoney(figures.netTax)} isEmphasized />
    </>
  );
}
