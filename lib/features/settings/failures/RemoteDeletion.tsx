import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/lib/components/Button';
import { DockedBar } from '@/lib/components/DockedBar';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { useExportAction } from '@/lib/features/settings/useExportAction';
import { navigateBack } from '@/lib/features/shell/navigateBack';
import { useSyncActions } from '@/lib/sync/useSyncActions';

import { FailureList } from './FailureList';
import { useRecoveryAction } from './useRecoveryAction';

/** Offers to export and then clear the local records after another device deleted all data. */
export function RemoteDeletion(): ReactElement {
  const { t } = useTranslation(['settings', 'shell']);
  const { clearDevice } = useSyncActions();
  const { isExporting, exportData } = useExportAction();
  const { runAction } = useRecoveryAction();
  const [isConfirming, setIsConfirming] = useState(false);

  function confirmClearing(): void {
    setIsConfirming(false);
    runAction(clearDevice, t('remoteDeletion.done'));
    navigateBack();
  }

  return (
    <>
      <FailureList
        title={t('shell:dataDeleted.title')}
        lead={t('remoteDeletion.lead')}
        footer={
          <DockedBar>
            <Button
              icon="download"
              label={t('export.label')}
              isLoading={isExporting}
              onPress={exportData}
            />
            <Button
              variant="destructive"
              label={t('remoteDeletion.clear')}
              onPress={() => setIsConfirming(true)}
            />
          </DockedBar>
        }
      />
      <ConfirmSheet
        isOpen={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={t('remoteDeletion.clearTitle')}
        message={t('remoteDeletion.clearMessage')}
        confirmLabel={t('remoteDeletion.confirm')}
        onConfirm={confirmClearing}
      />
    </>
  );
}
