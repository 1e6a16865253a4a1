import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { Centavos } from '@/lib/domain/money';
import type { SaleSimulation } from '@/lib/domain/simulation/simulateSale';
import { spacing } from '@/lib/theme/metrics';

const TAX_LINE_COLORS = { increase: 'due', decrease: 'gain', unchanged: 'textSubtle' } as const;

function getTaxDirection(taxChange: Centavos): keyof typeof TAX_LINE_COLORS {
  if (taxChange === 0) return 'unchanged';
  return taxChange > 0 ? 'increase' : 'decrease';
}

/** Keeps its height without a `simulation`, so that the fields below do not move while typing. */
export function SaleHero({ simulation }: { simulation: SaleSimulation | null }): ReactElement {
  const { t } = useTranslation('simulator');
  const { formatMoney, formatMonthName } = useFormat();
  const direction = getTaxDirection(simulation?.taxChange ?? 0);
  return (
    <View style={styles.hero}>
      <HeroAmount
        isResult
        caption={t('result')}
        value={simulation?.result ?? 0}
        color={simulation ? undefined : 'textSubtle'}
      />
      <Text variant="bodyStrong" color={TAX_LINE_COLORS[direction]} isTabular>
        {simulation
          ? t(`taxLine.${direction}`, {
              amount: formatMoney(Math.abs(simulation.taxChange)),
              month: formatMonthName(simulation.monthAfter.id),
            })
          : t('incomplete')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { marginBottom: spacing.xl },
});
