import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/lib/components/IconTile';
import { ListRow } from '@/lib/components/ListRow';
import { FAILED_RECORDS_PATH } from '@/lib/features/shell/routes';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';
import { TONE_COLORS } from '@/lib/theme/colors';

import { SettingsGroup } from './SettingsGroup';
import { SyncTile } from './SyncTile';
import { useSyncSummary, type SyncSummary } from './useSyncSummary';

function StatusRow({ icon, tone, ...row }: SyncSummary & { onPress?: () => void }): ReactElement {
  const { text, tint } = TONE_COLORS[tone];
  return <ListRow {...row} leading={<IconTile icon={icon} color={text} background={tint} />} />;
}

export function SyncSection(): ReactElement {
  const { t } = useTranslation(['settings', 'shell']);
  const summary = useSyncSummary();
  const { retry } = useRecordsStatus();
  const { isSyncing, failures, isDataDeletedRemotely } = useSyncStatus();
  const failureTitle = isDataDeletedRemotely
    ? t('shell:dataDeleted.title')
    : t('sync.refused', { count: failures.length });

  return (
    <SettingsGroup title={t('sync.title')}>
      {(isDataDeletedRemotely || failures.length > 0) && (
        <StatusRow
          icon="alert-triangle"
          tone="loss"
          title={failureTitle}
          subtitle={t('sync.seeOptions')}
          onPress={() => router.push(FAILED_RECORDS_PATH)}
        />
      )}
      {summary && <StatusRow {...summary} />}
      {/* Stays enabled offline, because the system can misreport connectivity. */}
      {!isDataDeletedRemotely && (
        <ListRow
          leading={<SyncTile isSpinning={isSyncing} />}
          title={t(isSyncing ? 'sync.syncing' : 'sync.syncNow')}
          trailing={null}
          onPress={retry}
        />
      )}
    </SettingsGroup>
  );
}
