import { expect, openApp, test } from '../support/fixtures';

import { buildSwingTrade } from '@/test/roundTrips';

import { pressButton } from '../support/pageActions';

test('a month is reviewed and paid, and stays paid after a reload', async ({ page }) => {
  await openApp(page, '/tax', [
    ...buildSwingTrade('2026-11', { sales: 30_000_00, result: -1_000_00 }),
    ...buildSwingTrade('2026-12', { sales: 30_000_00, result: 3_000_00 }),
  ]);
  await expect(page.getByText('Vence em 29/01 · faltam 19 dias')).toBeVisible();

  await pressButton(page, /^Dezembro/);
  await expect(page.getByText(/compensou R\$\s1\.000,00 de prejuízo e paga 15%/)).toBeVisible();
  await pressButton(page, 'Marcar como pago');
  await pressButton(page, 'Confirmar pagamento');
  await expect(page.getByText('Pago em 10/01/2027')).toBeVisible();

  await pressButton(page, 'Voltar');
  await page.reload();
  await expect(page.getByText('Nenhum DARF a pagar agora.')).toBeVisible();
  await expect(page.getByRole('button', { name: /^Dezembro/ })).toContainText('Pago');
});
