import type { Page } from '@playwright/test';

import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen, captureSheet } from '../support/screenshot';

import { buildPayment, buildPurchase, buildSale, buildTaxpayer } from '@/test/builders';

type Prices = [purchasePrice: number, salePrice: number];

function buildRoundTrip(monthId: string, ticker: string, quantity: number, prices: Prices) {
  const [purchasePrice, salePrice] = prices;
  return [
    buildPurchase(`${monthId}-04`, quantity, purchasePrice, { ticker }),
    buildSale(`${monthId}-08`, quantity, salePrice, { ticker }),
  ];
}

function buildSameDayRoundTrip(monthId: string, ticker: string, quantity: number, prices: Prices) {
  const date = `${monthId}-07`;
  return buildRoundTrip(monthId, ticker, quantity, prices).map((trade) => ({ ...trade, date }));
}

const PAID_MAY = [
  ...buildRoundTrip('2026-05', 'ITUB4', 1000, [30_00, 32_50]),
  buildPayment({ taxMonthId: '2026-05', paidAt: '2026-06-22', principal: 373_38 }),
];

const HISTORY = [
  ...PAID_MAY,
  ...buildRoundTrip('2026-06', 'WEGE3', 400, [40_00, 45_00]),
  ...buildRoundTrip('2026-08', 'VALE3', 500, [60_00, 63_00]),
  buildPayment({ taxMonthId: '2026-08', paidAt: '2026-09-21', principal: 223_43 }),
  ...buildSameDayRoundTrip('2026-09', 'BBAS3', 100, [20_00, 20_32]),
  ...buildRoundTrip('2026-11', 'MGLU3', 3000, [10_50, 10_00]),
  ...buildRoundTrip('2026-12', 'PETR4', 1000, [27_00, 31_42]),
  ...buildSameDayRoundTrip('2026-12', 'BBDC4', 600, [15_20, 15_00]),
  ...buildRoundTrip('2026-12', 'HGLG11', 50, [150_00, 158_00]),
  ...buildRoundTrip('2027-01', 'ABEV3', 1000, [11_80, 12_40]),
];

const HISTORY_WITH_PROBLEMS = [
  ...buildRoundTrip('2026-06', 'ITUB4', 1000, [30_00, 32_50]),
  buildPayment({ taxMonthId: '2026-06', paidAt: '2026-07-20', principal: 400_00 }),
  ...buildRoundTrip('2026-07', 'VALE3', 500, [60_00, 63_00]),
  buildPayment({ taxMonthId: '2026-07', paidAt: '2026-09-08', principal: 200_00, fine: 5_28 }),
  ...buildRoundTrip('2026-08', 'PETR4', 1000, [27_00, 30_00]),
  ...buildRoundTrip('2026-09', 'BOVA11', 100, [120_00, 126_00]),
  buildSale('2026-10-06', 100, 22_00, { ticker: 'BBAS3' }),
  ...buildRoundTrip('2026-12', 'WEGE3', 400, [40_00, 45_00]),
  ...buildSameDayRoundTrip('2026-12', 'BBDC4', 600, [15_00, 15_40]),
  ...buildRoundTrip('2027-01', 'ABEV3', 1400, [11_80, 12_40]),
];

const LARGE_AMOUNTS = [
  buildTaxpayer({ openingLosses: { swing: 0, dayTrade: 99_999_999_99, realEstateFund: 0 } }),
  ...buildRoundTrip('2027-01', 'PETR4', 10_000_000, [10_00, 76_67]),
];

async function openEarlierMonth(page: Page, monthCount: number) {
  for (let step = 0; step < monthCount; step += 1) await pressButton(page, 'Mês anterior');
}

test('tax months with tax due', async ({ page }) => {
  await openApp(page, '/tax', HISTORY);
  await captureScreen(page, 'tax-months');
  await captureScreen(page, 'tax-months-full', { height: 1700 });
  await captureSheet(page, /^Entenda: Vendas/, 'tax-exemption-explanation');
  await captureSheet(page, /^Day trade R\$/, 'tax-loss-explanation');
  await captureSheet(page, /^Relatório para a declaração/, 'tax-report-years');
});

test('tax month that is due', async ({ page }) => {
  await openApp(page, '/tax-month/2026-12', HISTORY);
  await captureScreen(page, 'tax-month');
  await captureScreen(page, 'tax-month-full', { height: 3000 });
  await captureSheet(page, 'Marcar como pago', 'tax-mark-paid');
  await captureSheet(page, /^= Imposto R\$\s438,00/, 'tax-figure-explanation');
  await captureSheet(page, /^Sobre vendas/, 'tax-withheld');
  await pressButton(page, 'Ver 3 operações');
  await captureScreen(page, 'tax-month-trades');
});

test('tax months with nothing to pay', async ({ page }) => {
  await openApp(page, '/tax-month/2027-01', HISTORY);
  await captureScreen(page, 'tax-month-open');
  await openEarlierMonth(page, 2);
  await captureScreen(page, 'tax-month-loss', { height: 1300 });
  await openEarlierMonth(page, 2);
  await captureScreen(page, 'tax-month-below-minimum', { height: 1300 });
  await openEarlierMonth(page, 1);
  await captureScreen(page, 'tax-month-paid');
  await captureSheet(page, 'Desfazer pagamento', 'tax-undo-payment');
  await openEarlierMonth(page, 1);
  await captureScreen(page, 'tax-month-no-sales');
  await openEarlierMonth(page, 1);
  await captureScreen(page, 'tax-month-exempt', { height: 1300 });
});

test('overdue tax months', async ({ page }) => {
  await openApp(page, '/tax', HISTORY_WITH_PROBLEMS);
  await captureScreen(page, 'tax-months-overdue', { height: 1800 });
  await captureSheet(page, /^Marcar meses anteriores/, 'tax-earlier-months');
});

test('tax months that need attention', async ({ page }) => {
  await openApp(page, '/tax-month/2026-12', HISTORY_WITH_PROBLEMS);
  await captureScreen(page, 'tax-month-day-trade-sales');
  await openEarlierMonth(page, 2);
  await captureScreen(page, 'tax-month-warning');
  await openEarlierMonth(page, 2);
  await captureScreen(page, 'tax-month-overdue');
  await captureSheet(page, 'Marcar como pago', 'tax-mark-paid-late');
  await openEarlierMonth(page, 1);
  await captureScreen(page, 'tax-month-difference');
  await openEarlierMonth(page, 1);
  await captureScreen(page, 'tax-month-overpaid');
});

test('large amounts on a narrow phone', async ({ page }) => {
  await openApp(page, '/tax', LARGE_AMOUNTS);
  await captureScreen(page, 'tax-months-narrow', { width: 320, height: 1200 });
  await pressButton(page, /^Janeiro/);
  await captureScreen(page, 'tax-month-narrow', { width: 320, height: 1500 });
});

test('tax months up to date and offline', async ({ page, context }) => {
  await openApp(page, '/tax', PAID_MAY);
  await captureScreen(page, 'tax-months-up-to-date');
  await context.setOffline(true);
  await expect(page.getByRole('button', { name: 'Sem conexão' })).toBeVisible();
  await captureScreen(page, 'tax-months-offline');
});

test('no tax months', async ({ page }) => {
  await openApp(page, '/tax');
  await captureScreen(page, 'tax-months-empty');
  await page.goto('/tax-month/2020-01');
  await expect(page.getByText('Nada a apurar neste mês')).toBeVisible();
  await captureScreen(page, 'tax-month-unavailable');
});
