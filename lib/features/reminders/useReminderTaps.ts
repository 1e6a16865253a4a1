import { router } from 'expo-router';
import { useEffect } from 'react';

import { useServices } from '@/lib/services/ServicesContext';

/** Opens the route of a tapped reminder. Call it where the signed-in routes are mounted. */
export function useReminderTaps(): void {
  const { notifications } = useServices();
  useEffect(() => notifications.subscribeToTaps((path) => router.navigate(path)), [notifications]);
}
