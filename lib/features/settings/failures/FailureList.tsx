import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Divider } from '@/lib/components/Divider';
import { Header } from '@/lib/components/Header';
import { IconTile } from '@/lib/components/IconTile';
import { LargeTitle } from '@/lib/components/LargeTitle';
import { ListRow } from '@/lib/components/ListRow';
import { ListScreen } from '@/lib/components/ListScreen';
import { getRecordKey } from '@/lib/domain/recordSet';
import type { SyncRecord } from '@/lib/domain/records';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

import { useRecordTitle } from './useRecordTitle';

interface FailureListProps {
  title: string;
  lead: string;
  footer: ReactNode;
  onSelect?: (record: SyncRecord) => void;
}

export function FailureList({ title, lead, footer, onSelect }: FailureListProps): ReactElement {
  const { t } = useTranslation('settings');
  const { failures } = useSyncStatus();
  const getRecordTitle = useRecordTitle();
  return (
    <ListScreen
      header={<Header onBack={navigateBack} summary={{ title }} />}
      footer={footer}
      ListHeaderComponent={<LargeTitle title={title} subtitle={lead} />}
      ItemSeparatorComponent={Divider}
      data={failures}
      keyExtractor={({ record }) => getRecordKey(record)}
      renderItem={({ item: { record, reason } }) => (
        <ListRow
          isFlush
          leading={<IconTile icon="alert-triangle" color="loss" background="lossTint" />}
          title={getRecordTitle(record)}
          subtitle={t(`failures.reasons.${reason}`)}
          onPress={onSelect && (() => onSelect(record))}
        />
      )}
    />
  );
}
