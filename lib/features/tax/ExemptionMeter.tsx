import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAmountsHidden } from '@/lib/components/AmountVisibility';
import type { IconName } from '@/lib/components/Icon';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { CENTAVOS_PER_REAL, type Centavos } from '@/lib/domain/money';
import type { Exemption } from '@/lib/domain/tax/types';
import { formatMoney, type NumberOptions } from '@/lib/i18n/formatNumber';
import type { ColorName } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { ExemptionBars, WARNING_FRACTION } from './ExemptionBars';
import { StatusLine } from './StatusLine';

type MeterState = 'remaining' | 'reached' | 'within' | 'exceeded';

const METER_STYLES = {
  safe: { icon: 'shield', text: 'gain', fill: 'accentFill' },
  near: { icon: 'alert-triangle', text: 'due', fill: 'dueFill' },
  exceeded: { icon: 'alert-triangle', text: 'loss', fill: 'lossFill' },
  taxable: { icon: 'shield-off', text: 'textSubtle', fill: 'controlOutline' },
} satisfies Record<string, { icon: IconName; text: ColorName; fill: ColorName }>;

interface ExemptionMeterProps {
  exemption: Exemption;
  /** The month has ended, so no sales remain. */
  isClosed?: boolean;
  isCompact?: boolean;
}

/** Keeps the centavos when there are any, because one of them can decide the exemption. */
function getShortFormat(amount: Centavos): NumberOptions {
  return amount % CENTAVOS_PER_REAL === 0 ? { minDecimals: 0 } : {};
}

function getState({ isWithinLimit, remainingSales }: Exemption, isClosed: boolean): MeterState {
  if (!isWithinLimit) return 'exceeded';
  if (isClosed) return 'within';
  return remainingSales === 0 ? 'reached' : 'remaining';
}

/** A closed month can have no further sales, so it gets no warning colour. */
function getStyleName(
  exemption: Exemption,
  fraction: number,
  isClosed: boolean,
): keyof typeof METER_STYLES {
  if (!exemption.isWithinLimit) return isClosed ? 'taxable' : 'exceeded';
  return !isClosed && fraction >= WARNING_FRACTION ? 'near' : 'safe';
}

export function ExemptionMeter({
  exemption,
  isClosed = false,
  isCompact = false,
}: ExemptionMeterProps): ReactElement {
  const { t } = useTranslation('tax');
  const { formatMoney: formatPrivateMoney } = useFormat();
  const isHidden = useAmountsHidden();
  const { stockSales, remainingSales } = exemption;
  const fraction = Math.min(stockSales / exemption.limit, 1);
  const state = getState(exemption, isClosed);
  const meterStyle = METER_STYLES[getStyleName(exemption, fraction, isClosed)];
  const sales = formatPrivateMoney(stockSales, getShortFormat(stockSales));
  const remaining = formatPrivateMoney(remainingSales, getShortFormat(remainingSales));
  const limit = formatMoney(exemption.limit, getShortFormat(exemption.limit));

  return (
    <View style={{ gap: isCompact ? spacing.sm : spacing.md }}>
      <View style={styles.amounts}>
        <Text variant={isCompact ? 'rowTitle' : 'title'} isTabular>
          {sales}
        </Text>
        <Text variant={isCompact ? 'label' : 'bodyStrong'} color="textSubtle">
          {t('exemption.ofLimit', { limit })}
        </Text>
      </View>
      <ExemptionBars
        fraction={isHidden ? 0 : fraction}
        label={t('exemption.meterLabel', { sales, limit })}
        color={meterStyle.fill}
        isCompact={isCompact}
      />
      <StatusLine
        icon={meterStyle.icon}
        color={meterStyle.text}
        text={t(`exemption.${state}`, { amount: remaining })}
        isCompact={isCompact}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  amounts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
});
