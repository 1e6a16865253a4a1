import type { Page } from '@playwright/test';

import { PURCHASE_NOTE, SALE_NOTE } from '@/test/importFixtures';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';

import { chooseFiles } from '../support/chooseFiles';
import { DETAIL_SCREENS, openDemoAccount, TAB_SCREENS, visitScreens } from '../support/demoTour';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton, selectOption } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const AMOUNT_PATTERN = /R\$\s*\d[\d.]*(,\d+)?/g;
/** Amounts that the law or the exemption meter defines, which are the same for every user. */
const CONSTANT_AMOUNTS = ['R$ 20.000', 'R$ 1.000', 'R$ 10,00'];

test.use({ deviceScaleFactor: 1 });
test.slow();

async function findVisibleAmounts(page: Page): Promise<string[]> {
  const text = await page.evaluate(() => {
    const labels = [...document.querySelectorAll('[aria-label], [aria-valuetext]')].map(
      (element) => `${element.ariaLabel} ${element.ariaValueText}`,
    );
    return [document.body.innerText, ...labels].join('\n');
  });
  return (text.match(AMOUNT_PATTERN) ?? [])
    .map((amount) => amount.replace(/\s/, ' '))
    .filter((amount) => !CONSTANT_AMOUNTS.includes(amount));
}

test('no text or accessibility label outside forms reveals a hidden amount', async ({ page }) => {
  const expectNoAmount = async (name: string) =>
    expect.soft(await findVisibleAmounts(page), name).toEqual([]);
  // Lists mount only the rows near the viewport.
  await page.setViewportSize({ width: 390, height: 2532 });
  await openDemoAccount(page);
  expect(await findVisibleAmounts(page)).not.toEqual([]);
  await pressButton(page, 'Ocultar valores');

  await visitScreens(
    page,
    [...TAB_SCREENS, ...DETAIL_SCREENS],
    async (name) => {
      await expectNoAmount(name);
      await captureScreen(page, `hidden-${name}`, { height: 844 });
    },
    expectNoAmount,
  );
});

test('the other parts of the annual report hide amounts', async ({ page }) => {
  await openDemoAccount(page);
  await pressButton(page, 'Ocultar valores');
  await visitScreens(page, [{ name: 'annual-report', path: '/annual-report/2026' }], async () => {
    for (const partName of ['Rendas', 'Meses', 'Imposto']) {
      await selectOption(page, partName);
      await expect(page.getByRole('radio', { name: partName })).toBeChecked();
      expect(await findVisibleAmounts(page), partName).toEqual([]);
    }
  });
});

test('the review and result of an import hide amounts', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Ocultar valores');
  await pressButton(page, 'Importar');
  await chooseFiles(page, 'Nota de corretagem', {
    'notas.pdf': await buildNotePdf([PURCHASE_NOTE, SALE_NOTE]),
  });
  await expect(page.getByText('operações novas')).toBeVisible();
  expect(await findVisibleAmounts(page)).toEqual([]);

  await pressButton(page, 'Importar 3 operações');
  await expect(page.getByText('operações importadas')).toBeVisible();
  expect(await findVisibleAmounts(page)).toEqual([]);
});
