import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '@/lib/auth/useSession';
import { useFormat } from '@/lib/components/useFormat';
import { listReminders, type Reminder } from '@/lib/domain/darf/reminders';
import { getDarfPath } from '@/lib/features/shell/routes';
import { formatDayMonth } from '@/lib/i18n/formatDate';
import { useCalculation } from '@/lib/records/useCalculation';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';
import { useServices } from '@/lib/services/ServicesContext';
import type { ScheduledNotification } from '@/lib/services/types';
import { useSettings } from '@/lib/store/useSettings';

import { useNotificationPermission } from './NotificationPermission';
import { createScheduleWriter } from './scheduleWriter';

/** Null while the schedule is unknown, so that the previous launch's schedule is kept. */
function useExpectedSchedule(): ScheduledNotification[] | null {
  const { t } = useTranslation('reminders');
  const { formatMonthName } = useFormat();
  const { clock } = useServices();
  const session = useSession();
  const records = useRecordsStatus();
  const { remindersEnabled } = useSettings();
  const { permission } = useNotificationPermission();
  const { taxMonths } = useCalculation();

  function createNotification(reminder: Reminder): ScheduledNotification {
    const { id, triggerAt, taxMonthId, dueDate, daysUntilDue } = reminder;
    const title =
      daysUntilDue === 0
        ? t('notification.todayTitle')
        : t('notification.upcomingTitle', { count: daysUntilDue });
    const body = t('notification.body', {
      month: formatMonthName(taxMonthId),
      date: formatDayMonth(dueDate),
    });
    return { id, triggerAt, title, body, path: getDarfPath(taxMonthId) };
  }

  if (session.status === 'signedOut' || !remindersEnabled) return [];
  if (session.status === 'restoring' || records.status !== 'ready') return null;
  if (permission === null) return null;
  if (permission !== 'granted') return [];
  return listReminders(taxMonths, clock.now()).map(createNotification);
}

/**
 * Keeps the system's scheduled notifications equal to the unpaid DARFs. It is mounted above the
 * signed-in routes and cancels on the session status, because Android also unmounts those routes
 * when the user leaves the app.
 */
export function ReminderScheduler(): null {
  const services = useServices();
  const writeSchedule = useMemo(() => createScheduleWriter(services), [services]);
  const schedule = useExpectedSchedule();

  useEffect(() => {
    if (schedule) void writeSchedule(schedule);
  }, [schedule, writeSchedule]);

  return null;
}
