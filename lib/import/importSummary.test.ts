import { calculateFigures } from '@/lib/domain/calculation';
import { buildPurchase, buildRecordSet, buildSale } from '@/test/builders';

import { summarizeImport } from './importSummary';

const savedTrades = [
  buildPurchase('2026-01-05', 200, 10_00),
  buildSale('2026-01-06', 100, 11_00),
  buildPurchase('2026-01-05', 10, 60_00, { ticker: 'VALE3' }),
];
const importedTrades = [
  buildSale('2026-02-02', 100, 13_00),
  buildPurchase('2026-02-02', 50, 9_00, { ticker: 'ITSA4' }),
];

function summarizeImportedTrades() {
  const getLedger = (trades) => calculateFigures(buildRecordSet(trades), '2026-06-01').ledger;
  return summarizeImport(getLedger(savedTrades), getLedger([...savedTrades, ...importedTrades]));
}

describe('summarizeImport', () => {
  it('gives only the result that the import added', () => {
    expect(summarizeImportedTrades().realizedResult).toBe(300_00);
  });

  it('totals every open position', () => {
    expect(summarizeImportedTrades()).toMatchObject({
      openPositionCount: 2,
      investedAmount: 1_050_00,
    });
  });

  it('lists the positions that the import opened or closed, and not the unchanged one', () => {
    expect(summarizeImportedTrades().changedPositions).toMatchObject([
      { ticker: 'ITSA4', previousQuantity: 0, quantity: 50 },
      { ticker: 'PETR4', previousQuantity: 100, quantity: 0 },
    ]);
  });
});
