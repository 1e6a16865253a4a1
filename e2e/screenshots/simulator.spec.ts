import { buildPurchase, buildSale, buildTaxpayer } from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

test('sale of a stock', async ({ page }) => {
  await openApp(page, '/simulator/PETR4', [
    buildTaxpayer({ openingLosses: { swing: 850_00, dayTrade: 0, realEstateFund: 0 } }),
    buildPurchase('2026-02-10', 800, 28_40, { fees: 7_38 }),
    buildPurchase('2026-03-02', 200, 52_00, { ticker: 'VALE3' }),
    buildSale('2027-01-05', 200, 62_00, { ticker: 'VALE3' }),
  ]);
  await captureScreen(page, 'simulator-incomplete');
  await page.getByLabel('Preço de venda').fill('35,10');
  await expect(page.getByText('Com esta venda')).toBeVisible();
  await captureScreen(page, 'simulator-taxable', { height: 1350 });
  await page.getByRole('button', { name: 'Simular com 216' }).click();
  await expect(page.getByText('O imposto de janeiro não muda')).toBeVisible();
  await page.getByRole('heading', { name: 'PETR4' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'simulator-exempt', { height: 1150 });

  await page.goto('/simulator/VALE3');
  await expect(page.getByText('Nada de VALE3 para vender')).toBeVisible();
  await captureScreen(page, 'simulator-empty');
});

test('large sale of a fund on a narrow phone', async ({ page }) => {
  await openApp(page, '/simulator/HGLG11', [
    buildPurchase('2026-02-10', 999_999, 10_00, { ticker: 'HGLG11' }),
  ]);
  await page.getByLabel('Preço de venda').fill('110,00');
  await expect(page.getByText('Com esta venda')).toBeVisible();
  await captureScreen(page, 'simulator-narrow', { width: 320, height: 1250 });
});
