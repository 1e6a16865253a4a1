import { addDays, getSaoPauloInstant, type IsoDate, type MonthId } from '../dates';
import type { TaxMonth } from '../tax/types';

/** Has no amount, because a notification shows on the lock screen. */
export interface Reminder {
  /** Stable across recalculations. */
  id: string;
  taxMonthId: MonthId;
  dueDate: IsoDate;
  /** 0 on the due date itself. */
  daysUntilDue: number;
  triggerAt: Date;
}

const REMINDER_DAYS_UNTIL_DUE = [3, 0];
const REMINDER_HOUR = 9;

/** iOS keeps only the 64 earliest pending notifications of an app. */
const MAX_REMINDER_COUNT = 64;

/**
 * Returns the reminders after `now` for every unpaid DARF, earliest first. A month that is still
 * open counts too, since the app may not run again before its due date.
 */
export function listReminders(
  taxMonths: readonly Pick<TaxMonth, 'id' | 'dueDate' | 'outstandingAmount'>[],
  now: Date,
): Reminder[] {
  return taxMonths
    .filter(({ outstandingAmount }) => outstandingAmount > 0)
    .flatMap(({ id, dueDate }) =>
      REMINDER_DAYS_UNTIL_DUE.map((daysUntilDue) => createReminder(id, dueDate, daysUntilDue)),
    )
    .filter(({ triggerAt }) => triggerAt > now)
    .sort((left, right) => left.triggerAt.getTime() - right.triggerAt.getTime())
    .slice(0, MAX_REMINDER_COUNT);
}

function createReminder(taxMonthId: MonthId, dueDate: IsoDate, daysUntilDue: number): Reminder {
  const triggerAt = getSaoPauloInstant(addDays(dueDate, -daysUntilDue), REMINDER_HOUR);
  return { id: `darf-${taxMonthId}-${daysUntilDue}`, taxMonthId, dueDate, daysUntilDue, triggerAt };
}
