import { calculateFigures, type Calculation } from '@/lib/domain/calculation';
import type { IsoDate } from '@/lib/domain/dates';
import type { RecordSet } from '@/lib/domain/records';
import { useAppSelector } from '@/lib/store/useAppSelector';

import { UNLOADED_RECORDS, useRecords } from './useRecords';
import { selectRecordsStatus } from './useRecordsStatus';
import { useToday } from './useToday';

const calculationsByRecordSet = new WeakMap<RecordSet, Calculation>();

function getSharedCalculation(records: RecordSet, today: IsoDate): Calculation {
  const cachedCalculation = calculationsByRecordSet.get(records);
  if (cachedCalculation?.today === today) return cachedCalculation;

  const calculation = calculateFigures(records, today);
  calculationsByRecordSet.set(records, calculation);
  return calculation;
}

/**
 * Every caller gets the same object until the records or the date change. It is empty during the
 * first sync, when each pulled page would cost a full calculation of incomplete records.
 */
export function useCalculation(): Calculation {
  const records = useRecords();
  const isFirstSync = useAppSelector((state) => selectRecordsStatus(state) === 'firstSync');
  return getSharedCalculation(isFirstSync ? UNLOADED_RECORDS : records, useToday());
}
