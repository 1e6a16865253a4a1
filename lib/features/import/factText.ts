import type { IsoDate } from '@/lib/domain/dates';
import { formatDate } from '@/lib/i18n/formatDate';

/** Joins the facts with a middle dot, leaving out those that are `false`, `null` or empty. */
export function joinFacts(...facts: (string | false | null)[]): string {
  return facts.filter(Boolean).join(' · ');
}

export function formatDateRange(firstDate: IsoDate, lastDate: IsoDate): string {
  if (firstDate === lastDate) return formatDate(firstDate);
  return `${formatDate(firstDate)} – ${formatDate(lastDate)}`;
}
