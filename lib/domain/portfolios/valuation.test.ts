import { buildWatch } from '@/test/builders';

import type { Holding } from '../ledger/types';
import { sortPositionRows, valuePortfolio, valuePosition } from './valuation';

function buildHolding(ticker: string, quantity: number, investedAmount: number): Holding {
  return { ticker, assetClass: 'stock', quantity, investedAmount, averagePrice: 0 };
}

function buildFuture(quantity: number, notionalAmount: number): Holding {
  return { ...buildHolding('WINZ26', quantity, notionalAmount), assetClass: 'future' };
}

describe('valuePosition', () => {
  it('values a long position at the last price', () => {
    expect(valuePosition(buildHolding('PETR4', 100, 1_000_00), 12_00)).toEqual({
      marketValue: 1_200_00,
      unrealizedResult: 200_00,
      unrealizedReturn: 0.2,
    });
  });

  it('gives a short position a gain when the price falls', () => {
    expect(valuePosition(buildHolding('PETR4', -100, -1_000_00), 9_00)).toEqual({
      marketValue: -900_00,
      unrealizedResult: 100_00,
      unrealizedReturn: 0.1,
    });
  });

  it("applies a short future's point value", () => {
    const valuation = valuePosition(buildFuture(-1, -20_800_00), 104_200_00);

    expect(valuation.unrealizedResult).toBe(-40_00);
  });

  it('values a position without a last price at cost', () => {
    expect(valuePosition(buildHolding('PETR4', 100, 1_000_00), null)).toEqual({
      marketValue: 1_000_00,
      unrealizedResult: null,
      unrealizedReturn: null,
    });
  });

  it('has no return for a position that cost nothing', () => {
    expect(valuePosition(buildHolding('PETR2', 10, 0), 1_00).unrealizedReturn).toBeNull();
  });
});

describe('valuePortfolio', () => {
  it('counts an unpriced position at cost and leaves it out of the return', () => {
    const positions = [buildHolding('PETR4', 100, 1_000_00), buildHolding('VALE3', 10, 600_00)];

    const { total } = valuePortfolio(positions, [
      buildWatch({ ticker: 'PETR4', lastPrice: 11_00 }),
    ]);

    expect(total).toEqual({
      marketValue: 1_700_00,
      investedAmount: 1_600_00,
      unrealizedResult: 100_00,
      unrealizedReturn: 0.1,
      unpricedCount: 1,
    });
  });

  it('adds only the unrealized result of a future', () => {
    const positions = [buildHolding('PETR4', 100, 1_000_00), buildFuture(1, 20_800_00)];

    const { total } = valuePortfolio(positions, [
      buildWatch({ ticker: 'PETR4', lastPrice: 11_00 }),
      buildWatch({ ticker: 'WINZ26', lastPrice: 104_500_00 }),
    ]);

    expect(total).toEqual({
      marketValue: 1_200_00,
      investedAmount: 1_000_00,
      unrealizedResult: 200_00,
      unrealizedReturn: 0.2,
      unpricedCount: 0,
    });
  });

  it('adds nothing for a future without a last price', () => {
    const { total } = valuePortfolio([buildFuture(1, 20_800_00)], []);

    expect(total).toMatchObject({ marketValue: 0, investedAmount: 0 });
  });

  it('allocates nothing to a future', () => {
    const watch = buildWatch({ ticker: 'WINZ26', lastPrice: 104_500_00 });

    expect(valuePortfolio([buildFuture(1, 20_800_00)], [watch]).allocation).toEqual([]);
  });

  it('has no total result without any last price', () => {
    const { total } = valuePortfolio([buildHolding('PETR4', 100, 1_000_00)], []);

    expect(total.unrealizedResult).toBeNull();
  });

  it('has no row for a closed position', () => {
    expect(valuePortfolio([buildHolding('PETR4', 0, 0)], []).rows).toEqual([]);
  });

  it('lists the watches without an open position by ticker', () => {
    const watches = ['WEGE3', 'PETR4', 'ITSA4'].map((ticker) => buildWatch({ ticker }));

    const valuation = valuePortfolio([buildHolding('PETR4', 100, 1_000_00)], watches);

    expect(valuation.watches.map(({ ticker }) => ticker)).toEqual(['ITSA4', 'WEGE3']);
  });

  it('allocates to the four largest positions and groups the others', () => {
    const positions = [4, 40, 6, 25, 15, 10].map((cost) => buildHolding(`TEST${cost}`, 1, cost));

    expect(valuePortfolio(positions, []).allocation).toEqual([
      { ticker: 'TEST40', value: 40, share: 0.4 },
      { ticker: 'TEST25', value: 25, share: 0.25 },
      { ticker: 'TEST15', value: 15, share: 0.15 },
      { ticker: 'TEST10', value: 10, share: 0.1 },
      { ticker: null, value: 10, share: 0.1 },
    ]);
  });

  it('allocates nothing to a short position', () => {
    const positions = [buildHolding('PETR4', 1, 10), buildHolding('VALE3', -1, -60)];

    expect(valuePortfolio(positions, []).allocation).toEqual([
      { ticker: 'PETR4', value: 10, share: 1 },
    ]);
  });
});

it.each([
  ['value', ['VALE3', 'ITSA4', 'PETR4']],
  ['result', ['PETR4', 'VALE3', 'ITSA4']],
  ['ticker', ['ITSA4', 'PETR4', 'VALE3']],
] as const)('sorts rows by %s', (sortKey, expectedTickers) => {
  const { rows } = valuePortfolio(
    [buildHolding('PETR4', 1, 10), buildHolding('VALE3', 1, 90), buildHolding('ITSA4', 1, 50)],
    [
      buildWatch({ ticker: 'PETR4', lastPrice: 20 }),
      buildWatch({ ticker: 'VALE3', lastPrice: 80 }),
    ],
  );

  expect(sortPositionRows(rows, sortKey).map(({ ticker }) => ticker)).toEqual(expectedTickers);
});
