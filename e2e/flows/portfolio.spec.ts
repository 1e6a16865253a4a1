import { buildPortfolio, buildPurchase } from '@/test/builders';

import { expect, openApp, test } from '../support/fixtures';
import { fillField, pressButton, selectOption } from '../support/pageActions';

test('a last price and its position survive the deletion of their portfolio', async ({ page }) => {
  const portfolio = buildPortfolio({ name: 'Dividendos' });
  const purchase = buildPurchase('2026-03-02', 200, 31_42, { portfolioId: portfolio.id });
  await openApp(page, '/', [portfolio, purchase]);
  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();

  await pressButton(page, 'Trocar de carteira, Principal');
  await selectOption(page, /Dividendos/);
  await pressButton(page, 'Informar cotação de PETR4');
  await fillField(page, 'Cotação', '35,10');
  await pressButton(page, 'Salvar');

  await pressButton(page, 'Trocar de carteira, Dividendos');
  await pressButton(page, 'Excluir Dividendos');
  await pressButton(page, 'Excluir carteira');
  await expect(page.getByText('Carteira excluída')).toBeVisible();
  await page.reload();

  await expect(page.getByRole('button', { name: 'Trocar de carteira, Principal' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^PETR4/ })).toContainText('R$ 7.020,00');
});
