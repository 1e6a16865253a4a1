import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import type { DisplayedSlip } from '@/lib/domain/darf/slip';
import { formatDate } from '@/lib/i18n/formatDate';
import { radii, spacing } from '@/lib/theme/metrics';
import { useTheme } from '@/lib/theme/ThemeProvider';

import type { SlipValidity } from './darfForm';
import { SlipRows, TaxpayerRows } from './SlipRows';
import { TearLine } from './TearLine';

const VALIDITY_BADGES = {
  payBy: { tone: 'due', icon: 'clock' },
  payOn: { tone: 'loss', icon: 'calendar' },
  paidOn: { tone: 'gain', icon: 'check' },
} as const;

interface SlipCardProps {
  slip: DisplayedSlip;
  validity: SlipValidity;
  isEstimated: boolean;
  onEditTaxpayer: () => void;
}

function SlipBadge({ slip, validity }: Pick<SlipCardProps, 'slip' | 'validity'>): ReactElement {
  const { t } = useTranslation('darf');
  if (slip.total === null) {
    return <Badge variant="solid" tone="due" icon="alert-triangle" label={t('card.incomplete')} />;
  }
  const label = t(`card.${validity.kind}`, { date: formatDate(validity.date) });
  return <Badge variant="solid" {...VALIDITY_BADGES[validity.kind]} label={label} />;
}

export function SlipCard({
  slip,
  validity,
  isEstimated,
  onEditTaxpayer,
}: SlipCardProps): ReactElement {
  const { t } = useTranslation('darf');
  const { colors } = useTheme();
  const { formatMonthTitle } = useFormat();
  return (
    <View style={[styles.card, { backgroundColor: colors.receiptBackground }]}>
      <View style={styles.block}>
        <View style={styles.heading}>
          <Text variant="sheetTitle">{t('title')}</Text>
          <Text variant="mono" color="textSupporting">
            {formatMonthTitle(slip.taxMonthId)}
          </Text>
        </View>
        <Text variant="footnote" color="textSubtle">
          {t('documentName')}
        </Text>
      </View>
      <View style={[styles.block, styles.total]}>
        <Text variant="monoOverline" color="textSubtle">
          {t(slip.total === null ? 'card.principalOnly' : 'card.total')}
        </Text>
        <HeroAmount value={slip.total ?? slip.principal} />
        <SlipBadge slip={slip} validity={validity} />
      </View>
      <TearLine />
      <View style={styles.block}>
        <SlipRows slip={slip} />
      </View>
      <TearLine />
      <View style={styles.block}>
        <TaxpayerRows onEdit={onEditTaxpayer} />
        <Text variant="footnote" color="textSubtle">
          {isEstimated ? `${t('card.copyHint')} ${t('card.estimated')}` : t('card.copyHint')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    paddingVertical: spacing.xl,
    borderRadius: radii.card,
    borderCurve: 'continuous',
    overflow: 'hidden',
  },
  block: { paddingHorizontal: spacing.xl },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  total: {
    alignItems: 'flex-start',
    gap: spacing.xs,
    marginTop: spacing.xxl,
    marginBottom: spacing.md,
  },
});
