import { DEFAULT_PORTFOLIO_ID } from '@/lib/domain/records';
import { getWatchId } from '@/lib/domain/recordIds';
import {
  buildCorporateAction,
  buildIncome,
  buildPortfolio,
  buildPurchase,
  buildSale,
  buildWatch,
} from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { closeSheet, pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

function buildPricedWatch(ticker: string, lastPrice: number) {
  const id = getWatchId(DEFAULT_PORTFOLIO_ID, ticker);
  return buildWatch({ id, ticker, lastPrice, lastPriceAt: '2027-01-08T15:00:00.000Z' });
}

test('open position and its sheets', async ({ page }) => {
  await openApp(page, '/position/PETR4', [
    buildPortfolio(),
    buildPurchase('2026-02-10', 200, 28_40, { fees: 1_85 }),
    buildPurchase('2026-04-15', 100, 33_10, { fees: 1_08 }),
    buildSale('2026-06-22', 100, 36_25, { fees: 1_18 }),
    buildCorporateAction({
      date: '2026-08-03',
      actionType: 'bonus',
      ratioFrom: 10,
      ratioTo: 1,
      unitAmount: '18.34',
    }),
    buildPurchase('2026-09-18', 150, 34_72, { fees: 1_69 }),
    buildSale('2026-11-12', 70, 30_05, { fees: 68 }),
    buildPurchase('2026-12-04', 100, 32_90, { fees: 1_07 }),
    buildCorporateAction({ date: '2027-02-01' }),
    buildIncome({ date: '2026-05-20', amount: 312_45 }),
    buildIncome({ date: '2026-11-20', incomeType: 'interestOnEquity', amount: 148_20 }),
    buildPricedWatch('PETR4', 35_10),
  ]);
  await captureScreen(page, 'position');
  await captureScreen(page, 'position-full', { height: 1750 });

  const chart = await page.getByRole('img', { name: /Preço médio de PETR4/ }).boundingBox();
  if (!chart) throw new Error('The chart has no bounding box');
  await page.mouse.move(chart.x + 40, chart.y + 80);
  await page.mouse.down();
  await page.mouse.move(chart.x + 200, chart.y + 80, { steps: 8 });
  await expect(page.getByText(/18\/09\/2026 · Qtd\. 370/)).toBeVisible();
  await captureScreen(page, 'position-scrubbing');
  await page.mouse.up();

  await pressButton(page, /^Cotação/);
  await captureScreen(page, 'position-last-price');
  await closeSheet(page);
  await pressButton(page, 'Mais opções');
  await captureScreen(page, 'position-menu');
  await page.getByRole('dialog').getByRole('button', { name: 'Remover da carteira' }).click();
  await expect(page.getByText('Remover PETR4 da carteira?')).toBeVisible();
  await captureScreen(page, 'position-remove');
  await closeSheet(page);
  await pressButton(page, /Classe do ativo/);
  await captureScreen(page, 'position-asset-class');
  await closeSheet(page);
  await page.getByRole('radio', { name: 'Proventos' }).click();
  await page.mouse.wheel(0, 600);
  await captureScreen(page, 'position-income');
});

test('positions without an open priced holding', async ({ page }) => {
  await openApp(page, '/position/WEGE3', [
    buildPricedWatch('WEGE3', 52_30),
    buildPurchase('2026-03-02', 100, 61_20, { ticker: 'VALE3' }),
    buildSale('2026-10-05', 100, 68_45, { ticker: 'VALE3', fees: 2_10 }),
    buildPurchase('2026-12-01', 40, 98_15, { ticker: 'ZZZZ11' }),
    buildSale('2026-12-08', 300, 11_20, { ticker: 'ITSA4' }),
    buildCorporateAction({ ticker: 'ITSA4', date: '2026-04-01' }),
  ]);
  await captureScreen(page, 'position-watched');
  const states = { closed: 'VALE3', 'no-price': 'ZZZZ11', short: 'ITSA4' };
  for (const [state, ticker] of Object.entries(states)) {
    await page.goto(`/position/${ticker}`);
    await expect(page.getByText('Sua posição')).toBeVisible();
    await captureScreen(page, `position-${state}`, { height: 1200 });
  }
  await page.goto('/position/x');
  await expect(page.getByText('Este registro não existe mais')).toBeVisible();
  await captureScreen(page, 'position-gone');
});

test('derivatives', async ({ page }) => {
  await openApp(page, '/position/PETRL380', [
    buildPurchase('2026-11-10', 1000, 85, { ticker: 'PETRL380' }),
    buildPurchase('2026-12-01', 2, 128_500_00, { ticker: 'WINZ26', amount: 51_400_00 }),
  ]);
  await captureScreen(page, 'position-option', { height: 1100 });
  await pressButton(page, /Vencimento/);
  await captureScreen(page, 'position-expiry');
  await page.goto('/position/WINZ26');
  await expect(page.getByText('WINZ26 venceu em aberto')).toBeVisible();
  await captureScreen(page, 'position-future', { height: 1100 });
});

test('large amounts on a narrow phone', async ({ page }) => {
  const portfolio = buildPortfolio({ name: 'Aposentadoria e reserva de longo prazo 2' });
  const portfolioId = portfolio.id;
  await openApp(page, `/position/PETR4?portfolioId=${portfolioId}`, [
    portfolio,
    buildPurchase('2026-01-05', 100, 10_00),
    buildPurchase('2026-02-10', 3_000_000, 33_33, { portfolioId, fees: 9_999_99 }),
    buildSale('2026-06-22', 1_000_000, 99_99, { portfolioId }),
    buildPurchase('2026-07-22', 1_000_000, 33_34, { portfolioId }),
  ]);
  await captureScreen(page, 'position-narrow', { width: 320, height: 1600 });
});
