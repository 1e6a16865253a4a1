import type { Holding, Ledger } from '@/lib/domain/ledger/types';
import { type Centavos, sumBy } from '@/lib/domain/money';

export interface ChangedPosition extends Holding {
  previousQuantity: number;
}

export interface ImportSummary {
  /** The change in the total realised result. */
  realizedResult: Centavos;
  openPositionCount: number;
  /** Over all open positions. */
  investedAmount: Centavos;
  /** By ticker. A position that the import closed, or only day-traded, has quantity 0. */
  changedPositions: ChangedPosition[];
}

/** Compares the consolidated ledgers from before and after an import. */
export function summarizeImport(ledgerBefore: Ledger, ledgerAfter: Ledger): ImportSummary {
  const previousPositions = new Map(
    ledgerBefore.positions.map((position) => [position.ticker, position]),
  );
  const openPositions = ledgerAfter.positions.filter(({ quantity }) => quantity !== 0);
  const changedPositions = ledgerAfter.positions.flatMap((position) => {
    const previous = previousPositions.get(position.ticker);
    const isUnchanged =
      previous?.quantity === position.quantity &&
      previous.investedAmount === position.investedAmount &&
      previous.realizedResult === position.realizedResult;
    return isUnchanged ? [] : [{ ...position, previousQuantity: previous?.quantity ?? 0 }];
  });

  return {
    realizedResult: sumRealizedResults(ledgerAfter) - sumRealizedResults(ledgerBefore),
    openPositionCount: openPositions.length,
    investedAmount: sumBy(openPositions, ({ investedAmount }) => investedAmount),
    changedPositions,
  };
}

function sumRealizedResults(ledger: Ledger): Centavos {
  return sumBy(ledger.positions, ({ realizedResult }) => realizedResult);
}
