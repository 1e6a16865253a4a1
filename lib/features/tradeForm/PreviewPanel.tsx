import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/lib/components/Card';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Text } from '@/lib/components/Text';
import type { Holding } from '@/lib/domain/ledger/types';
import type { TradePreview } from '@/lib/domain/simulation/previewTrade';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatMoney, formatQuantity, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

export function PreviewPanel({ preview }: { preview: TradePreview }): ReactElement {
  const { t } = useTranslation(['tradeForm', 'common']);
  const { formatPrice } = useTradeTerms();
  const { before, after, result } = preview;

  function formatAverage({ ticker, quantity, averagePrice }: Holding): string {
    return quantity === 0 ? UNDEFINED_VALUE : formatPrice(ticker, averagePrice);
  }

  return (
    <Card variant="filled" style={styles.card}>
      <Text role="heading" variant="overline" color="textSubtle" style={styles.title}>
        {t('preview.title')}
      </Text>
      <LabelValueRow
        isCompact
        label={t('common:terms.quantity')}
        previousValue={formatQuantity(before.quantity)}
        value={formatQuantity(after.quantity)}
      />
      <LabelValueRow
        isCompact
        label={t('common:terms.averagePrice')}
        previousValue={before.quantity === 0 ? undefined : formatAverage(before)}
        value={formatAverage(after)}
      />
      {result !== null && (
        <LabelValueRow
          isCompact
          label={t('common:terms.result')}
          value={formatMoney(result, { isSigned: true })}
          valueColor={getResultColor(result)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: spacing.md },
  title: { marginBottom: spacing.xs },
});
