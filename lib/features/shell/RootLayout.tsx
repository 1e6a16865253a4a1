import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { OverlayProvider } from '@/lib/components/OverlayProvider';
import { NotificationPermissionProvider } from '@/lib/features/reminders/NotificationPermission';
import { ReminderScheduler } from '@/lib/features/reminders/ReminderScheduler';
import { DataProvider } from '@/lib/records/DataProvider';

import { PreferencesProvider } from './PreferencesProvider';
import { RootNavigator } from './RootNavigator';

export function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <KeyboardProvider>
        <DataProvider>
          <PreferencesProvider>
            <OverlayProvider>
              <NotificationPermissionProvider>
                <ReminderScheduler />
                <RootNavigator />
              </NotificationPermissionProvider>
            </OverlayProvider>
          </PreferencesProvider>
        </DataProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1 } });
