import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { SkeletonRows } from '@/lib/components/Skeleton';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';

import { OpeningLosses } from './OpeningLosses';
import { OpeningPositions } from './OpeningPositions';

const SKELETON_ROW_COUNT = 4;

export function StartingPointScreen(): ReactElement {
  const { t } = useTranslation('portfolio');
  const title = t('startingPoint.title');
  return (
    <RecordsGate title={title} skeleton={<SkeletonRows rowCount={SKELETON_ROW_COUNT} />}>
      <Screen header={<Header summary={{ title }} onBack={navigateBack} />}>
        <LargeTitle title={title} subtitle={t('startingPoint.explanation')} />
        <OpeningPositions />
        <OpeningLosses />
      </Screen>
    </RecordsGate>
  );
}
