import type { IsoDate } from '../dates';
import type { Trade } from '../records';

/** Returns a function that allocates each date's next `sequence`, continuing from those in `trades`. */
export function createSequenceAllocator(trades: readonly Trade[]): (date: IsoDate) => number {
  const nextSequences = new Map<IsoDate, number>();
  for (const { date, sequence } of trades) {
    nextSequences.set(date, Math.max(nextSequences.get(date) ?? 0, sequence + 1));
  }
  return (date) => {
    const sequence = nextSequences.get(date) ?? 0;
    nextSequences.set(date, sequence + 1);
    return sequence;
  };
}

export function getNextSequence(trades: readonly Trade[], date: IsoDate): number {
  return createSequenceAllocator(trades.filter((trade) => trade.date === date))(date);
}
