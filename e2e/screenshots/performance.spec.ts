import { buildDemoRecords } from '@/dev/demo/demoRecords';
import { buildClosedTrades } from '@/test/closedTrades';

import { E2E_TODAY, expect, openApp, test } from '../support/fixtures';
import { openTab, pressButton, selectOption, waitForSheetToClose } from '../support/pageActions';
import { applyCustomRange } from '../support/performanceRange';
import { captureScreen } from '../support/screenshot';

const FULL_HEIGHT = 1700;
const NARROW_WIDTH = 320;

test('report, scrubbing, ranges and explanations', async ({ page }) => {
  await openApp(page, '/performance', buildDemoRecords(E2E_TODAY));
  await captureScreen(page, 'performance');
  await captureScreen(page, 'performance-full', { height: FULL_HEIGHT });

  await page.getByRole('img', { name: /^Curva/ }).hover();
  await page.mouse.down();
  await captureScreen(page, 'performance-scrubbing');
  await page.mouse.up();

  await selectOption(page, 'Escolher período');
  await captureScreen(page, 'performance-range-sheet');
  await pressButton(page, 'Aplicar');
  await waitForSheetToClose(page);
  await captureScreen(page, 'performance-custom-range');

  await page.getByRole('button', { name: /^Drawdown máximo/ }).click();
  await captureScreen(page, 'performance-explanation');
});

test('no losses, no wins, a flat curve and an empty range', async ({ page }) => {
  await openApp(page, '/performance', [
    ...buildClosedTrades([-900_00, -240_00, -510_00], '2026-08-10'),
    ...buildClosedTrades([0, 0], '2026-11-10'),
    ...buildClosedTrades([100_00, 40_00, 260_00], '2026-12-14'),
  ]);
  await selectOption(page, '1M');
  await captureScreen(page, 'performance-no-losses', { height: FULL_HEIGHT });
  await selectOption(page, 'Ano');
  await captureScreen(page, 'performance-empty-range');
  await selectOption(page, '6M');
  await captureScreen(page, 'performance-net-loss', { height: FULL_HEIGHT });

  for (const [name, startDate, endDate] of [
    ['performance-no-wins', '01/08/2026', '31/08/2026'],
    ['performance-flat', '01/11/2026', '30/11/2026'],
  ] as const) {
    await applyCustomRange(page, startDate, endDate);
    await captureScreen(page, name, { height: FULL_HEIGHT });
  }
});

test('large amounts on a narrow phone, offline', async ({ page, context }) => {
  const results = [99_999_999_99, -99_999_999_99, 45_000_000_00, 54_999_999_99];
  await openApp(page, '/performance', buildClosedTrades(results));
  await context.setOffline(true);
  await expect(page.getByText('Sem conexão')).toBeVisible();
  await captureScreen(page, 'performance-narrow', { width: NARROW_WIDTH, height: FULL_HEIGHT });
  await page.getByRole('button', { name: /^Fator de recuperação/ }).click();
  await captureScreen(page, 'performance-narrow-explanation', { width: NARROW_WIDTH, height: 640 });
});

test('fewer than two closed trades', async ({ page }) => {
  await openApp(page, '/performance', buildClosedTrades([100_00]));
  await captureScreen(page, 'performance-empty');
});

test('hidden amounts', async ({ page }) => {
  await openApp(page, '/', buildDemoRecords(E2E_TODAY));
  await page.getByRole('button', { name: 'Ocultar valores' }).click();
  await openTab(page, 'Desempenho');
  await selectOption(page, '12M');
  await captureScreen(page, 'performance-hidden', { height: FULL_HEIGHT });
});

test('first sync', async ({ page }) => {
  // An unanswered request keeps the first sync running until the client's timeout.
  await page.route('**/sync/pull*', () => undefined);
  await openApp(page, '/settings');
  await openTab(page, 'Desempenho');
  await expect(page.getByRole('progressbar', { name: 'Buscando suas operações' })).toBeVisible();
  await captureScreen(page, 'performance-loading');
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('report', async ({ page }) => {
    await openApp(page, '/performance', buildDemoRecords(E2E_TODAY));
    await expect(page.getByText('Win rate')).toBeVisible();
    await captureScreen(page, 'performance-english', { height: FULL_HEIGHT });
  });
});
