import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListScreen } from '@/lib/components/ListScreen';
import { LastPriceSheet } from '@/lib/features/position/LastPriceSheet';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';

import { AddTickerSheet } from './AddTickerSheet';
import { PortfolioHeader } from './PortfolioHeader';
import { PortfolioListItem } from './PortfolioListItem';
import { PortfolioOverview } from './PortfolioOverview';
import { usePortfolioView } from './usePortfolioView';

function PortfolioContent(): ReactElement {
  const view = usePortfolioView();
  const portfolioId = view.portfolio.id;
  const [isAddingTicker, setIsAddingTicker] = useState(false);
  const [pricedTicker, setPricedTicker] = useState<string | null>(null);

  return (
    <>
      <ListScreen
        isTab
        header={<PortfolioHeader view={view} />}
        ListHeaderComponent={
          <PortfolioOverview view={view} onAddTicker={() => setIsAddingTicker(true)} />
        }
        data={view.items}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.itemType}
        renderItem={({ item }) => (
          <PortfolioListItem item={item} portfolioId={portfolioId} onEditPrice={setPricedTicker} />
        )}
      />
      <AddTickerSheet
        view={view}
        isOpen={isAddingTicker}
        onClose={() => setIsAddingTicker(false)}
      />
      <LastPriceSheet
        ticker={pricedTicker ?? ''}
        portfolioId={portfolioId}
        isOpen={pricedTicker !== null}
        onClose={() => setPricedTicker(null)}
      />
    </>
  );
}

export function PortfolioScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordsGate isTab title={t('tabs.portfolio')}>
      <PortfolioContent />
    </RecordsGate>
  );
}
