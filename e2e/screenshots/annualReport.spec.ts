import {
  buildCorporateAction,
  buildIncome,
  buildPayment,
  buildPurchase,
  buildSale,
  buildTaxMonthRecord,
  buildTaxpayer,
} from '@/test/builders';
import { buildDayTrade, buildSwingTrade } from '@/test/roundTrips';

import { downloadFile, printDownload } from '../support/downloads';
import { expect, openApp, test } from '../support/fixtures';
import { selectOption } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const RECORDS = [
  buildTaxpayer({ name: 'Marina Albuquerque', cpf: '52998224725' }),
  ...buildSwingTrade('2025-03', { sales: 25_000_00, result: -800_00, ticker: 'VALE3' }),
  buildPurchase('2025-05-12', 400, 31_42),
  buildPurchase('2026-02-10', 200, 35_10),
  buildPurchase('2026-03-09', 1000, 9_87, { ticker: 'ITSA4' }),
  buildPurchase('2026-04-14', 120, 158_30, { ticker: 'HGLG11' }),
  buildPurchase('2026-05-11', 50, 128_40, { ticker: 'IVVB11' }),
  buildSale('2026-09-15', 40, 165_00, { ticker: 'HGLG11' }),
  buildCorporateAction({
    date: '2026-11-16',
    ticker: 'ITSA4',
    actionType: 'bonus',
    ratioFrom: 20,
    ratioTo: 1,
    unitAmount: '13.55',
  }),
  ...buildSwingTrade('2026-05', { sales: 12_000_00, result: 1_340_00, ticker: 'WEGE3' }),
  ...buildSwingTrade('2026-08', { sales: 42_000_00, result: 3_600_00, ticker: 'VALE3' }),
  ...buildDayTrade('2026-08', { sales: 18_000_00, result: -420_00, ticker: 'BBAS3' }),
  buildPayment({ taxMonthId: '2026-08', paidAt: '2026-09-21', principal: 417_90 }),
  buildTaxMonthRecord({ id: '2026-12', withheldTax: 3_20, dayTradeWithheldTax: 4_10 }),
  buildIncome({ date: '2026-06-22', amount: 684_20 }),
  buildIncome({ ticker: 'ITSA4', incomeType: 'interestOnEquity', amount: 212_50 }),
  buildIncome({ date: '2026-08-14', ticker: 'HGLG11', incomeType: 'fundIncome', amount: 1_056_00 }),
];

test('annual report', async ({ page }) => {
  await openApp(page, '/annual-report/2026', RECORDS);
  await captureScreen(page, 'annual-report');
  await captureScreen(page, 'annual-report-assets', { height: 2200 });
  const download = await downloadFile(page, 'Compartilhar PDF');
  await printDownload(page, download, 'screenshots/annual-report-export.pdf');

  await selectOption(page, 'Rendas');
  await captureScreen(page, 'annual-report-income', { height: 1900 });
  await selectOption(page, 'Meses');
  await captureScreen(page, 'annual-report-months', { height: 1700 });
  await selectOption(page, 'Imposto');
  await captureScreen(page, 'annual-report-tax', { height: 1700 });

  await page.getByRole('button', { name: /Trocar de ano/ }).click();
  await captureScreen(page, 'annual-report-years');
  await selectOption(page, /^2027/);
  await expect(page.getByText('Ano em andamento')).toBeVisible();
  await captureScreen(page, 'annual-report-open-year');
});

test('annual report questions and empty year', async ({ page }) => {
  await openApp(page, '/annual-report/2026', [
    buildPurchase('2026-02-10', 1, 99_999_999_99, { ticker: 'ZZZZ11' }),
    buildSale('2026-03-10', 100, 61_00, { ticker: 'VALE3' }),
  ]);
  await captureScreen(page, 'annual-report-narrow', { width: 320, height: 1500 });

  await page.getByRole('button', { name: 'Informar a classe de ZZZZ11' }).click();
  await selectOption(page, /^FII/);
  await page.getByRole('button', { name: 'Informar o CNPJ de ZZZZ11' }).click();
  await page.getByLabel('CNPJ', { exact: true }).fill('11.222.333/0001-80');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await captureScreen(page, 'annual-report-cnpj-sheet');

  await page.goto('/annual-report/2025');
  await expect(page.getByText('Nada a declarar em 2025')).toBeVisible();
  await captureScreen(page, 'annual-report-empty');
});
