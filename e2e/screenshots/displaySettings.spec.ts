import { PURCHASE_NOTE, UNKNOWN_NAME_NOTE } from '@/test/importFixtures';
import { buildNotePdf } from '@/test/notePdf/buildNotePdf';

import { chooseFiles } from '../support/chooseFiles';
import { openDemoAccount, SCREEN_GROUPS, visitScreens } from '../support/demoTour';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';
import { captureScreen } from '../support/screenshot';

const TWO_SCREEN_HEIGHT = 1688;
const THREE_SCREEN_HEIGHT = 2532;

test.use({ deviceScaleFactor: 1 });
test.slow();

test.describe('at 200% text', () => {
  test.beforeEach(({ page }) => page.addInitScript(() => localStorage.setItem('fontScale', '2')));

  for (const [groupName, screens] of Object.entries(SCREEN_GROUPS)) {
    test(groupName, async ({ page }) => {
      await openDemoAccount(page);
      await visitScreens(
        page,
        screens,
        (name) => captureScreen(page, `large-text-${name}`, { height: THREE_SCREEN_HEIGHT }),
        (name) => captureScreen(page, `large-text-${name}`),
      );
    });
  }

  test('import review and result', async ({ page }) => {
    await openApp(page, '/import');
    await chooseFiles(page, 'Nota de corretagem', {
      'novembro.pdf': await buildNotePdf([PURCHASE_NOTE]),
      'dezembro.pdf': await buildNotePdf([UNKNOWN_NAME_NOTE]),
    });
    await expect(page.getByText('Perguntas')).toBeVisible();
    await captureScreen(page, 'large-text-import-review', { height: THREE_SCREEN_HEIGHT });

    await pressButton(page, 'Importar 2 operações');
    await expect(page.getByText('operações importadas')).toBeVisible();
    await captureScreen(page, 'large-text-import-done', { height: TWO_SCREEN_HEIGHT });
  });

  test('corporate action form', async ({ page }) => {
    await openApp(page, '/corporate-action?ticker=PETR4');
    await pressButton(page, /Bonificação/);
    await captureScreen(page, 'large-text-action-bonus', { height: TWO_SCREEN_HEIGHT });
  });

  test('sign-in', async ({ page }) => {
    await page.goto('/sign-in');
    await expect(page.getByRole('button', { name: 'Entrar' })).toBeVisible();
    await captureScreen(page, 'large-text-sign-in');
  });
});

test.describe('on a 320×568 phone', () => {
  test.use({ viewport: { width: 320, height: 568 } });

  test('screens and sheets', async ({ page }) => {
    const capture = (name: string) => captureScreen(page, `small-phone-${name}`);
    await openDemoAccount(page);
    await visitScreens(page, Object.values(SCREEN_GROUPS).flat(), capture, capture);
  });
});

test.describe('in English', () => {
  test.use({ locale: 'en-US' });

  test('screens', async ({ page }) => {
    await openDemoAccount(page);
    await visitScreens(page, Object.values(SCREEN_GROUPS).flat(), (name) =>
      captureScreen(page, `english-${name}`, { height: TWO_SCREEN_HEIGHT }),
    );
  });
});
