import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import type { PerformanceFigures } from '@/lib/domain/performance/figures';
import {
  formatPercent,
  formatQuantity,
  formatRatio,
  UNDEFINED_VALUE,
} from '@/lib/i18n/formatNumber';
import { getResultColor, type ColorName } from '@/lib/theme/colors';

import { FIGURE_FORMATS, type FigureFormat, type FigureId } from './metricDefinitions';

/** The props that `StatCell` and `LabelValueRow` share. */
interface FormattedFigure {
  label: string;
  value: string;
  valueColor?: ColorName;
}

export function useFigureFormatter(figures: PerformanceFigures): (id: FigureId) => FormattedFigure {
  const { t } = useTranslation('performance');
  const { formatMoney } = useFormat();
  const formatters: Record<FigureFormat, (value: number) => string> = {
    result: (value) => formatMoney(value, { isSigned: true }),
    money: formatMoney,
    count: formatQuantity,
    ratio: formatRatio,
    percent: (value) => formatPercent(value, { maxDecimals: 1 }),
  };

  return (id) => {
    const label = t(`figures.${id}`);
    const value = figures[id];
    if (value === null) return { label, value: UNDEFINED_VALUE, valueColor: 'textSubtle' };

    const format = FIGURE_FORMATS[id];
    const valueColor = format === 'result' ? getResultColor(value) : undefined;
    return { label, value: formatters[format](value), valueColor };
  };
}
