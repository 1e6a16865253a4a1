import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { Icon } from '@/lib/components/Icon';
import { LabelValueRow } from '@/lib/components/LabelValueRow';
import { Text } from '@/lib/components/Text';
import type { Holding } from '@/lib/domain/ledger/types';
import type { TradePreview } from '@/lib/domain/simulation/previewTrade';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatMoney, formatQuantity, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

interface ChangeRowProps {
  label: string;
  before: string;
  after: string;
}

function ChangeRow({ label, before, after }: ChangeRowProps): ReactElement {
  const { t } = useTranslation('tradeForm');
  if (before === after || before === UNDEFINED_VALUE) {
    return <LabelValueRow isCompact label={label} value={after} />;
  }
  return (
    <View
      accessible
      role="group"
      aria-label={t('preview.change', { label, before, after })}
      style={styles.row}
    >
      <Text variant="label" color="textSubtle">
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant="label" color="textSubtle" isTabular>
          {before}
        </Text>
        <Icon name="arrow-right" size="xs" color="textSubtle" />
        <Text variant="value" isTabular>
          {after}
        </Text>
      </View>
    </View>
  );
}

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
      <ChangeRow
        label={t('common:terms.quantity')}
        before={formatQuantity(before.quantity)}
        after={formatQuantity(after.quantity)}
      />
      <ChangeRow
        label={t('common:terms.averagePrice')}
        before={formatAverage(before)}
        after={formatAverage(after)}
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
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    paddingVertical: spacing.xs,
  },
  values: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.sm,
    marginLeft: 'auto',
  },
});
