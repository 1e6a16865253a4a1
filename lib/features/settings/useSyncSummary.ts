import { useTranslation } from 'react-i18next';

import type { IconName } from '@/lib/components/Icon';
import { formatTimestamp } from '@/lib/i18n/formatDate';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';
import type { Tone } from '@/lib/theme/colors';

export interface SyncSummary {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle?: string;
}

/** The state of the queue. Null when failed records are all there is to report. */
export function useSyncSummary(): SyncSummary | null {
  const { t } = useTranslation(['settings', 'common']);
  const { status } = useRecordsStatus();
  const { isOnline, pendingCount, failures, lastSyncedAt, errorCode, isDataDeletedRemotely } =
    useSyncStatus();
  const lastSync = lastSyncedAt
    ? t('sync.lastSynced', { time: formatTimestamp(lastSyncedAt) })
    : t('sync.neverSynced');

  if (status === 'error') {
    const title = t('common:states.loadErrorTitle');
    const subtitle = t('common:states.loadErrorMessage');
    return { icon: 'alert-circle', tone: 'loss', title, subtitle };
  }
  if (status !== 'ready') {
    return { icon: 'download-cloud', tone: 'neutral', title: t('common:states.firstSync') };
  }
  if (isDataDeletedRemotely) return null;

  if (pendingCount > 0) {
    const pending = { tone: 'due', title: t('sync.pending', { pendingCount }) } as const;
    if (!isOnline) return { ...pending, icon: 'cloud-off', subtitle: t('sync.offlinePending') };
    const subtitle = errorCode ? t('sync.failedPending') : lastSync;
    return { ...pending, icon: 'upload-cloud', subtitle };
  }
  if (!isOnline) {
    const title = t('common:states.offline');
    return { icon: 'cloud-off', tone: 'neutral', title, subtitle: lastSync };
  }
  if (errorCode) {
    const subtitle = `${t('sync.retryingSoon')}\n${lastSync}`;
    return { icon: 'alert-circle', tone: 'due', title: t('sync.failed'), subtitle };
  }
  if (failures.length > 0) return null;
  return { icon: 'check', tone: 'gain', title: t('sync.synced'), subtitle: lastSync };
}
