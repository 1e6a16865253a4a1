import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/lib/components/Badge';
import { ChangeLine } from '@/lib/components/ChangeLine';
import { Chip } from '@/lib/components/Chip';
import { HeroAmount } from '@/lib/components/HeroAmount';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { getTimestampDate } from '@/lib/domain/dates';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { useTradeTerms } from '@/lib/features/trades/useTradeTerms';
import { formatDayMonth } from '@/lib/i18n/formatDate';
import { joinFacts } from '@/lib/i18n/joinFacts';
import { spacing } from '@/lib/theme/metrics';

import { getInvestedLabelKey } from './getInvestedLabelKey';
import { LastPriceSheet } from './LastPriceSheet';
import { usePortfolioLabel } from './usePortfolioLabel';

interface DetailProps {
  detail: PositionDetail;
}

function StatusBadge({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation('position');
  if (detail.status === 'closed') return <Badge icon="check" label={t('badges.closed')} />;
  if (detail.position.quantity < 0) return <Badge label={t('badges.short')} />;
  return null;
}

function HeroFigure({ detail }: DetailProps): ReactElement | null {
  const { t } = useTranslation('position');
  const { status, position, valuation, pricedWatch } = detail;
  const { marketValue, unrealizedResult, unrealizedReturn } = valuation;
  const isFuture = position.assetClass === 'future';

  if (status === 'untraded') {
    const lastPrice = pricedWatch?.lastPrice ?? null;
    if (lastPrice === null || isFuture) return null;
    return <HeroAmount caption={t('lastPrice.label')} value={lastPrice} />;
  }
  if (status === 'closed') {
    return <HeroAmount isResult caption={t('hero.realized')} value={position.realizedResult} />;
  }
  if (unrealizedResult === null) {
    const caption = t(getInvestedLabelKey(position));
    return <HeroAmount caption={caption} value={Math.abs(position.investedAmount)} />;
  }
  if (isFuture) {
    return (
      <HeroAmount isResult caption={t('lastPrice.unrealizedResult')} value={unrealizedResult} />
    );
  }
  return (
    <View>
      <HeroAmount caption={t('hero.marketValue')} value={marketValue} />
      <ChangeLine
        amount={unrealizedResult}
        fraction={unrealizedReturn}
        suffix={t('hero.unrealized')}
      />
    </View>
  );
}

function LastPriceChip({ detail }: DetailProps): ReactElement {
  const { t } = useTranslation('position');
  const { formatPrice } = useTradeTerms();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { lastPrice = null, lastPriceAt = null } = detail.pricedWatch ?? {};
  const labelParts = [
    lastPrice === null
      ? t('lastPrice.add')
      : t('lastPrice.chip', { price: formatPrice(detail.position.ticker, lastPrice) }),
  ];
  if (lastPriceAt !== null) labelParts.push(formatDayMonth(getTimestampDate(lastPriceAt)));

  return (
    <View>
      <Chip
        label={joinFacts(...labelParts)}
        trailingIcon="edit-2"
        onPress={() => setIsSheetOpen(true)}
      />
      <LastPriceSheet
        ticker={detail.position.ticker}
        portfolioId={detail.portfolioId}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

export function PositionHero({ detail }: DetailProps): ReactElement {
  const portfolioLabel = usePortfolioLabel(detail.portfolioId);
  return (
    <View>
      <LargeTitle
        overline={portfolioLabel}
        title={detail.position.ticker}
        trailing={<StatusBadge detail={detail} />}
      />
      <View style={styles.figures}>
        <HeroFigure detail={detail} />
        <LastPriceChip detail={detail} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { gap: spacing.sm },
});
