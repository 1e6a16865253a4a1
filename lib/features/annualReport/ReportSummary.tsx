import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { AnnualReport } from '@/lib/domain/annualReport/types';
import { TAX_PATH } from '@/lib/features/shell/routes';
import { useCalculation } from '@/lib/records/useCalculation';
import { spacing } from '@/lib/theme/metrics';

import { formatYearEnd } from './companyEntries';
import { listNotices, type ReportNotice } from './reportText';

function NoticeBanner({ kind, title, message }: ReportNotice): ReactElement {
  if (kind === 'open') return <Banner icon="clock" title={title} message={message} />;
  return (
    <Banner
      tone="due"
      icon={kind === 'warnings' ? 'alert-triangle' : 'clock'}
      title={title}
      message={message}
      onPress={() => router.dismissTo(TAX_PATH)}
    />
  );
}

export function ReportSummary({ report }: { report: AnnualReport }): ReactElement {
  const { t } = useTranslation('annualReport');
  const format = useFormat();
  const notices = listNotices(report, useCalculation(), { t, format });
  const { year, isOpen, assetTotals } = report;
  return (
    <View style={styles.summary}>
      <View style={styles.hero}>
        <HeroAmount
          caption={isOpen ? t('openHero') : t('hero', { date: formatYearEnd(year) })}
          value={assetTotals.cost}
        />
        <Text variant="label" color="textSubtle">
          {t('previousTotal', {
            amount: format.formatMoney(assetTotals.previousCost),
            date: formatYearEnd(year - 1),
          })}
        </Text>
      </View>
      {notices.map((notice) => (
        <NoticeBanner key={notice.kind} {...notice} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, marginBottom: spacing.lg },
  hero: { marginVertical: spacing.sm },
});
