import type { Page } from '@playwright/test';

import { expect, expectNoSeriousAxeViolation } from './fixtures';
import { closeSheet, pressButton } from './pageActions';

const OUTPUT_DIRECTORY = 'screenshots';
const ANIMATION_DURATION_MS = 500;
const COLOR_SCHEMES = ['dark', 'light'] as const;

interface CaptureOptions {
  /** Stretches the viewport, to show a whole scrolling screen. */
  height?: number;
  width?: number;
}

/** Writes `name.light.png` and `name.dark.png`, and checks the accessibility of the state. */
export async function captureScreen(page: Page, name: string, size: CaptureOptions = {}) {
  const viewport = page.viewportSize();
  if (!viewport) throw new Error('The page has no fixed viewport');

  await page.setViewportSize({ ...viewport, ...size });
  for (const colorScheme of COLOR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: `${OUTPUT_DIRECTORY}/${name}.${colorScheme}.png` });
  }
  await expectNoSeriousAxeViolation(page);
  await page.setViewportSize(viewport);
}

/** Opens a sheet with the button `buttonName`, captures it as `name` and closes it. */
export async function captureSheet(page: Page, buttonName: string | RegExp, name: string) {
  await pressButton(page, buttonName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await captureScreen(page, name);
  await closeSheet(page);
}
