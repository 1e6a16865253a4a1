import { buildDemoRecords } from '@/dev/demo/demoRecords';

import { E2E_TODAY, expect, openApp, test } from '../support/fixtures';
import { captureScreen } from '../support/screenshot';

const DEMO_SCREENS = [
  { name: 'demo-portfolio', path: '/', loadedText: 'Valor da carteira' },
  { name: 'demo-position', path: '/position/PETR4', loadedText: 'Preço médio' },
  { name: 'demo-trades', path: '/trades', loadedText: 'Janeiro de 2027' },
  { name: 'demo-tax-month', path: '/tax-month/2026-12', loadedText: 'Dezembro de 2026' },
  { name: 'demo-darf', path: '/darf/2026-12', loadedText: '6015' },
  { name: 'demo-performance', path: '/performance', loadedText: 'Taxa de acerto' },
];

for (const { name, path, loadedText } of DEMO_SCREENS) {
  test(name, async ({ page }) => {
    await openApp(page, path, buildDemoRecords(E2E_TODAY));
    await expect(page.getByText(loadedText).filter({ visible: true }).first()).toBeVisible();
    await captureScreen(page, name);
  });
}

test('demo-tax-months', async ({ page }) => {
  await openApp(page, '/tax', buildDemoRecords(E2E_TODAY));
  // The reminder offer would push the exemption meter off the screen.
  await page.getByRole('button', { name: 'Dispensar' }).click();
  const toast = page.getByText('Você pode ativar os lembretes');
  await expect(toast).toBeVisible();
  await expect(toast).toBeHidden();
  await captureScreen(page, 'demo-tax-months');
});
