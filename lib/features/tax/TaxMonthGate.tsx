import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';
import { useFormat } from '@/lib/components/useFormat';
import { getTaxMonth } from '@/lib/domain/calculation';
import { isValidMonthId } from '@/lib/domain/dates';
import type { TaxMonth } from '@/lib/domain/tax/types';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { useCalculation } from '@/lib/records/useCalculation';

function UnavailableMonth(): ReactElement {
  const { t } = useTranslation(['tax', 'common']);
  return (
    <Screen header={<Header onBack={navigateBack} />}>
      <EmptyState
        icon="calendar"
        title={t('month.unavailableTitle')}
        message={t('month.unavailableMessage')}
      >
        <Button label={t('common:actions.back')} variant="secondary" onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

interface TaxMonthGateProps {
  renderScreen: (month: TaxMonth) => ReactElement;
}

/** Renders a screen for the month in the route's `id`, once the records are loaded and have it. */
export function TaxMonthGate({ renderScreen }: TaxMonthGateProps): ReactElement {
  const { id = '' } = useLocalSearchParams<{ id?: string }>();
  const { formatMonthTitle } = useFormat();
  const month = getTaxMonth(useCalculation(), id);
  return (
    <RecordsGate title={isValidMonthId(id) ? formatMonthTitle(id) : undefined}>
      {month ? renderScreen(month) : <UnavailableMonth />}
    </RecordsGate>
  );
}
