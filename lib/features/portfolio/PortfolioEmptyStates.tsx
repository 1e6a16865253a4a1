import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/lib/components/Card';
import { EmptyState } from '@/lib/components/EmptyState';
import { ListRow } from '@/lib/components/ListRow';
import { TextLink } from '@/lib/components/TextLink';
import { NoTradesState } from '@/lib/features/shell/NoTradesState';
import { PERFORMANCE_PATH, STARTING_POINT_PATH } from '@/lib/features/shell/routes';

export function EmptyPortfolioState({ onAddTicker }: { onAddTicker: () => void }): ReactElement {
  const { t } = useTranslation('portfolio');
  return (
    <View>
      <NoTradesState>
        <TextLink isCentered label={t('watches.add')} onPress={onAddTicker} />
      </NoTradesState>
      <Card variant="rows">
        <ListRow
          icon="flag"
          iconColor="gain"
          title={t('startingPoint.offerTitle')}
          subtitle={t('startingPoint.offerMessage')}
          onPress={() => router.push(STARTING_POINT_PATH)}
        />
      </Card>
    </View>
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
