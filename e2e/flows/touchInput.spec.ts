import type { Locator, Page } from '@playwright/test';

import { sizes } from '@/lib/theme/metrics';

import { openDemoAccount, SCREEN_GROUPS, visitScreens } from '../support/demoTour';
import { expect, openApp, test } from '../support/fixtures';
import { pressButton } from '../support/pageActions';

const CONTROL_SELECTOR =
  'button, input, [role=button], [role=tab], [role=radio], [role=switch], [role=checkbox]';

function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], minSize) =>
        controls
          .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
          .map(({ ariaLabel, innerText, offsetWidth, offsetHeight }) => {
            return `${ariaLabel ?? innerText}: ${offsetWidth}×${offsetHeight}`;
          }),
      sizes.touchTarget,
    );
}

test('every control on a 320-point screen measures at least 44×44', async ({ page }) => {
  test.slow();
  const expectNoSmallControl = async (name: string) =>
    expect.soft(await findSmallControls(page), name).toEqual([]);
  await page.setViewportSize({ width: 320, height: 1600 });
  await openDemoAccount(page);
  const screens = Object.values(SCREEN_GROUPS).flat();
  await visitScreens(page, screens, expectNoSmallControl, expectNoSmallControl);
});

test.describe('dragging a sheet down', () => {
  const MOVE_STEP_DISTANCE = 10;
  /** Keeps the drag under the velocity that dismisses a sheet at any distance. */
  const MOVE_STEP_DURATION_MS = 50;

  function hasTranslatedAncestor(locator: Locator): Promise<boolean> {
    return locator.evaluate((element) => {
      for (let ancestor = element.parentElement; ancestor; ancestor = ancestor.parentElement) {
        if (!new DOMMatrix(getComputedStyle(ancestor).transform).isIdentity) return true;
      }
      return false;
    });
  }

  async function openAndDragSheet(page: Page, distance: number) {
    await openApp(page, '/settings');
    await pressButton(page, /Idioma/);
    const title = page.getByRole('heading', { name: 'Idioma' });
    // The opening animation must end before the initial position is read.
    await expect.poll(() => hasTranslatedAncestor(title)).toBe(false);
    await title.hover();
    const box = await title.boundingBox();
    if (!box) throw new Error('The sheet title has no bounding box');

    await page.mouse.down();
    for (let offset = 0; offset <= distance; offset += MOVE_STEP_DISTANCE) {
      await page.mouse.move(box.x + box.width / 2, box.y + box.height / 2 + offset);
      await page.waitForTimeout(MOVE_STEP_DURATION_MS);
    }
    const draggedBox = await title.boundingBox();
    expect(draggedBox?.y).toBeGreaterThan(box.y);
    await page.mouse.up();
    return { title, initialBox: box };
  }

  test('dismisses it past the threshold', async ({ page }) => {
    const { title } = await openAndDragSheet(page, 160);
    await expect(title).toHaveCount(0);
  });

  test('returns it to its position before the threshold', async ({ page }) => {
    const { title, initialBox } = await openAndDragSheet(page, 60);
    await expect.poll(() => title.boundingBox()).toEqual(initialBox);
  });
});
