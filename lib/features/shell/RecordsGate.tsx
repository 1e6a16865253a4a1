import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadErrorState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { Screen } from '@/lib/components/Screen';
import { Skeleton, SkeletonHero, SkeletonRows } from '@/lib/components/Skeleton';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';

import { navigateBack } from './navigateBack';

const SKELETON_ROW_COUNT = 5;

export function RecordsSkeleton(): ReactElement {
  return (
    <>
      <SkeletonHero />
      <SkeletonRows rowCount={SKELETON_ROW_COUNT} />
    </>
  );
}

interface RecordsGateProps {
  title?: string;
  isTab?: boolean;
  /** Replaces `RecordsSkeleton`. */
  skeleton?: ReactNode;
  /** The whole screen. It mounts once the user's records are loaded. */
  children: ReactElement;
}

export function RecordsGate({ title, isTab, skeleton, children }: RecordsGateProps): ReactElement {
  const { t } = useTranslation();
  const { status, retry } = useRecordsStatus();
  if (status === 'ready') return children;

  return (
    <Screen isTab={isTab} header={<Header onBack={isTab ? undefined : navigateBack} />}>
      {title ? <LargeTitle title={title} /> : null}
      {status === 'error' ? (
        <LoadErrorState onRetry={retry} />
      ) : (
        <Skeleton message={status === 'firstSync' ? t('states.firstSync') : undefined}>
          {skeleton ?? <RecordsSkeleton />}
        </Skeleton>
      )}
    </Screen>
  );
}
