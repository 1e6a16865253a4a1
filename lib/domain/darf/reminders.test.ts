import { getDueDate } from '../calendar';
import { listMonthIds } from '../dates';
import { listReminders } from './reminders';

const UNPAID_MONTH = { id: '2026-12', dueDate: '2027-01-29', outstandingAmount: 298_50 };
const NOW = new Date('2027-01-10T15:00:00Z');

it('reminds at 09:00 in São Paulo, three days before and on the due date', () => {
  const month = { taxMonthId: '2026-12', dueDate: '2027-01-29' };

  expect(listReminders([UNPAID_MONTH], NOW)).toEqual([
    { ...month, id: 'darf-2026-12-3', daysUntilDue: 3, triggerAt: new Date('2027-01-26T12:00Z') },
    { ...month, id: 'darf-2026-12-0', daysUntilDue: 0, triggerAt: new Date('2027-01-29T12:00Z') },
  ]);
});

it('omits a reminder whose time has passed', () => {
  const reminders = listReminders([UNPAID_MONTH], new Date('2027-01-26T12:00:00Z'));

  expect(reminders.map(({ daysUntilDue }) => daysUntilDue)).toEqual([0]);
});

it('has no reminder for a month with nothing to pay', () => {
  expect(listReminders([{ ...UNPAID_MONTH, outstandingAmount: 0 }], NOW)).toEqual([]);
});

it('keeps only the 64 earliest reminders', () => {
  const taxMonths = listMonthIds('2027-01', '2030-12')
    .map((id) => ({ id, dueDate: getDueDate(id), outstandingAmount: 10_00 }))
    .reverse();

  const reminders = listReminders(taxMonths, NOW);

  expect(reminders).toHaveLength(64);
  expect(reminders[63].id).toBe('darf-2029-08-0');
});
