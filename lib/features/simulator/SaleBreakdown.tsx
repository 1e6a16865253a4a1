import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DividedList } from '@/lib/components/Divider';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { useFormat } from '@/lib/components/useFormat';
import type { SaleSimulation } from '@/lib/domain/simulation/simulateSale';
import { getMonthOverview } from '@/lib/domain/tax/monthOverview';
import { getResultColor } from '@/lib/theme/colors';

export function SaleBreakdown({ simulation }: { simulation: SaleSimulation }): ReactElement {
  const { t } = useTranslation('simulator', { keyPrefix: 'breakdown' });
  const { formatMoney, formatMonthName } = useFormat();
  const { monthAfter, taxBefore, taxAfter, lossesUsed, lossesAdded, resultAfterTax } = simulation;

  function getTaxHint(): string | undefined {
    if (taxAfter === 0) return undefined;
    if (monthAfter.taxDue === 0) return t('belowMinimum');
    const withheldTax = getMonthOverview(monthAfter).withheld;
    return withheldTax > 0 ? t('taxHint', { amount: formatMoney(withheldTax) }) : undefined;
  }

  return (
    <>
      <SectionHeading title={t('title')} />
      <DividedList>
        {simulation.holdingAfter.assetClass !== 'future' && (
          <LabelValueRow label={t('netProceeds')} value={formatMoney(simulation.netProceeds)} />
        )}
        {lossesUsed > 0 && (
          <LabelValueRow label={t('lossesUsed')} value={formatMoney(lossesUsed)} />
        )}
        {lossesAdded > 0 && (
          <LabelValueRow label={t('lossesAdded')} value={formatMoney(lossesAdded)} />
        )}
        <LabelValueRow
          label={t('tax', { month: formatMonthName(monthAfter.id) })}
          hint={getTaxHint()}
          previousValue={formatMoney(taxBefore)}
          value={formatMoney(taxAfter)}
        />
        <LabelValueRow
          isEmphasized
          label={t('resultAfterTax')}
          value={formatMoney(resultAfterTax, { isSigned: true })}
          valueColor={getResultColor(resultAfterTax)}
        />
      </DividedList>
    </>
  );
}
