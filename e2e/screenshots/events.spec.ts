import type { Page } from '@playwright/test';

import { buildCorporateAction, buildIncome, buildPurchase } from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { selectDate, waitForSheetToClose } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const PURCHASE = buildPurchase('2026-02-10', 305, 28_40, { fees: 1_85 });

async function selectEventType(page: Page, name: RegExp) {
  await page.getByRole('button', { name: /^Tipo de evento/ }).click();
  await page.getByRole('radio', { name }).click();
  await waitForSheetToClose(page);
}

test('new corporate action', async ({ page }) => {
  await openApp(page, '/corporate-action?ticker=PETR4', [PURCHASE]);
  await captureScreen(page, 'action-types');
  await page.getByRole('button', { name: /^Bonificação/ }).click();
  await page.getByRole('button', { name: 'Salvar' }).click();
  await captureScreen(page, 'action-errors');

  await page.getByLabel('Você ganha').fill('10');
  await page.getByLabel('Custo atribuído por ação').fill('18,3412');
  await selectDate(page, /^Data ex/, '05/01/2026');
  await captureScreen(page, 'action-refused');
  await selectDate(page, /^Data ex/, '03/08/2026');
  await captureScreen(page, 'action-bonus', { height: 1000 });

  await selectEventType(page, /^Cisão/);
  await page.getByLabel('Novo ativo').fill('VBBR3');
  await page.getByLabel('Parte do custo transferida').fill('12,5');
  await captureScreen(page, 'action-spin-off', { width: 320, height: 1350 });
  await selectEventType(page, /^Subscrição/);
  await captureScreen(page, 'action-subscription');
});

test('stored corporate action', async ({ page }) => {
  const split = buildCorporateAction({ date: '2026-08-03' });
  await openApp(page, `/corporate-action?id=${split.id}`, [PURCHASE, split]);
  await captureScreen(page, 'action-edit');
  await page.getByRole('button', { name: 'Excluir evento' }).click();
  await captureScreen(page, 'action-delete');
});

test('income', async ({ page }) => {
  const income = buildIncome({ incomeType: 'interestOnEquity', amount: 148_20 });
  await openApp(page, '/income?ticker=HGLG11', [income]);
  await page.getByRole('button', { name: 'Salvar' }).click();
  await captureScreen(page, 'income-error');
  await page.goto(`/income?id=${income.id}`);
  await expect(page.getByText('Editar provento')).toBeVisible();
  await captureScreen(page, 'income-edit');
});
