import {
  buildCorporateAction,
  buildIncome,
  buildPayment,
  buildPurchase,
  buildRecordSet,
  buildSale,
  buildTaxMonthRecord,
} from '@/test/builders';

import { calculateFigures } from '../calculation';
import type { SyncRecord } from '../records';
import { listReportYears, loadAnnualReport } from './annualReport';

const TODAY = '2027-01-10';
const FUND = { ticker: 'KNRI11' };

function loadReport(...records: SyncRecord[]) {
  return loadAnnualReport(calculateFigures(buildRecordSet(records), TODAY), 2026);
}

describe('holdings', () => {
  it('are at cost on 31 December of both years', async () => {
    const { assets } = await loadReport(
      buildPurchase('2025-12-30', 100, 10_00),
      buildPurchase('2026-12-30', 100, 12_00),
      buildPurchase('2027-01-04', 100, 99_00),
    );

    expect(assets).toMatchObject([
      {
        ticker: 'PETR4',
        cnpj: '33000167000101',
        quantity: 200,
        previousCost: 1_000_00,
        cost: 2_200_00,
      },
    ]);
  });

  it('include one sold during the year, at zero', async () => {
    const { assets } = await loadReport(
      buildPurchase('2025-06-02', 100, 10_00),
      buildSale('2026-03-02', 100, 12_00),
    );

    expect(assets).toMatchObject([{ quantity: 0, previousCost: 1_000_00, cost: 0 }]);
  });

  it("are in the order of the program's codes, with an unknown class first", async () => {
    const tickers = ['BOVA11', 'KNRI11', 'M1TA34', 'VALE3', 'KLBN11', 'ZZZZ11'];

    const { assets } = await loadReport(
      ...tickers.map((ticker) => buildPurchase('2026-03-02', 1, 10_00, { ticker })),
    );

    expect(assets.map(({ ticker, group, code }) => [ticker, group, code])).toEqual([
      ['ZZZZ11', null, null],
      ['KLBN11', '03', '01'],
      ['VALE3', '03', '01'],
      ['M1TA34', '04', '04'],
      ['KNRI11', '07', '03'],
      ['BOVA11', '07', '06'],
    ]);
  });

  it('are debts when short', async () => {
    const report = await loadReport(buildSale('2026-12-01', 100, 10_00, { ticker: 'ZZZZ3' }));

    expect(report).toMatchObject({
      assets: [],
      debts: [
        {
          code: '16',
          quantity: 100,
          cost: 1_000_00,
          description: 'Posição vendida de 100 ações de ZZZZ3, ao preço médio de R$ 10,00.',
        },
      ],
    });
  });

  it('exclude an open future', async () => {
    const report = await loadReport(
      buildPurchase('2026-12-21', 1, 100_000_00, { ticker: 'WING27' }),
    );

    expect(report.assets).toEqual([]);
  });
});

describe('income', () => {
  it("has one line for a payer's dividends of the year", async () => {
    const { exemptIncome } = await loadReport(
      buildIncome({ ticker: 'PETR4', amount: 50_00 }),
      buildIncome({ ticker: 'PETR3', amount: 20_00 }),
      buildIncome({ ticker: 'PETR4', amount: 99_00, date: '2025-12-20' }),
    );

    expect(exemptIncome.dividends).toMatchObject({
      code: '09',
      total: 70_00,
      payers: [{ cnpj: '33000167000101', tickers: ['PETR3', 'PETR4'], amount: 70_00 }],
    });
  });

  it('reports interest on equity as exclusive', async () => {
    const { exclusiveIncome } = await loadReport(
      buildIncome({ incomeType: 'interestOnEquity', amount: 5_53 }),
      buildIncome({ ...FUND, incomeType: 'fundIncome', amount: 80_00 }),
    );

    expect(exclusiveIncome.interestOnEquity).toMatchObject({ code: '10', total: 5_53 });
  });

  it('reports fund income as exempt', async () => {
    const { exemptIncome } = await loadReport(
      buildIncome({ incomeType: 'interestOnEquity', amount: 5_53 }),
      buildIncome({ ...FUND, incomeType: 'fundIncome', amount: 80_00 }),
    );

    expect(exemptIncome.fundIncome).toMatchObject({ code: '99', total: 80_00 });
  });

  it('reports the attributed cost of bonus shares', async () => {
    const { exemptIncome } = await loadReport(
      buildPurchase('2026-01-05', 1_000, 10_00),
      buildCorporateAction({ actionType: 'bonus', ratioFrom: 10, ratioTo: 3, unitAmount: '5' }),
    );

    expect(exemptIncome.bonusShares).toMatchObject({ code: '18', total: 1_500_00 });
  });
});

describe('the monthly grids', () => {
  it('leave out an exempt gain', async () => {
    const report = await loadReport(
      buildPurchase('2026-01-05', 100, 10_00),
      buildSale('2026-01-20', 100, 12_00),
    );

    expect(report.exemptGain).toBe(200_00);
    expect(report.commonMonths[0].swing.resultsByMarket.spot).toBe(0);
  });

  it('split a payment by the tax of each grid, with the tax carried below the minimum', async () => {
    const report = await loadReport(
      buildPurchase('2026-01-05', 10, 100_00, FUND),
      buildSale('2026-01-20', 10, 103_00, FUND),
      buildPurchase('2026-02-02', 10, 100_00, { ticker: 'BOVA11' }),
      buildSale('2026-02-20', 10, 120_00, { ticker: 'BOVA11' }),
      buildPayment({ taxMonthId: '2026-02', paidAt: '2026-03-10', principal: 36_00 }),
    );

    expect(report.commonMonths[1].taxPaid).toBe(30_00);
    expect(report.realEstateFundMonths[1].taxPaid).toBe(6_00);
  });

  it('put withheld tax in the grid that deducts it in a later month', async () => {
    const report = await loadReport(
      buildPurchase('2026-01-05', 10, 100_00, FUND),
      buildTaxMonthRecord({ id: '2026-01', withheldTax: 3_00 }),
      buildSale('2026-02-20', 10, 120_00, FUND),
    );

    expect(report.commonMonths[0].withheldTax).toBe(0);
    expect(report.realEstateFundMonths[0].withheldTax).toBe(3_00);
  });
});

describe('the balances left in December', () => {
  const records = [
    buildPurchase('2026-01-05', 100, 10_00),
    buildSale('2026-02-20', 100, 7_00),
    buildTaxMonthRecord({ id: '2026-02', withheldTax: 2_00, dayTradeWithheldTax: 4_00 }),
  ];

  it('include the loss of each pool', async () => {
    const { lossesToOffset } = await loadReport(...records);

    expect(lossesToOffset).toEqual({ swing: 300_00, dayTrade: 0, realEstateFund: 0 });
  });

  it('include both withheld taxes', async () => {
    expect(await loadReport(...records)).toMatchObject({
      unusedWithheldTax: 2_00,
      unusedDayTradeWithheldTax: 4_00,
    });
  });
});

it('is empty for an account without records', async () => {
  expect(await loadReport()).toMatchObject({ assets: [], commonMonths: [], taxPaid: 0 });
});

it('offers the years from the first trade or income, newest first', () => {
  const records = [buildPurchase('2026-01-05', 1, 10_00), buildIncome({ date: '2025-05-02' })];

  expect(listReportYears(calculateFigures(buildRecordSet(records), TODAY))).toEqual([
    2027, 2026, 2025,
  ]);
});
