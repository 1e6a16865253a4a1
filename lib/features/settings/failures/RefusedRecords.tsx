import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { DividedList } from '@/lib/components/Divider';
import { DockedBar } from '@/lib/components/DockedBar';
import { ListRow } from '@/lib/components/ListRow';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { Sheet } from '@/lib/components/sheet/Sheet';
import type { SyncRecord } from '@/lib/domain/records';
import { useSyncActions } from '@/lib/sync/useSyncActions';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

import { FailureList } from './FailureList';
import { findEditHref } from './findEditHref';
import { useRecordTitle } from './useRecordTitle';
import { useRecoveryAction } from './useRecoveryAction';

interface Selection {
  record: SyncRecord;
  sheet: 'actions' | 'discard';
}

export function RefusedRecords(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { failures, isOnline } = useSyncStatus();
  const { retryRecord, discardRecord } = useSyncActions();
  const { isRunning, runAction } = useRecoveryAction();
  const getRecordTitle = useRecordTitle();
  const [selection, setSelection] = useState<Selection | null>(null);
  const title = selection ? getRecordTitle(selection.record) : '';
  const closeSheet = (): void => setSelection(null);

  function retryRecords(records: SyncRecord[]): void {
    closeSheet();
    runAction(() => Promise.all(records.map(retryRecord)));
  }

  function discardSelection(): void {
    closeSheet();
    if (selection) runAction(() => discardRecord(selection.record), t('failures.discarded'));
  }

  function renderActions(record: SyncRecord): ReactElement {
    const editHref = findEditHref(record);
    return (
      <DividedList>
        <ListRow
          isFlush
          icon="upload-cloud"
          title={t('failures.retry')}
          trailing={null}
          onPress={() => retryRecords([record])}
        />
        {editHref && (
          <ListRow
            isFlush
            icon="edit-2"
            title={t('common:actions.edit')}
            subtitle={t('failures.editHint')}
            onPress={() => {
              closeSheet();
              router.push(editHref);
            }}
          />
        )}
        {/* Offline, the server's version could not replace the discarded one. */}
        <ListRow
          isFlush
          isDestructive
          icon="trash-2"
          title={t('common:actions.discard')}
          subtitle={isOnline ? undefined : t('requiresConnection')}
          trailing={null}
          isDisabled={!isOnline}
          onPress={() => setSelection({ record, sheet: 'discard' })}
        />
      </DividedList>
    );
  }

  return (
    <>
      <FailureList
        title={t('failures.title')}
        lead={t('failures.lead')}
        onSelect={(record) => setSelection({ record, sheet: 'actions' })}
        footer={
          <DockedBar>
            <Button
              label={t('failures.retryAll')}
              isLoading={isRunning}
              onPress={() => retryRecords(failures.map(({ record }) => record))}
            />
          </DockedBar>
        }
      />
      <Sheet isOpen={selection?.sheet === 'actions'} onClose={closeSheet} title={title}>
        {selection && renderActions(selection.record)}
      </Sheet>
      <ConfirmSheet
        isOpen={selection?.sheet === 'discard'}
        onClose={closeSheet}
        title={t('failures.discardTitle')}
        message={t('failures.discardMessage', { title })}
        confirmLabel={t('common:actions.discard')}
        onConfirm={discardSelection}
      />
    </>
  );
}
