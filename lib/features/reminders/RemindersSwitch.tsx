import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Switch } from '@/lib/components/Switch';
import { useSettings, useUpdateSettings } from '@/lib/store/useSettings';

import { useNotificationPermission } from './NotificationPermission';

/** The Settings row. It is on only when reminders are enabled and the permission is granted. */
export function RemindersSwitch(): ReactElement {
  const { t } = useTranslation('reminders');
  const { remindersEnabled } = useSettings();
  const updateSettings = useUpdateSettings();
  const { permission, requestPermission } = useNotificationPermission();
  const isDenied = permission === 'denied';

  async function changeEnabled(isEnabled: boolean): Promise<void> {
    if (isEnabled && permission !== 'granted' && !isDenied) {
      updateSettings({ remindersEnabled: await requestPermission() });
      return;
    }
    updateSettings({ remindersEnabled: isEnabled });
    if (isDenied) await Linking.openSettings();
  }

  return (
    <Switch
      icon={isDenied ? 'bell-off' : 'bell'}
      label={t('switch.label')}
      hint={t(isDenied ? 'switch.deniedHint' : 'switch.hint')}
      value={remindersEnabled && permission === 'granted'}
      onChange={(isEnabled) => void changeEnabled(isEnabled)}
    />
  );
}
