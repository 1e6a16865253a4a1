import {
  buildNote,
  buildNoteTrade,
  buildPayment,
  buildPurchase,
  buildSale,
  buildTrade,
} from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { openTab, pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';
import { swipeLeft } from '../support/swipe';

const NOTE = buildNote({ tradeDate: '2026-11-03', noteNumber: '48213377' });
const RECORDS = [
  buildTrade({
    date: '2026-10-01',
    ticker: 'ITSA4',
    tradeType: 'openingBalance',
    quantity: 1200,
    unitPrice: 9_43,
    amount: 11_313_00,
  }),
  buildPurchase('2026-10-20', 1000, 61_20, { ticker: 'VALE3' }),
  NOTE,
  buildNoteTrade(NOTE, { quantity: 1000, unitPrice: 31_42, fees: 9_43 }),
  buildPurchase('2026-11-12', 40, 158_90, { ticker: 'HGLG11' }),
  buildSale('2026-12-04', 800, 35_10),
  buildPurchase('2026-12-15', 2, 128_450_00, { ticker: 'WING27', amount: 51_380_00 }),
  buildSale('2026-12-15', 2, 128_100_00, { ticker: 'WING27', amount: 51_240_00, sequence: 1 }),
  buildPurchase('2027-01-06', 100, 58_10, { ticker: 'VALE3' }),
  buildSale('2027-01-06', 300, 59_35, { ticker: 'VALE3', sequence: 1 }),
  buildPurchase('2027-01-08', 200, 42_75, { ticker: 'WEGE3' }),
  buildPayment({ taxMonthId: '2026-12', paidAt: '2027-01-08', principal: 439_07 }),
];

test('trade list, filters and deletion', async ({ page }) => {
  await openApp(page, '/trades', RECORDS);
  await captureScreen(page, 'trades');
  await captureScreen(page, 'trades-narrow', { width: 320 });

  await page.getByRole('button', { name: /^ITSA4/ }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'trades-scrolled');

  await swipeLeft(page, page.getByRole('button', { name: /^PETR4, Venda/ }));
  await captureScreen(page, 'trades-swiped');
  await pressButton(page, 'Excluir');
  await captureScreen(page, 'trades-delete');
  await page.getByRole('button', { name: 'Cancelar' }).click();

  await page.getByRole('searchbox').fill('BBAS');
  await expect(page.getByText('Nenhuma operação encontrada')).toBeVisible();
  await captureScreen(page, 'trades-no-matches');
});

test('empty, offline and narrow trade list', async ({ page, context }) => {
  await openApp(page, '/trades');
  await captureScreen(page, 'trades-empty');

  await page.getByRole('button', { name: 'Nova operação' }).click();
  await page.getByRole('textbox', { name: 'Ativo' }).fill('PETRA300W2');
  await page.getByRole('textbox', { name: 'Quantidade' }).fill('999999');
  await page.getByRole('textbox', { name: 'Preço' }).fill('99,99');
  await context.setOffline(true);
  await page.getByRole('button', { name: 'Salvar' }).click();
  await expect(page.getByRole('button', { name: /aguardando sincronização/ })).toBeVisible();
  await captureScreen(page, 'trades-offline-narrow', { width: 320 });

  const json = { code: 'invalid_records', errors: [{ index: 0 }] };
  await page.route('**/sync/push*', (route) => route.fulfill({ status: 422, json }));
  await context.setOffline(false);
  await expect(page.getByRole('button', { name: /recusada pelo servidor/ })).toBeVisible();
  await captureScreen(page, 'trades-refused');
});

test('trade list during the first sync', async ({ page }) => {
  await page.route('**/sync/pull*', () => undefined);
  await openApp(page, '/settings');
  await openTab(page, 'Operações');
  await expect(page.getByRole('progressbar', { name: 'Buscando suas operações' })).toBeVisible();
  await captureScreen(page, 'trades-loading');
});
