import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { SectionHeading } from '@/lib/components/SectionHeading';
import { ExplanationSheet } from '@/lib/components/sheet/ExplanationSheet';
import { StatCell, StatGrid } from '@/lib/components/StatGrid';
import { useFormat } from '@/lib/components/useFormat';
import type { Position } from '@/lib/domain/ledger/types';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { getPositionHref } from '@/lib/features/shell/routes';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatQuantity, UNDEFINED_VALUE } from '@/lib/i18n/formatNumber';
import { getResultColor } from '@/lib/theme/colors';
import { spacing } from '@/lib/theme/metrics';

import { getInvestedLabelKey } from './getInvestedLabelKey';

type Explanation = 'average' | 'realized';

function TaxAverageBanner({ taxPosition }: { taxPosition: Position }): ReactElement {
  const { t } = useTranslation('position');
  const { formatPrice } = useTradeTerms();
  const { ticker, quantity, averagePrice } = taxPosition;
  return (
    <Banner
      title={t('summary.taxAverageTitle')}
      message={t(quantity === 0 ? 'summary.taxClosedMessage' : 'summary.taxAverageMessage', {
        ticker,
        quantity: formatQuantity(quantity),
        average: formatPrice(ticker, averagePrice),
      })}
      action={{
        label: t('summary.taxAverageAction'),
        onPress: () => router.push(getPositionHref(ticker)),
      }}
      style={styles.banner}
    />
  );
}

export function HoldingFigures({ detail }: { detail: PositionDetail }): ReactElement {
  const { t } = useTranslation(['position', 'common']);
  const { formatMoney } = useFormat();
  const { formatPrice } = useTradeTerms();
  const [explanation, setExplanation] = useState<Explanation | null>(null);
  const { position, differingTaxPosition } = detail;
  const { ticker, quantity, averagePrice, investedAmount, realizedResult } = position;
  const titles = { average: t('common:terms.averagePrice'), realized: t('hero.realized') };
  const topic = explanation ?? 'average';

  return (
    <View>
      <SectionHeading title={t('summary.title')} />
      <StatGrid>
        <StatCell isCompact label={t('common:terms.quantity')} value={formatQuantity(quantity)} />
        <StatCell
          isCompact
          label={titles.average}
          value={quantity === 0 ? UNDEFINED_VALUE : formatPrice(ticker, averagePrice)}
          onPress={() => setExplanation('average')}
        />
        <StatCell
          isCompact
          label={t(getInvestedLabelKey(position))}
          value={formatMoney(Math.abs(investedAmount))}
        />
        <StatCell
          isCompact
          label={titles.realized}
          value={formatMoney(realizedResult, { isSigned: true })}
          valueColor={getResultColor(realizedResult)}
          onPress={() => setExplanation('realized')}
        />
      </StatGrid>
      {differingTaxPosition && <TaxAverageBanner taxPosition={differingTaxPosition} />}
      <ExplanationSheet
        isOpen={explanation !== null}
        onClose={() => setExplanation(null)}
        title={titles[topic]}
        message={t(`summary.${topic}Explanation`)}
        formula={t(`summary.${topic}Formula`)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: spacing.md },
});
