import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/lib/components/SectionHeading';
import { ExplanationSheet } from '@/lib/components/sheet/ExplanationSheet';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { DayTradeSalesSwitch } from '@/lib/features/tax/DayTradeSalesSwitch';
import { BAR_COUNT } from '@/lib/features/tax/ExemptionBars';
import { ExemptionMeter } from '@/lib/features/tax/ExemptionMeter';
import { formatMoney } from '@/lib/i18n/formatNumber';

export function ExemptionSection({ month }: { month: TaxMonth }): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMonthName } = useFormat();
  const [isExplained, setIsExplained] = useState(false);
  const { limit } = month.exemption;
  return (
    <>
      <SectionHeading
        title={t('exemption.title', { month: formatMonthName(month.id) })}
        onExplain={() => setIsExplained(true)}
      />
      <ExemptionMeter exemption={month.exemption} />
      <ExplanationSheet
        isOpen={isExplained}
        onClose={() => setIsExplained(false)}
        title={t('exemption.explanationTitle')}
        message={t('exemption.explanation', {
          limit: formatMoney(limit, { minDecimals: 0 }),
          step: formatMoney(limit / BAR_COUNT, { minDecimals: 0 }),
        })}
      >
        <DayTradeSalesSwitch />
      </ExplanationSheet>
    </>
  );
}
