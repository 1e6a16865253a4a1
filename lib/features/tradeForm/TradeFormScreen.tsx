import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AmountVisibilityProvider } from '@/lib/components/AmountVisibility';
import { getTradePortfolioId } from '@/lib/domain/calculation';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordGoneScreen } from '@/lib/features/shell/RecordGoneScreen';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import type { TradeDefaults } from '@/lib/features/shell/routes';
import { DeleteTradeSheet } from '@/lib/features/trades/DeleteTradeSheet';
import { useTradeDeletion } from '@/lib/features/trades/useTradeDeletion';
import { useRecords } from '@/lib/records/useRecords';
import { useSelectedPortfolio } from '@/lib/records/useSelectedPortfolio';
import { useToday } from '@/lib/records/useToday';

import { getNewTradeValues, getStoredTradeValues } from './formValues';
import { parseTradeDefaults } from './routeParams';
import { TradeForm } from './TradeForm';

export function TradeFormScreen(): ReactElement {
  const { id, ...params } = useLocalSearchParams();
  return (
    <AmountVisibilityProvider isHidden={false}>
      <RecordsGate>
        {id === undefined ? (
          <NewTrade defaults={parseTradeDefaults(params)} />
        ) : (
          <StoredTrade key={String(id)} tradeId={String(id)} />
        )}
      </RecordsGate>
    </AmountVisibilityProvider>
  );
}

function NewTrade({ defaults }: { defaults: TradeDefaults | null }): ReactElement {
  const records = useRecords();
  const today = useToday();
  const selectedPortfolio = useSelectedPortfolio();
  if (defaults === null) return <RecordGoneScreen />;

  const portfolioId = getTradePortfolioId(records, {
    portfolioId: defaults.portfolioId ?? selectedPortfolio.id,
  });
  const date = defaults.date ?? today;
  return <TradeForm initialValues={getNewTradeValues({ ...defaults, portfolioId, date })} />;
}

function StoredTrade({ tradeId }: { tradeId: string }): ReactElement {
  const records = useRecords();
  const deletion = useTradeDeletion();
  // A trade that was deleted here stays on screen until the form has closed.
  const trade = records.trade.find(({ id }) => id === tradeId) ?? deletion.trade;
  if (trade === null) return <RecordGoneScreen />;

  const portfolioId = getTradePortfolioId(records, trade);
  return (
    <>
      <TradeForm
        initialValues={getStoredTradeValues({ ...trade, portfolioId })}
        storedTrade={trade}
        isDeleted={deletion.status === 'saved'}
        onDelete={() => deletion.requestDeletion(trade)}
      />
      <DeleteTradeSheet deletion={deletion} onDeleted={navigateBack} />
    </>
  );
}
