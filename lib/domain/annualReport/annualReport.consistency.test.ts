import { buildPayment, buildRecordSet } from '@/test/builders';
import { GENERATED_LEDGER_TODAY, generateLedger } from '@/test/generateLedger';

import { calculateFigures } from '../calculation';
import { getYear } from '../dates';
import { sumBy } from '../money';
import { listReportYears, loadAnnualReport } from './annualReport';
import type { AnnualReport, HoldingLine } from './types';

/** Pays every month that owes tax, so that the reports have payments to add up. */
function calculatePaidLedger(seed: number) {
  const records = generateLedger({ profile: 'mixed', tradeCount: 1_500, seed });
  const { owedMonths } = calculateFigures(
    buildRecordSet(records),
    GENERATED_LEDGER_TODAY,
  ).taxSummary;
  const payments = owedMonths.map(({ id, dueDate, outstandingAmount }) =>
    buildPayment({ taxMonthId: id, paidAt: dueDate, principal: outstandingAmount }),
  );
  return calculateFigures(buildRecordSet([...records, ...payments]), GENERATED_LEDGER_TODAY);
}

function getSignedCosts({ assets, debts }: AnnualReport, field: 'previousCost' | 'cost') {
  const toEntries = (lines: HoldingLine[], sign: number) =>
    lines.filter((line) => line[field] !== 0).map((line) => [line.ticker, sign * line[field]]);
  return Object.fromEntries([...toEntries(assets, 1), ...toEntries(debts, -1)]);
}

describe.each([1, 2, 3])('the reports of generated ledger %d', (seed) => {
  const calculation = calculatePaidLedger(seed);
  const years = listReportYears(calculation);
  const loadReport = (year: number) => loadAnnualReport(calculation, year);
  const listMonths = (year: number) =>
    calculation.taxMonths.filter(({ id }) => getYear(id) === year);

  it('cover several years', () => {
    expect(years.length).toBeGreaterThan(2);
  });

  it('close the current year with the open positions', async () => {
    const expectedCosts = calculation.ledger.positions
      .filter(({ assetClass, investedAmount }) => assetClass !== 'future' && investedAmount !== 0)
      .map(({ ticker, investedAmount }) => [ticker, investedAmount]);

    const report = await loadReport(years[0]);

    expect(getSignedCosts(report, 'cost')).toEqual(Object.fromEntries(expectedCosts));
  });

  it("open each year with the previous year's closing holdings", async () => {
    for (const year of years) {
      const expectedCosts = getSignedCosts(await loadReport(year - 1), 'cost');

      expect(getSignedCosts(await loadReport(year), 'previousCost')).toEqual(expectedCosts);
    }
  });

  it("add up to each year's taxable and exempt closed trades", async () => {
    for (const year of years) {
      const closedTrades = calculation.ledger.closedTrades.filter(
        ({ date, pool }) => getYear(date) === year && pool !== null,
      );

      const { commonMonths, realEstateFundMonths, exemptGain } = await loadReport(year);

      const gridResults = [
        ...commonMonths.flatMap(({ swing, dayTrade }) => [swing, dayTrade]),
        ...realEstateFundMonths.map(({ realEstateFund }) => realEstateFund),
      ].flatMap(({ resultsByMarket }) => Object.values(resultsByMarket));
      expect(exemptGain + sumBy(gridResults, (result) => result)).toBe(
        sumBy(closedTrades, ({ result }) => result),
      );
    }
  });

  it("add up to the months' payments and withheld tax across both grids", async () => {
    for (const year of years) {
      const { commonMonths, realEstateFundMonths } = await loadReport(year);

      const gridMonths = [...commonMonths, ...realEstateFundMonths];
      expect({
        taxPaid: sumBy(gridMonths, (month) => month.taxPaid),
        withheldTax: sumBy(gridMonths, (month) => month.withheldTax),
      }).toEqual({
        taxPaid: sumBy(listMonths(year), (month) => month.paidPrincipal),
        withheldTax: sumBy(listMonths(year), (month) => month.withheldTax.amount),
      });
    }
  });

  it("leave the losses that open the next year's grid", async () => {
    for (const year of years.slice(1)) {
      const [january] = listMonths(year + 1);

      expect((await loadReport(year)).lossesToOffset).toEqual({
        swing: january.swing.lossIn,
        dayTrade: january.dayTrade.lossIn,
        realEstateFund: january.realEstateFund.lossIn,
      });
    }
  });
});
