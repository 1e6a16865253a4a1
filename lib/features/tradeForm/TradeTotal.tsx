import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import { MAX_AMOUNT } from '@/lib/domain/recordLimits';
import type { Trade } from '@/lib/domain/records';
import { getNetAmount, type TradeInput } from '@/lib/domain/trades/tradeDrafts';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatMoney } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

import { getPricing, toTradeInput, type TradeFormValues } from './formValues';

const FEE_OPERATORS = { buy: '+', sell: '−' } as const;

export function TradeTotal({ storedTrade }: { storedTrade: Trade | null }): ReactElement {
  const { t } = useTranslation('tradeForm');
  const { values } = useFormikContext<TradeFormValues>();
  const { formatTerms } = useTradeTerms();
  const pricing = getPricing(values, storedTrade);
  const input = pricing && pricing.amount <= MAX_AMOUNT ? toTradeInput(values, pricing) : null;

  function describeTotal(trade: TradeInput): string {
    const terms = formatTerms(trade);
    if (trade.fees === 0) return terms;
    const operator = FEE_OPERATORS[trade.side];
    return t('total.withFees', { terms, operator, fees: formatMoney(trade.fees) });
  }

  return (
    <View style={styles.total}>
      <HeroAmount
        isCentered
        value={input ? getNetAmount(input) : 0}
        color={input ? undefined : 'textSubtle'}
      />
      <Text variant="caption" color="textSubtle" align="center" isTabular>
        {input ? describeTotal(input) : t('total.empty')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ total: { paddingVertical: spacing.sm } });
