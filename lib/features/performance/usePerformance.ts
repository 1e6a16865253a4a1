import { useMemo } from 'react';

import type { ClosedTrade } from '@/lib/domain/ledger/types';
import {
  getPresetRange,
  type BoundedDateRange,
  type RangePreset,
} from '@/lib/domain/performance/dateRange';
import { calculatePerformance, type Performance } from '@/lib/domain/performance/performance';
import { useCalculation } from '@/lib/records/useCalculation';

export type RangeSelection =
  { option: RangePreset } | { option: 'custom'; range: BoundedDateRange };

interface SelectedPerformance {
  performance: Performance<ClosedTrade>;
  /** An open end of the selection is replaced by the first closed trade's date, or by today. */
  range: BoundedDateRange;
}

export function usePerformance(selection: RangeSelection): SelectedPerformance {
  const { ledger, today } = useCalculation();
  const { closedTrades } = ledger;
  return useMemo(() => {
    const range =
      selection.option === 'custom' ? selection.range : getPresetRange(selection.option, today);
    return {
      performance: calculatePerformance(closedTrades, range),
      range: {
        startDate: range.startDate ?? closedTrades[0]?.date ?? today,
        endDate: range.endDate ?? today,
      },
    };
  }, [closedTrades, selection, today]);
}
