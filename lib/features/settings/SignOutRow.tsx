import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSignOut } from '@/lib/auth/useAccountMutations';
import { ListRow } from '@/lib/components/ListRow';
import { useToast } from '@/lib/components/OverlayProvider';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { useSyncStatus } from '@/lib/sync/useSyncStatus';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const { pendingCount, failures } = useSyncStatus();
  const { mutate, isPending } = useSignOut();
  // Fixed when the warning opens, so that a sync in the background does not rewrite it to 0.
  const [warningCount, setWarningCount] = useState<number | null>(null);

  function signOut(): void {
    setWarningCount(null);
    mutate(undefined, { onError: () => showToast(t('signOut.failed'), 'loss') });
  }

  function requestSignOut(): void {
    const unsentCount = pendingCount + failures.length;
    if (unsentCount > 0) setWarningCount(unsentCount);
    else signOut();
  }

  return (
    <>
      <ListRow
        icon="log-out"
        title={t('signOut.label')}
        trailing={null}
        isDisabled={isPending}
        onPress={requestSignOut}
      />
      <ConfirmSheet
        isOpen={warningCount !== null}
        onClose={() => setWarningCount(null)}
        title={t('signOut.title')}
        message={t('signOut.message', { count: warningCount ?? 0 })}
        confirmLabel={t('signOut.confirm')}
        onConfirm={signOut}
      />
    </>
  );
}
