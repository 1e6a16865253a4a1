import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/lib/components/Card';
import { EmptyState } from '@/lib/components/EmptyState';
import { ListRow } from '@/lib/components/ListRow';
import { TextLink } from '@/lib/components/TextLink';
import { NoTradesState } from '@/lib/features/shell/NoTradesState';
import { PERFORMANCE_PATH, STARTING_POINT_PATH } from '@/lib/features/shell/routes';

function StartingPointRow(): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <ListRow
      icon="flag"
      iconColor="gain"
      title={t('startingPoint.offerTitle')}
      subtitle={t('startingPoint.offerMessage')}
      onPress={() => router.push(STARTING_POINT_PATH)}
    />
  );
}

export function EmptyPortfolioState({ onAddTicker }: { onAddTicker: () => void }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <NoTradesState>
      <TextLink isCentered label={t('watches.add')} onPress={onAddTicker} />
      <Card variant="rows">
        <StartingPointRow />
      </Card>
    </NoTradesState>
  );
}

/** Short enough to leave the watched tickers on the first screen. */
export function NoTradesCard(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card variant="rows">
      <ListRow
        icon="file-text"
        iconColor="textSubtle"
        title={t('states.noTradesTitle')}
        subtitle={t('states.noTradesMessage')}
      />
      <StartingPointRow />
    </Card>
  );
}

export function AllClosedState(): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <EmptyState icon="archive" title={t('allClosed.title')} message={t('allClosed.message')}>
      <TextLink
        isCentered
        label={t('allClosed.action')}
        trailingIcon="arrow-right"
        onPress={() => router.navigate(PERFORMANCE_PATH)}
      />
    </EmptyState>
  );
}
