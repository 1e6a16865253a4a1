import type { ReactElement, ReactNode } from 'react';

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

import { useFailureReason } from './useFailureReason';
import { useRecordTitle } from './useRecordTitle';

interface FailureListProps {
  title: string;
  lead: string;
  footer: ReactNode;
  onSelect?: (record: SyncRecord) => void;
}

export function FailureList({ title, lead, footer, onSelect }: FailureListProps): ReactElement {
  const { failures } = useSyncStatus();
  const getRecordTitle = useRecordTitle();
  const getFailureReason = useFailureReason();
  return (
    <ListScreen
      header={<Header onBack={navigateBack} summary={{ title }} />}
      footer={footer}
      ListHeaderComponent={<LargeTitle title={title} subtitle={lead} />}
      ItemSeparatorComponent={Divider}
      data={failures}
      keyExtractor={({ record }) => getRecordKey(record)}
      renderItem={({ item }) => (
        <ListRow
          isFlush
          leading={<IconTile icon="alert-triangle" color="loss" background="lossTint" />}
          title={getRecordTitle(item.record)}
          subtitle={getFailureReason(item)}
          onPress={onSelect && (() => onSelect(item.record))}
        />
      )}
    />
  );
}
