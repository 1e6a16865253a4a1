import { expect, openApp, test } from '../support/fixtures';
import { openTab } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

test('a database that does not open', async ({ page }) => {
  // The browser build of SQLite runs in a worker.
  await page.addInitScript(() => Reflect.deleteProperty(window, 'Worker'));
  await openApp(page);
  await expect(page.getByText('Não foi possível carregar')).toBeVisible();
  await captureScreen(page, 'shell-read-error');

  await openTab(page, 'Ajustes');
  await captureScreen(page, 'settings-read-error');
});
