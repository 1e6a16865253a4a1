import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/lib/components/SectionHeading';
import { ExplanationSheet } from '@/lib/components/sheet/ExplanationSheet';
import { StatCell, StatGrid } from '@/lib/components/StatGrid';
import { TextLink } from '@/lib/components/TextLink';
import { useFormat } from '@/lib/components/useFormat';
import type { Calculation } from '@/lib/domain/calculation';
import type { Centavos } from '@/lib/domain/money';
import { LOSS_POOLS, type LossPool } from '@/lib/domain/records';
import { getTaxSaving, listShownPools } from '@/lib/domain/tax/monthOverview';
import { STARTING_POINT_PATH } from '@/lib/features/shell/routes';

function LossCell({ pool, loss }: { pool: LossPool; loss: Centavos }): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  const { formatMoney } = useFormat();
  const [isExplained, setIsExplained] = useState(false);
  const taxSaving = formatMoney(getTaxSaving(pool, loss));

  function openStartingPoint(): void {
    setIsExplained(false);
    router.push(STARTING_POINT_PATH);
  }

  return (
    <>
      <StatCell
        label={t(`common:pools.${pool}`)}
        value={formatMoney(loss)}
        valueColor={loss > 0 ? 'textPrimary' : 'textSubtle'}
        caption={loss > 0 ? t('losses.saving', { amount: taxSaving }) : undefined}
        onPress={() => setIsExplained(true)}
      />
      <ExplanationSheet
        isOpen={isExplained}
        onClose={() => setIsExplained(false)}
        title={t('losses.title')}
        technicalName={t(`common:pools.${pool}`)}
        message={t(`losses.${pool}`)}
      >
        <TextLink
          label={t('losses.addOpening')}
          trailingIcon="arrow-right"
          onPress={openStartingPoint}
        />
      </ExplanationSheet>
    </>
  );
}

export function LossesSection({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation('tax');
  const usedPools = new Set(calculation.taxMonths.flatMap(listShownPools));
  return (
    <>
      <SectionHeading title={t('losses.title')} />
      <StatGrid>
        {LOSS_POOLS.filter((pool) => usedPools.has(pool)).map((pool) => (
          <LossCell key={pool} pool={pool} loss={calculation.taxSummary.lossesToOffset[pool]} />
        ))}
      </StatGrid>
    </>
  );
}
