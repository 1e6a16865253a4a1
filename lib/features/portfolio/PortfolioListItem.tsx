import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SectionHeading } from '@/lib/components/SectionHeading';

import { PositionListRow } from './PositionListRow';
import type { TickerRowActions } from './TickerRow';
import { TotalRow } from './TotalRow';
import type { PortfolioItem } from './usePortfolioView';
import { WatchRow } from './WatchRow';

interface PortfolioListItemProps extends TickerRowActions {
  item: PortfolioItem;
}

export const PortfolioListItem = memo(function PortfolioListItem({
  item,
  ...actions
}: PortfolioListItemProps): ReactElement {
  const { t } = useTranslation('portfolio');
  switch (item.itemType) {
    case 'position':
      return <PositionListRow row={item.row} {...actions} />;
    case 'total':
      return <TotalRow total={item.total} />;
    case 'watchHeading':
      return <SectionHeading title={t('watches.title')} />;
    case 'watch':
      return <WatchRow watch={item.watch} {...actions} />;
  }
});
