import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip } from '@/lib/components/Chip';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { listReportYears } from '@/lib/domain/annualReport/annualReport';
import { SyncNotice } from '@/lib/features/shell/SyncNotice';
import { useCalculation } from '@/lib/records/useCalculation';

export function YearTitle({ year }: { year: number }): ReactElement {
  const { t } = useTranslation('annualReport');
  const calculation = useCalculation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const options = listReportYears(calculation).map((reportYear) => ({
    value: reportYear,
    label: String(reportYear),
    hint: t('subtitle', { filingYear: reportYear + 1 }),
  }));
  return (
    <>
      <LargeTitle
        title={t('title')}
        subtitle={t('years', { year, filingYear: year + 1 })}
        trailing={
          <Chip
            isFilled
            label={String(year)}
            accessibilityLabel={t('changeYear', { year })}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <SyncNotice />
      <OptionSheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('chooseYear')}
        options={options}
        value={year}
        onSelect={(selectedYear) => router.setParams({ year: String(selectedYear) })}
      />
    </>
  );
}
