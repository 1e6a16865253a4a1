import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import type { IsoDate, MonthId } from '@/lib/domain/dates';
import {
  capitalizeText,
  formatMonthName,
  formatMonthYear,
  formatWeekday,
} from '@/lib/i18n/formatDate';
import { formatAveragePrice, formatMoney, HIDDEN_MONEY } from '@/lib/i18n/formatNumber';
import type { Language } from '@/lib/i18n/language';

import { useAmountsHidden } from './AmountVisibility';

/** The formatters that depend on the language or on the hidden-amounts setting. */
export interface Formatters {
  language: Language;
  formatMoney: typeof formatMoney;
  formatAveragePrice: typeof formatAveragePrice;
  formatMonthName: (month: MonthId | IsoDate) => string;
  formatMonthYear: (month: MonthId | IsoDate) => string;
  formatMonthTitle: (month: MonthId | IsoDate) => string;
  formatWeekday: (date: IsoDate) => string;
}

export function useFormat(): Formatters {
  const { i18n } = useTranslation();
  const language: Language = i18n.language === 'en' ? 'en' : 'pt-BR';
  const isHidden = useAmountsHidden();

  return useMemo<Formatters>(
    () => ({
      language,
      formatMoney: isHidden ? () => HIDDEN_MONEY : formatMoney,
      formatAveragePrice: isHidden ? () => HIDDEN_MONEY : formatAveragePrice,
      formatMonthName: (month) => formatMonthName(month, language),
      formatMonthYear: (month) => formatMonthYear(month, language),
      formatMonthTitle: (month) => capitalizeText(formatMonthYear(month, language)),
      formatWeekday: (date) => formatWeekday(date, language),
    }),
    [isHidden, language],
  );
}
