import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';
import { fillField, pressButton } from '../support/pageActions';
import { swipeLeft } from '../support/swipe';

test('adds, edits and deletes a trade', async ({ page }) => {
  await openApp(page, '/trades');

  await pressButton(page, 'Adicionar operação');
  await page.getByRole('textbox', { name: 'Ativo' }).pressSequentially('petr');
  await pressButton(page, 'PETR4');
  await page.getByRole('textbox', { name: 'Quantidade' }).pressSequentially('100');
  await page.getByRole('textbox', { name: 'Preço' }).pressSequentially('3142');
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', { name: 'Salvar' }).dblclick();

  await pressButton(page, /^PETR4, Compra · 100 × R\$\s31,42/);
  await fillField(page, 'Quantidade', '200');
  await pressButton(page, 'Salvar');

  await swipeLeft(page, page.getByRole('button', { name: /^PETR4, Compra · 200/ }));
  await pressButton(page, 'Excluir');
  await expect(page.getByText('Excluir compra de 200 PETR4?')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Excluir', exact: true }).click();

  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();
});
