import { calculate, type Calculation } from '@/lib/domain/calculation';
import type { IsoDate } from '@/lib/domain/dates';
import type { RecordSet } from '@/lib/domain/records';

import { useRecords } from './useRecords';
import { useToday } from './useToday';

const calculationsByRecordSet = new WeakMap<RecordSet, Calculation>();

function getSharedCalculation(records: RecordSet, today: IsoDate): Calculation {
  const cachedCalculation = calculationsByRecordSet.get(records);
  if (cachedCalculation?.today === today) return cachedCalculation;

  const calculation = calculate(records, today);
  calculationsByRecordSet.set(records, calculation);
  return calculation;
}

/** Every caller gets the same object until the records or the date change. */
export function useCalculation(): Calculation {
  return getSharedCalculation(useRecords(), useToday());
}
