import { useDeferredValue, useMemo } from 'react';

import type { PositionDetail } from '@/lib/domain/position/positionDetail';
import { getSaleOrigin } from '@/lib/domain/position/saleOrigin';
import { simulateSale, type SaleSimulation } from '@/lib/domain/simulation/simulateSale';
import { useCalculation } from '@/lib/records/useCalculation';

import { createSaleSchema, type SaleFormValues } from './saleSchema';

/** Returns null while a field is empty or invalid. */
export function useSaleSimulation(
  detail: PositionDetail,
  currentValues: SaleFormValues,
): SaleSimulation | null {
  const calculation = useCalculation();
  // A simulation reruns the whole calculation, which must not delay typing.
  const values = useDeferredValue(currentValues);
  return useMemo(() => {
    const { quantity, unitPrice, fees } = values;
    const isValid = createSaleSchema(detail.position).isValidSync(values);
    if (!isValid || quantity === null || unitPrice === null) return null;
    const origin = getSaleOrigin(calculation.records, detail);
    return simulateSale(calculation, { ...origin, quantity, unitPrice, fees: fees ?? 0 });
  }, [calculation, detail, values]);
}
