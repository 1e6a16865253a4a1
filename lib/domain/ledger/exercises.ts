import { consumeFill, type Fill } from './fill';
import type { LedgerState } from './ledgerState';
import { reducePosition, toHolding } from './positionState';

/** Closes the exercised option or right with no result and moves its premium (QA 725, 726). */
export function moveExercisedPremium(state: LedgerState, exercise: Fill): void {
  const { trade } = exercise;
  const { date, exercisedTicker } = trade;
  const option = exercisedTicker === null ? undefined : state.positions.get(exercisedTicker);
  const closedQuantity = Math.min(Math.abs(option?.quantity ?? 0), trade.quantity);

  if (option !== undefined && closedQuantity > 0) {
    // A premium paid has the effect of a fee; one received is negative, so it has the opposite.
    exercise.charges += reducePosition(option, closedQuantity);
    const holding = toHolding(option);
    state.entries.push({
      entryType: 'exercise',
      date,
      ...holding,
      result: null,
      trade,
      closedQuantity,
    });
  }

  // A right that was received, not bought, has no position and costs nothing.
  const isRight =
    exercisedTicker !== null && state.getAssetClass(exercisedTicker) === 'subscriptionRight';
  if (closedQuantity < trade.quantity && !isRight) {
    const ticker = exercisedTicker ?? trade.ticker;
    state.warnings.push({ code: 'exerciseWithoutPosition', ticker, date, recordId: trade.id });
  }
}

/** Pairs `exercise` with the day's remaining opposite trades. The sale takes the swing result. */
export function pairExercise(exercise: Fill, dayFills: readonly Fill[]): void {
  for (const other of dayFills) {
    const isOpposite =
      other.position === exercise.position && other.trade.side !== exercise.trade.side;
    if (!isOpposite) {
      continue;
    }
    const quantity = Math.min(exercise.remainingQuantity, other.remainingQuantity);
    const [purchase, sale] = exercise.trade.side === 'buy' ? [exercise, other] : [other, exercise];
    sale.swingResult += consumeFill(sale, quantity) - consumeFill(purchase, quantity);
    sale.swingClosedQuantity += quantity;
  }
}
