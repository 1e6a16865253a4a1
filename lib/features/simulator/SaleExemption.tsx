import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '@/lib/components/Chip';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { Text } from '@/lib/components/Text';
import type { SaleSimulation } from '@/lib/domain/simulation/simulateSale';
import { ExemptionMeter } from '@/lib/features/tax/ExemptionMeter';
import { formatMoney, formatQuantity } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

interface SaleExemptionProps {
  simulation: SaleSimulation;
  onSelectQuantity: (quantity: number) => void;
}

export function SaleExemption({ simulation, onSelectQuantity }: SaleExemptionProps): ReactElement {
  const { t } = useTranslation('simulator', { keyPrefix: 'exemption' });
  const { exemptQuantity, exceedsExemptionLimit, monthAfter } = simulation;
  const { exemption } = monthAfter;
  return (
    <>
      <SectionHeading title={t('title')} />
      {exemptQuantity === null ? (
        <Text color="textSupporting">
          {t('notEligible', { limit: formatMoney(exemption.limit, { minDecimals: 0 }) })}
        </Text>
      ) : (
        <View style={styles.content}>
          <Text color="textSupporting">{t('sellable', { count: exemptQuantity })}</Text>
          {exceedsExemptionLimit && exemptQuantity > 0 && (
            <Chip
              icon="shield"
              label={t('useQuantity', { quantity: formatQuantity(exemptQuantity) })}
              onPress={() => onSelectQuantity(exemptQuantity)}
            />
          )}
          <Text variant="overline" color="textSubtle" style={styles.meterLabel}>
            {t('sales')}
          </Text>
          <ExemptionMeter isCompact exemption={exemption} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xs },
  meterLabel: { marginTop: spacing.md },
});
