import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Pressable } from '@/lib/components/Pressable';
import { Text } from '@/lib/components/Text';
import { getPositionHref } from '@/lib/features/shell/routes';
import { spacing } from '@/lib/theme/metrics';

import { rowStyles } from './rowStyles';

export interface TickerRowActions {
  portfolioId: string;
  onEditPrice: (ticker: string) => void;
}

interface TickerRowProps extends TickerRowActions {
  ticker: string;
  hasLastPrice: boolean;
  badge?: ReactNode;
  details: ReactNode;
  figures: ReactNode;
}

/** Opens the position. Without a last price, the right column is a button that asks for one. */
export function TickerRow({
  ticker,
  portfolioId,
  hasLastPrice,
  badge,
  details,
  figures,
  onEditPrice,
}: TickerRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <View style={styles.row}>
      <Pressable
        onPress={() => router.push(getPositionHref(ticker, portfolioId))}
        style={[rowStyles.columns, styles.main]}
      >
        <View style={rowStyles.details}>
          <View style={styles.title}>
            <Text variant="rowTitle">{ticker}</Text>
            {badge}
          </View>
          {details}
        </View>
        {hasLastPrice && <View style={rowStyles.figures}>{figures}</View>}
      </Pressable>
      {!hasLastPrice && (
        <Pressable
          aria-label={t('positions.setPriceOf', { ticker })}
          feedback="button"
          onPress={() => onEditPrice(ticker)}
          style={[rowStyles.figures, styles.priceButton]}
        >
          {figures}
          <Text variant="captionStrong" color="gain" align="right">
            {t('positions.setPrice')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  main: { flexGrow: 1, flexBasis: '44%' },
  title: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  priceButton: { paddingVertical: spacing.row },
});
