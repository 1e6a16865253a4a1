import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { EmptyState } from '@/lib/components/EmptyState';
import { Header } from '@/lib/components/Header';
import { Screen } from '@/lib/components/Screen';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { RecordsGate } from '@/lib/features/shell/RecordsGate';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

import { RefusedRecords } from './RefusedRecords';
import { RemoteDeletion } from './RemoteDeletion';

function Failures(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { failures, pendingCount, isDataDeletedRemotely } = useSyncStatus();
  if (isDataDeletedRemotely) return <RemoteDeletion />;
  if (failures.length > 0) return <RefusedRecords />;

  // A retried record is pending until the server answers, and may then be refused again.
  const isPending = pendingCount > 0;
  return (
    <Screen header={<Header onBack={navigateBack} />}>
      <EmptyState
        icon={isPending ? 'upload-cloud' : 'check'}
        title={isPending ? t('sync.pending', { pendingCount }) : t('failures.emptyTitle')}
        message={t('failures.emptyMessage')}
      >
        <Button variant="secondary" label={t('common:actions.back')} onPress={navigateBack} />
      </EmptyState>
    </Screen>
  );
}

export function FailedRecordsScreen(): ReactElement {
  return (
    <RecordsGate>
      <Failures />
    </RecordsGate>
  );
}
