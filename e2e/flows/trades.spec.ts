import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';
import { swipeLeft } from '../support/swipe';

test('adds, edits and deletes a trade', async ({ page }) => {
  await openApp(page, '/trades');

  await page.getByRole('button', { name: 'Adicionar operação' }).click();
  await page.getByRole('textbox', { name: 'Ativo' }).pressSequentially('petr');
  await page.getByRole('button', { name: 'PETR4' }).click();
  await page.getByRole('textbox', { name: 'Quantidade' }).pressSequentially('100');
  await page.getByRole('textbox', { name: 'Preço' }).pressSequentially('3142');
  await expectNoSeriousAxeViolation(page);
  await page.getByRole('button', { name: 'Salvar' }).dblclick();

  await page.getByRole('button', { name: /^PETR4, Compra · 100 × R\$\s31,42/ }).click();
  await page.getByRole('textbox', { name: 'Quantidade' }).fill('200');
  await page.getByRole('button', { name: 'Salvar' }).click();

  await swipeLeft(page, page.getByRole('button', { name: /^PETR4, Compra · 200/ }));
  await page.getByRole('button', { name: 'Excluir', exact: true }).click();
  await expect(page.getByText('Excluir compra de 200 PETR4?')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Excluir', exact: true }).click();

  await expect(page.getByText('Nenhuma operação ainda')).toBeVisible();
});
