import isDeepEqual from 'fast-deep-equal';

import { createSerialQueue } from '@/lib/db/serialQueue';
import type { ScheduledNotification, Services } from '@/lib/services/types';

type Schedule = readonly ScheduledNotification[];

/**
 * `replaceScheduled` cancels and then schedules, so overlapping calls would mix two schedules. The
 * returned function runs them in order, skips an unchanged schedule and never rejects.
 */
export function createScheduleWriter({
  notifications,
  errorReporter,
}: Pick<Services, 'notifications' | 'errorReporter'>): (schedule: Schedule) => Promise<void> {
  const enqueue = createSerialQueue();
  let writtenSchedule: Schedule | null = null;

  return (schedule) =>
    enqueue(async () => {
      if (isDeepEqual(schedule, writtenSchedule)) return;
      try {
        await notifications.replaceScheduled(schedule);
        writtenSchedule = schedule;
      } catch {
        writtenSchedule = null;
        errorReporter.reportError({ area: 'notifications', code: 'scheduleFailed' });
      }
    });
}
