import { getBankBusinessDayOnOrAfter } from '../calendar';
import {
  addDays,
  addMonths,
  countDaysBetween,
  getMonthId,
  listMonthIds,
  type IsoDate,
  type MonthId,
} from '../dates';
import { multiplyDivideTruncated, sumBy, type Centavos } from '../money';
import { getSelicBasisPoints } from './selic';

export interface LateCharges {
  /** The chosen date, moved to the next bank business day when it is not one. */
  paymentDate: IsoDate;
  isLate: boolean;
  fineDayCount: number;
  /** 33 is 0.33%. */
  fineBasisPoints: number;
  fine: Centavos;
  /** Null, like `interest`, when `missingSelicMonthIds` is not empty. */
  interestBasisPoints: number | null;
  interest: Centavos | null;
  missingSelicMonthIds: MonthId[];
}

export const BASIS_POINTS_PER_UNIT = 10_000;

// Lei 9.430/1996, art. 61.
const DAILY_FINE_BASIS_POINTS = 33;
const MAX_FINE_BASIS_POINTS = 2_000;
const PAYMENT_MONTH_INTEREST_BASIS_POINTS = 100;

export function calculateLateCharges(
  principal: Centavos,
  dueDate: IsoDate,
  chosenPaymentDate: IsoDate,
): LateCharges {
  const paymentDate = getBankBusinessDayOnOrAfter(chosenPaymentDate);
  const firstLateDate = getBankBusinessDayOnOrAfter(addDays(dueDate, 1));
  const fineDayCount = Math.max(0, countDaysBetween(firstLateDate, paymentDate) + 1);
  const fineBasisPoints = Math.min(fineDayCount * DAILY_FINE_BASIS_POINTS, MAX_FINE_BASIS_POINTS);
  const { interestBasisPoints, missingSelicMonthIds } = getInterestRate(
    getMonthId(dueDate),
    getMonthId(paymentDate),
  );
  return {
    paymentDate,
    isLate: fineDayCount > 0,
    fineDayCount,
    fineBasisPoints,
    fine: applyBasisPoints(principal, fineBasisPoints),
    interestBasisPoints,
    interest:
      interestBasisPoints === null ? null : applyBasisPoints(principal, interestBasisPoints),
    missingSelicMonthIds,
  };
}

function getInterestRate(
  dueMonthId: MonthId,
  paymentMonthId: MonthId,
): Pick<LateCharges, 'interestBasisPoints' | 'missingSelicMonthIds'> {
  if (paymentMonthId <= dueMonthId) return { interestBasisPoints: 0, missingSelicMonthIds: [] };

  const monthIds = listMonthIds(addMonths(dueMonthId, 1), addMonths(paymentMonthId, -1));
  const missingSelicMonthIds = monthIds.filter((id) => getSelicBasisPoints(id) === null);
  if (missingSelicMonthIds.length > 0) return { interestBasisPoints: null, missingSelicMonthIds };

  const selicRates = monthIds.flatMap((id) => getSelicBasisPoints(id) ?? []);
  const interestBasisPoints =
    sumBy(selicRates, (rate) => rate) + PAYMENT_MONTH_INTEREST_BASIS_POINTS;
  return { interestBasisPoints, missingSelicMonthIds };
}

function applyBasisPoints(principal: Centavos, basisPoints: number): Centavos {
  return multiplyDivideTruncated(principal, basisPoints, BASIS_POINTS_PER_UNIT);
}
