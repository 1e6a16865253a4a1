import { MOVEMENT_ROWS, PURCHASE_NOTE, SALE_NOTE, THREE_TRADE_ROWS } from '@/test/importFixtures';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';
import { buildMovementsSheet, buildTradesSheet } from '@/test/sheets/buildSheets';

import { chooseFiles } from '../support/chooseFiles';
import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';

test.beforeEach(({ page }) => openApp(page, '/import'));

test('imports a PDF of two notes and shows the result', async ({ page }) => {
  const pdf = await buildNotePdf([PURCHASE_NOTE, SALE_NOTE]);

  await chooseFiles(page, 'Nota de corretagem', { 'notas.pdf': pdf });
  await pressButton(page, 'Importar 3 operações');

  await expect(page.getByRole('heading', { name: '3 operações importadas' })).toBeVisible();
  await expect(page.getByText('+R$ 2.393,52')).toBeVisible();
  await expectNoSeriousAxeViolation(page);
  await pressButton(page, 'Ver impostos');
  await expect(page).toHaveURL(/\/tax$/);
});

test('opens a protected PDF after a wrong password', async ({ page }) => {
  const pdf = await buildNotePdf([PURCHASE_NOTE], { password: '123' });
  await chooseFiles(page, 'Nota de corretagem', { 'nota.pdf': pdf });

  await page.getByLabel('Senha do PDF').fill('999');
  await pressButton(page, 'Abrir arquivo');
  await expect(page.getByText(/Senha incorreta/)).toBeVisible();
  await page.getByLabel('Senha do PDF').fill('123');
  await pressButton(page, 'Abrir arquivo');

  await expect(page.getByRole('heading', { name: '2 operações novas' })).toBeVisible();
});

test('imports both B3 spreadsheets in one pick', async ({ page }) => {
  await chooseFiles(page, 'Planilha da B3', {
    'movimentacao.xlsx': buildMovementsSheet([MOVEMENT_ROWS.settlement, MOVEMENT_ROWS.split]),
    'negociacao.xlsx': buildTradesSheet(THREE_TRADE_ROWS),
  });
  await pressButton(page, 'Importar 3 operações');

  await expect(page.getByText('Quantidade 0 → 300')).toBeVisible();
  await expect(page.getByText('Quantidade 0 → 500')).toBeVisible();
});

test('undoes a CSV import after a reload', async ({ page }) => {
  const csv = buildTradesSheet(THREE_TRADE_ROWS, { format: 'csv' });
  await chooseFiles(page, 'Planilha da B3', { 'negociacao.csv': csv });
  await pressButton(page, 'Importar 3 operações');
  await expect(page.getByRole('heading', { name: '3 operações importadas' })).toBeVisible();
  await page.reload();

  await pressButton(page, /^Desfazer a importação de/);
  await pressButton(page, 'Desfazer importação');

  await expect(page.getByText('Cada importação aparece aqui e pode ser desfeita.')).toBeVisible();
});
