import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { useFormat } from '@/lib/components/useFormat';
import type { Position } from '@/lib/domain/ledger/types';
import type { SaleSimulation } from '@/lib/domain/simulation/simulateSale';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { spacing } from '@/lib/theme/metrics';

interface SaleNoticesProps {
  simulation: SaleSimulation;
  differingTaxPosition: Position | null;
}

export function SaleNotices({ simulation, differingTaxPosition }: SaleNoticesProps): ReactElement {
  const { t } = useTranslation(['simulator', 'position']);
  const { formatMoney, formatMonthName } = useFormat();
  const { formatPrice } = useTradeTerms();
  const { trade, monthAfter, dayTradeQuantity, exceedsExemptionLimit, forfeitedExemptGain } =
    simulation;
  const limitMessage =
    forfeitedExemptGain > 0
      ? t('exemption.forfeitedMessage', {
          amount: formatMoney(forfeitedExemptGain),
          month: formatMonthName(monthAfter.id),
        })
      : t('exemption.exceededMessage', {
          limit: formatMoney(monthAfter.exemption.limit, { minDecimals: 0 }),
        });

  return (
    <>
      {exceedsExemptionLimit && (
        <Banner
          tone="due"
          icon="alert-triangle"
          title={t('exemption.exceededTitle')}
          message={limitMessage}
          style={styles.banner}
        />
      )}
      {dayTradeQuantity > 0 && (
        <Banner
          icon="zap"
          title={t('dayTradeTitle')}
          message={t('dayTradeMessage', {
            ticker: trade.ticker,
            quantity: formatQuantity(dayTradeQuantity),
          })}
          style={styles.banner}
        />
      )}
      {differingTaxPosition && differingTaxPosition.quantity !== 0 && (
        <Banner
          title={t('position:summary.taxAverageTitle')}
          message={t('taxAverage', {
            average: formatPrice(trade.ticker, differingTaxPosition.averagePrice),
          })}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginTop: spacing.md },
});
