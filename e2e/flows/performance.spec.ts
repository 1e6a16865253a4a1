import { buildClosedTrades } from '@/test/closedTrades';

import { expect, expectNoSeriousAxeViolation, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { applyCustomRange } from '../support/performanceRange';

test('an investor scrubs the curve, reads a metric and narrows the dates', async ({ page }) => {
  await openApp(page, '/performance', buildClosedTrades([100_00, -50_00, 200_00, -100_00]));
  await expect(page.getByRole('group', { name: /^\+R\$\s150,00$/ })).toBeVisible();
  await expectNoSeriousAxeViolation(page);

  await page.getByRole('img', { name: /^Curva/ }).hover();
  await page.mouse.down();
  await expect(page.getByText(/PETR4 · 15\/12\/2026 · −R\$\s50,00/)).toBeVisible();
  await expect(page.getByRole('group', { name: /^\+R\$\s50,00$/ })).toBeVisible();
  await page.mouse.up();

  await pressButton(page, /^Fator de lucro.*2,00/);
  await expect(page.getByText('soma dos ganhos ÷ soma das perdas')).toBeVisible();
  await pressButton(page, 'Entendi');

  await applyCustomRange(page, '16/12/2026', '17/12/2026');
  await expect(page.getByText('2 operações encerradas · no período')).toBeVisible();
  await expect(page.getByRole('group', { name: /^\+R\$\s100,00$/ })).toBeVisible();
});
