import type { Page } from '@playwright/test';

import { buildPurchase } from '@/test/builders';

import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';
import { pressButton, selectDate, selectOption, waitForSheetToClose } from '../support/pageActions';

async function openPosition(page: Page) {
  await openApp(page, '/position/PETR4', [
    buildPurchase('2026-01-05', 100, 10_00, { fees: 1_00 }),
    buildPurchase('2026-01-06', 100, 12_00),
  ]);
}

test('values a position at a typed last price', async ({ page }) => {
  await openPosition(page);

  await pressButton(page, 'Informar cotação');
  await page.getByRole('textbox', { name: 'Cotação' }).pressSequentially('1300');
  await pressButton(page, 'Salvar');

  await expect(page.getByRole('group', { name: 'R$ 2.600,00' })).toBeVisible();
  await waitForSheetToClose(page);
  await expectNoSeriousAxeViolation(page);
});

test('records a split and shows it in the history', async ({ page }) => {
  await openPosition(page);

  await pressButton(page, 'Adicionar evento');
  await pressButton(page, /^Desdobramento/);
  await selectDate(page, /^Data ex/, '02/02/2026');
  await page.getByLabel('Passa a ter').fill('2');
  await expect(page.getByText('200 → 400')).toBeVisible();
  await pressButton(page, 'Salvar');

  await expect(
    page.getByRole('button', { name: /Desdobramento · 1 para 2.*5,5025/ }),
  ).toBeVisible();
});

test('records a dividend and shows it on the position', async ({ page }) => {
  await openPosition(page);

  await pressButton(page, 'Adicionar provento');
  await page.getByLabel('Valor líquido recebido').pressSequentially('4550');
  await pressButton(page, 'Salvar');
  await selectOption(page, 'Proventos');

  await expect(page.getByRole('button', { name: /Dividendo.*45,50/ })).toBeVisible();
});

test('turns a simulated sale into a trade', async ({ page }) => {
  await openPosition(page);

  await pressButton(page, 'Simular venda');
  await selectOption(page, '25%');
  await page.getByLabel('Preço de venda').pressSequentially('1300');
  await expect(page.getByRole('group', { name: '+R$ 99,75' })).toBeVisible();
  await pressButton(page, 'Registrar esta venda');
  await pressButton(page, 'Salvar');

  await expect(page.getByRole('button', { name: /Venda · 50.*99,75/ })).toBeVisible();
});
