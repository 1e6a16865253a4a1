import type { Page } from '@playwright/test';

import {
  buildNote,
  buildNoteTrade,
  buildPayment,
  buildPortfolio,
  buildPurchase,
  buildSale,
} from '@/test/builders';

import { openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const NOTE = buildNote({ tradeDate: '2026-12-04', noteNumber: '48213377' });
const IMPORTED_SALE = buildNoteTrade(NOTE, {
  side: 'sell',
  quantity: 900,
  unitPrice: 35_10,
  fees: 9_48,
});
const RECORDS = [
  buildPortfolio({ name: 'Dividendos para a aposentadoria' }),
  buildPurchase('2026-10-05', 40, 158_90, { ticker: 'HGLG11' }),
  buildPurchase('2026-11-03', 1000, 31_42, { fees: 9_43 }),
  NOTE,
  IMPORTED_SALE,
  buildPurchase('2026-12-15', 100, 1_20, { ticker: 'PETRA300' }),
  buildSale('2026-12-16', 10, 160_00, { ticker: 'HGLG11' }),
  buildPurchase('2027-01-10', 100, 58_10, { ticker: 'VALE3' }),
  buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-08', principal: 494_73 }),
];

async function fillFields(page: Page, textByLabel: Record<string, string>) {
  for (const [name, text] of Object.entries(textByLabel)) {
    await page.getByRole('textbox', { name, exact: true }).fill('');
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
}

async function selectTradeType(page: Page, name: RegExp) {
  await pressButton(page, 'Tipo');
  await page.getByRole('radio', { name }).click();
}

test('new trade', async ({ page }) => {
  await openApp(page, '/trade-form', RECORDS);
  await captureScreen(page, 'trade-form-empty');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await captureScreen(page, 'trade-form-errors');

  await fillFields(page, { Ativo: 'PETR4', Quantidade: '100', Preço: '33,50', Custos: '1,00' });
  await captureScreen(page, 'trade-form');

  await page.getByRole('radio', { name: 'Venda' }).click();
  await fillFields(page, { Ativo: 'VALE3', Quantidade: '150', Preço: '59,35' });
  await captureScreen(page, 'trade-form-notices', { height: 940 });

  await fillFields(page, { Quantidade: '1000000', Preço: '99,99' });
  await captureScreen(page, 'trade-form-narrow', { width: 320, height: 1240 });
});

test('other assets and trade types', async ({ page }) => {
  await openApp(page, '/trade-form?quantity=100&unitPrice=1020', RECORDS);
  await fillFields(page, { Ativo: 'ZZZZ11' });
  await captureScreen(page, 'trade-form-asset-class');
  await fillFields(page, { Ativo: 'PETRB320' });
  await captureScreen(page, 'trade-form-option');
  await fillFields(page, { Ativo: 'WDOG27', Contratos: '2', Pontos: '5432,5' });
  await captureScreen(page, 'trade-form-future');

  await selectTradeType(page, /^Saldo inicial/);
  await fillFields(page, { Ativo: 'ITSA4', Quantidade: '1200', 'Preço médio': '9,4275' });
  await captureScreen(page, 'trade-form-opening-balance');

  await selectTradeType(page, /^Exercício/);
  await page.getByRole('button', { name: 'PETRA300' }).click();
  await fillFields(page, {
    'Ativo comprado ou vendido': 'PETR4',
    Quantidade: '100',
    'Strike ou preço': '30,00',
  });
  await captureScreen(page, 'trade-form-exercise', { height: 900 });
  await pressButton(page, 'Tipo');
  await captureScreen(page, 'trade-form-type');
});

test('imported trade in a paid month', async ({ page }) => {
  await openApp(page, `/trade-form?id=${IMPORTED_SALE.id}`, RECORDS);
  await fillFields(page, { Preço: '36,00' });
  await captureScreen(page, 'trade-form-edit', { height: 1000 });
  await page.getByRole('button', { name: 'Fechar' }).click();
  await captureScreen(page, 'trade-form-discard');
});

test('trade that no longer exists', async ({ page }) => {
  await openApp(page, `/trade-form?id=${IMPORTED_SALE.id}`);
  await captureScreen(page, 'trade-form-gone');
});
