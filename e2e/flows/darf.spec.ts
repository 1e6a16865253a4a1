import { buildTaxableMonth } from '@/test/roundTrips';

import { downloadFile, readDownload } from '../support/downloads';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton, selectOption } from '../support/pageActions';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('issues and pays a DARF, and the annual report has the payment', async ({ page }) => {
  const trades = buildTaxableMonth('2026-12');
  await openApp(page, '/darf/2026-12', trades);

  await pressButton(page, /^Total/);
  await expect(page.getByText('Total copiado')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe('298,50');

  await pressButton(page, 'Compartilhar');
  await page.getByLabel('Nome completo').fill('Marina Albuquerque');
  await page.getByLabel('CPF', { exact: true }).fill('52998224725');
  await pressButton(page, 'Salvar');
  const html = await readDownload(await downloadFile(page, /^PDF/));
  expect(html).toContain('529.982.247-25');
  expect(html).toContain('298,50');

  await pressButton(page, 'Marcar como pago');
  await pressButton(page, 'Confirmar pagamento');
  await expect(page.getByText('Pago em 10/01/2027')).toBeVisible();

  await page.goto('/annual-report/2026');
  await selectOption(page, 'Meses');
  await expect(page.getByRole('button', { name: /Imposto pago.*298,50/ })).toBeVisible();
});
