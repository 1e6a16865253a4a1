import {
  getMonthNumber,
  getWeekday,
  getYear,
  type IsoDate,
  type MonthId,
  type Timestamp,
} from '@/lib/domain/dates';

import type { Language } from './language';

const MONTH_NAMES: Record<Language, string[]> = {
  'pt-BR':
    'janeiro fevereiro março abril maio junho julho agosto setembro outubro novembro dezembro'.split(
      ' ',
    ),
  en: 'January February March April May June July August September October November December'.split(
    ' ',
  ),
};

/** Sunday first, as in `getWeekday`. */
export const WEEKDAY_NAMES: Record<Language, string[]> = {
  'pt-BR': ['dom', 'seg', 'ter', 'qua', 'qui', 'sex', 'sáb'],
  en: ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'],
};

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** `29/01/2027` in both languages, as on the notes and the DARF. */
export function formatDate(date: IsoDate): string {
  const [year, month, day] = date.split('-');
  return `${day}/${month}/${year}`;
}

/** `04/01/2027 – 29/01/2027`, or one date when both are equal. */
export function formatDateRange(firstDate: IsoDate, lastDate: IsoDate): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}

/** `29/01`. */
export function formatDayMonth(date: IsoDate): string {
  const [, month, day] = date.split('-');
  return `${day}/${month}`;
}

/** `29/01/2027 14:05`, in the device's time zone. */
export function formatTimestamp(timestamp: Timestamp): string {
  const instant = new Date(timestamp);
  const dayMonth = [instant.getDate(), instant.getMonth() + 1].map(padTwoDigits).join('/');
  const time = [instant.getHours(), instant.getMinutes()].map(padTwoDigits).join(':');
  return `${dayMonth}/${instant.getFullYear()} ${time}`;
}

/** `dezembro` or `December`. */
export function formatMonthName(month: MonthId | IsoDate, language: Language): string {
  return MONTH_NAMES[language][getMonthNumber(month) - 1] ?? month;
}

/** `dezembro de 2026` or `December 2026`. */
export function formatMonthYear(month: MonthId | IsoDate, language: Language): string {
  const separator = language === 'pt-BR' ? ' de ' : ' ';
  return `${formatMonthName(month, language)}${separator}${getYear(month)}`;
}

/** `sex` or `Fri`. */
export function formatWeekday(date: IsoDate, language: Language): string {
  return WEEKDAY_NAMES[language][getWeekday(date)] ?? '';
}
