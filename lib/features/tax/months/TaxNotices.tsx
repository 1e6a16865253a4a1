import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { useFormat } from '@/lib/components/useFormat';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { getTaxMonthPath } from '@/lib/features/shell/routes';
import { spacing } from '@/lib/theme/metrics';

import { EarlierMonthsSheet } from './EarlierMonthsSheet';

interface NoticeProps {
  /** Oldest first. */
  months: readonly TaxMonth[];
}

/** Opens the oldest month with a warning, since fixing that one often clears the later ones. */
export function WarningsNotice({ months }: NoticeProps): ReactElement | null {
  const { t } = useTranslation('tax');
  const { formatMonthYear } = useFormat();
  const flaggedMonths = months.filter((month) => month.warnings.length > 0);
  const [oldestMonth] = flaggedMonths;
  if (!oldestMonth) return null;

  return (
    <Banner
      tone="due"
      icon="alert-triangle"
      title={t('warnings.title', { count: flaggedMonths.length })}
      message={t('warnings.message', { month: formatMonthYear(oldestMonth.id) })}
      onPress={() => router.push(getTaxMonthPath(oldestMonth.id))}
      style={styles.notice}
    />
  );
}

export function EarlierMonthsNotice({ months }: NoticeProps): ReactElement {
  const { t } = useTranslation('tax');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const overdueMonths = months.filter((month) => month.status === 'overdue');
  return (
    <>
      {overdueMonths.length > 0 && (
        <Banner
          icon="check-square"
          title={t('earlier.action')}
          message={t('earlier.bannerMessage')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.notice}
        />
      )}
      <EarlierMonthsSheet
        months={overdueMonths}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ notice: { marginTop: spacing.lg } });
