import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeLine } from '@/lib/components/ChangeLine';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import type { PortfolioTotal } from '@/lib/domain/portfolios/valuation';
import { spacing } from '@/lib/theme/metrics';

export function PortfolioHero({ total }: { total: PortfolioTotal }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { marketValue, investedAmount, unrealizedResult, unrealizedReturn, unpricedCount } = total;
  if (unrealizedResult === null) {
    return <HeroAmount caption={t('hero.invested')} value={investedAmount} />;
  }
  return (
    <View style={styles.hero}>
      <HeroAmount caption={t('hero.marketValue')} value={marketValue} />
      <ChangeLine
        amount={unrealizedResult}
        fraction={unrealizedReturn}
        suffix={t('hero.unrealized')}
      />
      {unpricedCount > 0 && (
        <Text variant="caption" color="textSubtle">
          {t('hero.unpriced', { count: unpricedCount })}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ hero: { gap: spacing.xxs } });
