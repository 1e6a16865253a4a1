import type { Page } from '@playwright/test';

import { buildPurchase } from '@/test/builders';

import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';

async function openPosition(page: Page) {
  await openApp(page, '/position/PETR4', [
    buildPurchase('2026-01-05', 100, 10_00, { fees: 1_00 }),
    buildPurchase('2026-01-06', 100, 12_00),
  ]);
}

test('values a position at a typed last price', async ({ page }) => {
  await openPosition(page);

  await page.getByRole('button', { name: 'Informar cotação' }).click();
  await page.getByRole('textbox', { name: 'Cotação' }).pressSequentially('1300');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByRole('group', { name: 'R$ 2.600,00' })).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expectNoSeriousAxeViolation(page);
});

test('records a split and shows it in the history', async ({ page }) => {
  await openPosition(page);

  await page.getByRole('button', { name: 'Adicionar evento' }).click();
  await page.getByRole('button', { name: /^Desdobramento/ }).click();
  await page.getByRole('button', { name: /^Data ex/ }).click();
  await page.getByLabel('Digite a data').fill('02/02/2026');
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.getByLabel('Passa a ter').fill('2');
  await expect(page.getByText('200 → 400')).toBeVisible();
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(
    page.getByRole('button', { name: /Desdobramento · 1 para 2.*5,5025/ }),
  ).toBeVisible();
});

test('records a dividend and shows it on the position', async ({ page }) => {
  await openPosition(page);

  await page.getByRole('button', { name: 'Adicionar provento' }).click();
  await page.getByLabel('Valor líquido recebido').pressSequentially('4550');
  await page.getByRole('button', { name: 'Salvar' }).click();
  await page.getByRole('radio', { name: 'Proventos' }).click();

  await expect(page.getByRole('button', { name: /Dividendo.*45,50/ })).toBeVisible();
});

test('turns a simulated sale into a trade', async ({ page }) => {
  await openPosition(page);

  await page.getByRole('button', { name: 'Simular venda' }).click();
  await page.getByRole('radio', { name: '25%' }).click();
  await page.getByLabel('Preço de venda').pressSequentially('1300');
  await expect(page.getByRole('group', { name: '+R$ 99,75' })).toBeVisible();
  await page.getByRole('button', { name: 'Registrar esta venda' }).click();
  await page.getByRole('button', { name: 'Salvar' }).click();

  await expect(page.getByRole('button', { name: /Venda · 50.*99,75/ })).toBeVisible();
});
