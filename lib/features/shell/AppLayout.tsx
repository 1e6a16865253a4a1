import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useReminderTaps } from '@/lib/features/reminders/useReminderTaps';

import { useStackOptions } from './useStackOptions';

const FORM_ROUTES = ['trade-form', 'corporate-action', 'income'];

export function AppLayout(): ReactElement {
  useReminderTaps();
  const stackOptions = useStackOptions();
  // A native modal would cover the toasts, so a form is a pushed screen that slides up.
  const formAnimation = stackOptions.animation === 'none' ? 'none' : 'slide_from_bottom';
  return (
    <Stack screenOptions={stackOptions}>
      <Stack.Screen name="(tabs)" />
      {FORM_ROUTES.map((name) => (
        <Stack.Screen
          key={name}
          name={name}
          options={{ animation: formAnimation, gestureEnabled: false }}
        />
      ))}
    </Stack>
  );
}
