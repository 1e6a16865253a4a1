import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Amount } from '@/lib/components/Amount';
import { Badge } from '@/lib/components/Badge';
import { Divider } from '@/lib/components/Divider';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { ValuedPosition } from '@/lib/domain/portfolios/valuation';
import { MissingPurchaseBanner } from '@/lib/features/startingPoint/MissingPurchaseBanner';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { spacing } from '@/lib/theme/metrics';

import { RowChangeLine } from './RowChangeLine';
import { TickerRow, type TickerRowActions } from './TickerRow';
import { useHoldingText } from './useHoldingText';

function PositionDetails({ row }: { row: ValuedPosition }): ReactElement {
  const { t } = useTranslation('portfolio');
  const { formatMoney } = useFormat();
  const formatHolding = useHoldingText();
  const spotCostKey = row.quantity < 0 ? 'positions.proceeds' : 'positions.invested';
  const costKey = row.assetClass === 'future' ? 'positions.notional' : spotCostKey;
  return (
    <>
      <Text variant="caption" color="textSupporting">
        {formatHolding(row)}
      </Text>
      <Text variant="caption" color="textSubtle">
        {t(costKey, { amount: formatMoney(Math.abs(row.investedAmount)) })}
      </Text>
    </>
  );
}

function PositionFigures({ row }: { row: ValuedPosition }): ReactElement | null {
  const { t } = useTranslation('portfolio');
  const { formatPrice } = useTradeTerms();
  const { ticker, assetClass, marketValue, unrealizedResult, unrealizedReturn, lastPrice } = row;
  if (lastPrice === null || unrealizedResult === null) {
    return assetClass === 'future' ? null : <Amount value={marketValue} />;
  }
  return (
    <>
      <Amount value={marketValue} />
      <RowChangeLine amount={unrealizedResult} fraction={unrealizedReturn} />
      <Text variant="caption" color="textSubtle" align="right">
        {t('positions.lastPrice', { price: formatPrice(ticker, lastPrice) })}
      </Text>
    </>
  );
}

interface PositionListRowProps extends TickerRowActions {
  row: ValuedPosition;
}

export function PositionListRow({ row, ...actions }: PositionListRowProps): ReactElement {
  const { t } = useTranslation('portfolio');
  const isShort = row.quantity < 0;
  return (
    <View>
      <TickerRow
        {...actions}
        ticker={row.ticker}
        hasLastPrice={row.lastPrice !== null}
        badge={isShort && <Badge label={t('positions.short')} />}
        details={<PositionDetails row={row} />}
        figures={<PositionFigures row={row} />}
      />
      {isShort && <MissingPurchaseBanner ticker={row.ticker} style={styles.banner} />}
      <Divider />
    </View>
  );
}

const styles = StyleSheet.create({ banner: { marginBottom: spacing.row } });
