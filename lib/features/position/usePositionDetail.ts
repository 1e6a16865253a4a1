import { useMemo } from 'react';

import { getPositionDetail, type PositionDetail } from '@/lib/domain/position/positionDetail';
import { useCalculation } from '@/lib/records/useCalculation';

export function usePositionDetail(ticker: string, portfolioId: string | null): PositionDetail {
  const calculation = useCalculation();
  return useMemo(
    () => getPositionDetail(calculation, ticker, portfolioId),
    [calculation, portfolioId, ticker],
  );
}
