import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';

interface RecoveryAction {
  isRunning: boolean;
  /** Shows `successMessage`, or a generic error when `action` rejects. */
  runAction(action: () => Promise<unknown>, successMessage?: string): void;
}

export function useRecoveryAction(): RecoveryAction {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: (task: { action: () => Promise<unknown>; successMessage?: string }) =>
      task.action(),
    onSuccess: (_, { successMessage }) => successMessage && showToast(successMessage),
    onError: () => showToast(t('failures.actionFailed'), 'loss'),
  });
  return {
    isRunning: isPending,
    runAction: (action, successMessage) => mutate({ action, successMessage }),
  };
}
