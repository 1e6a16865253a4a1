import { buildPortfolio, buildPurchase } from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';

test('a last price and its position survive the deletion of their portfolio', async ({ page }) => {
  const portfolio = buildPortfolio({ name: 'Dividendos' });
  const purchase = buildPurchase('2026-03-02', 200, 31_42, { portfolioId: portfolio.id });
  await openApp(page, '/', [portfolio, purchase]);
  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();

  await page.getByRole('button', { name: 'Trocar de carteira, Principal' }).click();
  await page.getByRole('radio', { name: /Dividendos/ }).click();
  await page.getByRole('button', { name: 'Informar cotação de PETR4' }).click();
  await page.getByRole('textbox', { name: 'Cotação' }).fill('35,10');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await page.getByRole('button', { name: 'Trocar de carteira, Dividendos' }).click();
  await page.getByRole('button', { name: 'Excluir Dividendos' }).click();
  await page.getByRole('button', { name: 'Excluir carteira' }).click();
  await expect(page.getByText('Carteira excluída')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Trocar de carteira, Principal' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^PETR4/ })).toContainText('R$ 7.020,00');
});
