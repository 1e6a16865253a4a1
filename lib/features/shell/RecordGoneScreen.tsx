import type { ReactElement } from 'react';

import { RecordGoneState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';

import { navigateBack } from './navigateBack';

export function RecordGoneScreen(): ReactElement {
  return (
    <Screen header={<Header onBack={navigateBack} />}>
      <RecordGoneState onBack={navigateBack} />
    </Screen>
  );
}
