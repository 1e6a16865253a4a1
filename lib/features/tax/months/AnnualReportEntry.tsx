import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/lib/components/Card';
import { ListRow } from '@/lib/components/ListRow';
import { OptionSheet } from '@/lib/components/sheet/OptionSheet';
import { listReportYears } from '@/lib/domain/annualReport/annualReport';
import type { Calculation } from '@/lib/domain/calculation';
import { getYear } from '@/lib/domain/dates';
import { getAnnualReportPath } from '@/lib/features/shell/routes';
import { spacing } from '@/lib/theme/metrics';

export function AnnualReportEntry({ calculation }: { calculation: Calculation }): ReactElement {
  const { t } = useTranslation('tax');
  const [isChoosing, setIsChoosing] = useState(false);
  const options = listReportYears(calculation).map((year) => ({
    value: year,
    label: String(year),
    hint:
      year === getYear(calculation.today)
        ? t('annualReport.openYearHint')
        : t('annualReport.yearHint', { filingYear: year + 1 }),
  }));
  return (
    <>
      <Card variant="rows" style={styles.card}>
        <ListRow
          icon="book-open"
          iconColor="gain"
          title={t('annualReport.title')}
          subtitle={t('annualReport.subtitle')}
          onPress={() => setIsChoosing(true)}
        />
      </Card>
      <OptionSheet
        isOpen={isChoosing}
        onClose={() => setIsChoosing(false)}
        title={t('annualReport.title')}
        options={options}
        onSelect={(year) => router.push(getAnnualReportPath(year))}
      />
    </>
  );
}

const styles = StyleSheet.create({ card: { marginTop: spacing.xxl } });
