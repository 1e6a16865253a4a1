import { openDemoAccount, SCREEN_GROUPS, visitScreens } from '../support/demoTour';
import { expect, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

function selectScreens(names: readonly string[]) {
  return Object.values(SCREEN_GROUPS)
    .flat()
    .filter(({ name }) => names.includes(name));
}

const GATED_SCREENS = selectScreens(['tax-months', 'position', 'tax-month', 'trade-form', 'darf']);

test.use({ deviceScaleFactor: 1 });

for (const screen of GATED_SCREENS) {
  test(`${screen.name} during the first sync`, async ({ page }) => {
    // An unanswered request keeps the first sync running until the client's timeout.
    await page.route('**/sync/pull*', () => undefined);
    await openApp(page, '/settings');
    await visitScreens(page, [screen], async (name) => {
      await expect(page.getByRole('progressbar', { name: /Buscando/ }).last()).toBeVisible();
      await captureScreen(page, `loading-${name}`);
    });
  });
}

test('screens whose database does not open', async ({ page }) => {
  // The browser build of SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await openApp(page);
  await visitScreens(page, GATED_SCREENS, async (name) => {
    await expect(page.getByRole('button', { name: 'Tentar de novo' })).toBeVisible();
    await captureScreen(page, `read-error-${name}`);
  });
});

test('screens that report being offline', async ({ page, context }) => {
  await openDemoAccount(page);
  await context.setOffline(true);
  await visitScreens(page, selectScreens(['performance', 'tax-month', 'darf']), async (name) => {
    await expect(page.getByRole('button', { name: 'Sem conexão' })).toBeVisible();
    await captureScreen(page, `offline-${name}`);
  });
});
