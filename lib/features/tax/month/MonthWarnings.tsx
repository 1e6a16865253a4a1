import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TextLink } from '@/lib/components/TextLink';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { LedgerWarningBanner } from '@/lib/features/position/LedgerWarningBanner';
import { spacing } from '@/lib/theme/metrics';

const COLLAPSED_WARNING_COUNT = 2;

export function MonthWarnings({ month: { warnings } }: { month: TaxMonth }): ReactElement | null {
  const { t } = useTranslation('tax');
  const [isExpanded, setIsExpanded] = useState(false);
  if (warnings.length === 0) return null;

  const shownWarnings = isExpanded ? warnings : warnings.slice(0, COLLAPSED_WARNING_COUNT);
  return (
    <View style={styles.warnings}>
      {shownWarnings.map((warning) => (
        <LedgerWarningBanner
          key={`${warning.code}:${warning.ticker}:${warning.recordId}`}
          warning={warning}
        />
      ))}
      {shownWarnings.length < warnings.length && (
        <TextLink
          label={t('warnings.showAll', { count: warnings.length })}
          trailingIcon="chevron-down"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ warnings: { gap: spacing.sm, marginTop: spacing.lg } });
