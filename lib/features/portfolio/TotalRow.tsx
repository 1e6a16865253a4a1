import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Divider } from '@/lib/components/Divider';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { PortfolioTotal } from '@/lib/domain/portfolios/valuation';
import { borderWidths } from '@/lib/theme/metrics';

import { RowChangeLine } from './RowChangeLine';
import { rowStyles } from './rowStyles';

export function TotalRow({ total }: { total: PortfolioTotal }): ReactElement {
  const { t } = useTranslation(['portfolio', 'common']);
  const { formatMoney } = useFormat();
  const { marketValue, investedAmount, unrealizedResult, unrealizedReturn } = total;
  return (
    <View>
      <Divider isStrong style={styles.rule} />
      <View accessible style={rowStyles.columns}>
        <View style={rowStyles.details}>
          <Text variant="rowTitle">{t('common:terms.total')}</Text>
          <Text variant="caption" color="textSubtle">
            {t('positions.invested', { amount: formatMoney(investedAmount) })}
          </Text>
        </View>
        <View style={rowStyles.figures}>
          <Amount variant="rowTitle" value={marketValue} />
          {unrealizedResult !== null && (
            <RowChangeLine amount={unrealizedResult} fraction={unrealizedReturn} />
          )}
        </View>
      </View>
    </View>
  );
}

// Covers the divider of the last position.
const styles = StyleSheet.create({ rule: { marginTop: -borderWidths.thin } });
