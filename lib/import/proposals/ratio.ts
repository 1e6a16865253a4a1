import { reduceRatio } from '@/lib/domain/position/actionRatio';
import type { CorporateAction } from '@/lib/domain/records';

/** Fractional quantities are read to four decimals. */
const QUANTITY_SCALE = 10_000;

/** Returns the reduced integer ratio, or nulls unless both quantities are positive. */
export function deriveRatio(
  quantityFrom: number,
  quantityTo: number,
): Pick<CorporateAction, 'ratioFrom' | 'ratioTo'> {
  const scaledFrom = Math.round(quantityFrom * QUANTITY_SCALE);
  const scaledTo = Math.round(quantityTo * QUANTITY_SCALE);
  if (scaledFrom <= 0 || scaledTo <= 0) {
    return { ratioFrom: null, ratioTo: null };
  }
  return reduceRatio(scaledFrom, scaledTo);
}
