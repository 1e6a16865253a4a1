import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';

interface DiscardGuardProps {
  /** Must be false by the time that the screen leaves after a save. */
  hasUnsavedChanges: boolean;
}

/** Requires a confirmation before any navigation discards the screen's unsaved changes. */
export function DiscardGuard({ hasUnsavedChanges }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => setBlockedAction(data.action));

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('states.discardTitle')}
      message={t('states.discardMessage')}
      confirmLabel={t('actions.discard')}
      cancelLabel={t('states.keepEditing')}
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
