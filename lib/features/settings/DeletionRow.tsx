import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AccountMutation } from '@/lib/auth/useAccountMutations';
import { Button } from '@/lib/components/Button';
import { TextField } from '@/lib/components/fields/TextField';
import { playHaptic } from '@/lib/components/haptics';
import { ListRow } from '@/lib/components/ListRow';
import { useToast } from '@/lib/components/OverlayProvider';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { RequestErrorBanner } from '@/lib/features/auth/RequestErrorBanner';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';
import { useIsOnline } from '@/lib/sync/useSyncStatus';

import { DeletedItemList, type DeletionScope } from './DeletedItemList';
import { useExportAction } from './useExportAction';

const SCOPE_ICONS = { data: 'trash-2', account: 'user-x' } as const;

interface DeletionRowProps {
  scope: DeletionScope;
  mutation: AccountMutation;
}

export function DeletionRow({ scope, mutation }: DeletionRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const { status, isIncomplete } = useRecordsStatus();
  const { exportData } = useExportAction();
  // The share dialog cannot open over the sheet, so the sheet is closed during an export.
  const [phase, setPhase] = useState<'closed' | 'open' | 'exporting'>('closed');
  const [typedText, setTypedText] = useState('');
  const word = t('deletion.word');
  const hasCompleteCopy = status === 'ready' && !isIncomplete;

  function openSheet(): void {
    mutation.reset();
    setTypedText('');
    setPhase('open');
  }

  function closeSheet(): void {
    if (!mutation.isPending) setPhase('closed');
  }

  function finishDeletion(): void {
    setPhase('closed');
    showToast(t(`deletion.${scope}.done`));
  }

  const confirmationField = (
    <>
      <TextField
        label={t('deletion.wordLabel', { word })}
        value={typedText}
        onChange={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        isDisabled={mutation.isPending}
      />
      <RequestErrorBanner code={mutation.error?.code} />
    </>
  );

  return (
    <>
      <ListRow
        icon={SCOPE_ICONS[scope]}
        title={t(`deletion.${scope}.label`)}
        subtitle={isOnline ? undefined : t('requiresConnection')}
        trailing={null}
        isDestructive
        isDisabled={!isOnline}
        onPress={openSheet}
      />
      <ConfirmSheet
        isOpen={phase === 'open'}
        onClose={closeSheet}
        onClosed={phase === 'exporting' ? () => exportData(openSheet) : undefined}
        title={t(`deletion.${scope}.title`)}
        message={t(`deletion.${scope}.message`)}
        confirmLabel={t(`deletion.${scope}.confirm`)}
        pinnedContent={confirmationField}
        isConfirmDisabled={typedText.trim().toUpperCase() !== word}
        isLoading={mutation.isPending}
        onConfirm={() =>
          void mutation.mutateAsync().then(finishDeletion, () => playHaptic('error'))
        }
      >
        <DeletedItemList scope={scope} />
        <Button
          variant="secondary"
          icon="download"
          label={t('deletion.exportFirst')}
          isDisabled={!hasCompleteCopy || mutation.isPending}
          onPress={() => setPhase('exporting')}
        />
      </ConfirmSheet>
    </>
  );
}
