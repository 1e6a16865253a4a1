import type {
  NotificationPermission,
  Notifications,
  ScheduledNotification,
} from '@/lib/services/types';

export interface MemoryNotifications extends Notifications {
  getScheduled(): readonly ScheduledNotification[];
  emitTap(path: string): void;
}

/** Keeps the schedule in memory and answers the permission prompt with `promptAnswer`. */
export function createMemoryNotifications(
  promptAnswer: NotificationPermission = 'granted',
): MemoryNotifications {
  let permission: NotificationPermission = 'undetermined';
  let scheduled: readonly ScheduledNotification[] = [];
  const tapListeners = new Set<(path: string) => void>();

  return {
    getPermission: async () => permission,
    async requestPermission() {
      permission = promptAnswer;
      return permission;
    },
    async replaceScheduled(notifications) {
      scheduled = notifications;
    },
    subscribeToTaps(listener) {
      tapListeners.add(listener);
      return () => tapListeners.delete(listener);
    },
    getScheduled: () => scheduled,
    emitTap: (path) => tapListeners.forEach((listener) => listener(path)),
  };
}
