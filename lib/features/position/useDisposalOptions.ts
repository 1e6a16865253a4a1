import { useTranslation } from 'react-i18next';

import type { Option } from '@/lib/components/option';
import { useFormat } from '@/lib/components/useFormat';
import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import type { TradeDisposal } from '@/lib/domain/position/removal';
import type { Trade } from '@/lib/domain/records';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { useRecords } from '@/lib/records/useRecords';

export const KEEP_TRADES: TradeDisposal = { disposalType: 'keep' };

/** The first option is the default, so deleting comes last. Empty when there is no trade. */
export function useDisposalOptions(
  detail: PositionDetail,
  firstTrade: Trade | undefined,
): Option<TradeDisposal>[] {
  const { t } = useTranslation('position');
  const { formatMonthYear } = useFormat();
  const { portfolio: portfolios, watch: watches } = useRecords();
  const getPortfolioName = usePortfolioName();
  if (firstTrade === undefined) return [];

  const { portfolioId, position, status } = detail;
  const options: Option<TradeDisposal>[] = [];
  // A closed position is listed in its portfolio only through its watch.
  const isWatched = watches.some(
    (watch) => watch.portfolioId === portfolioId && watch.ticker === position.ticker,
  );
  if (status !== 'open' && isWatched) {
    options.push({ value: KEEP_TRADES, label: t('remove.keep'), hint: t('remove.keepHint') });
  }
  for (const portfolio of portfolios.filter(({ id }) => id !== portfolioId)) {
    options.push({
      value: { disposalType: 'move', targetPortfolioId: portfolio.id },
      label: t('remove.move', { portfolio: getPortfolioName(portfolio) }),
      hint: t('remove.moveHint'),
    });
  }
  options.push({
    value: { disposalType: 'delete' },
    label: t('remove.delete'),
    hint: t('remove.deleteHint', { month: formatMonthYear(firstTrade.date) }),
    isDestructive: true,
  });
  return options;
}
