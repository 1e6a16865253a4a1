import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, type IsoDate } from '@/lib/domain/dates';
import { formatDate, formatDayMonth } from '@/lib/i18n/formatDate';
import { useToday } from '@/lib/records/useToday';

import { StatusLine } from './StatusLine';

export function DeadlineLine({ dueDate }: { dueDate: IsoDate }): ReactElement {
  const { t } = useTranslation('tax');
  const daysLeft = countDaysBetween(useToday(), dueDate);
  if (daysLeft < 0) {
    const text = t('deadline.overdue', { date: formatDate(dueDate), count: -daysLeft });
    return <StatusLine icon="alert-circle" color="loss" text={text} />;
  }
  const text =
    daysLeft === 0
      ? t('deadline.today')
      : t('deadline.upcoming', { date: formatDayMonth(dueDate), count: daysLeft });
  return <StatusLine icon="clock" color="due" text={text} />;
}
