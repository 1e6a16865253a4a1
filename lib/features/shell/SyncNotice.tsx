import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/lib/components/Banner';
import { Chip } from '@/lib/components/Chip';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';
import { spacing } from '@/lib/theme/metrics';

import { SETTINGS_PATH } from './routes';

function openSettings(): void {
  router.navigate(SETTINGS_PATH);
}

function useNotice(): ReactElement | null {
  const { t } = useTranslation(['common', 'shell']);
  const { isOnline, pendingCount, isDataDeletedRemotely } = useSyncStatus();
  const { isIncomplete } = useRecordsStatus();

  if (isDataDeletedRemotely || isIncomplete) {
    const problem = isDataDeletedRemotely ? 'dataDeleted' : 'incomplete';
    return (
      <Banner
        tone={isDataDeletedRemotely ? 'loss' : 'due'}
        icon="alert-triangle"
        title={t(`shell:${problem}.title`)}
        message={t(`shell:${problem}.message`)}
        onPress={openSettings}
      />
    );
  }
  if (isOnline) return null;

  const label =
    pendingCount > 0 ? t('states.offlinePending', { count: pendingCount }) : t('states.offline');
  return <Chip isFilled icon="cloud-off" label={label} onPress={openSettings} />;
}

/** Placed under a screen's title. Renders nothing while online with every record downloaded. */
export function SyncNotice(): ReactElement | null {
  const notice = useNotice();
  return notice && <View style={styles.notice}>{notice}</View>;
}

const styles = StyleSheet.create({ notice: { marginBottom: spacing.md } });
