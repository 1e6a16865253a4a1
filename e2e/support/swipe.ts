import type { Locator, Page } from '@playwright/test';

const SWIPE_DISTANCE = 120;
const MOVE_STEP_COUNT = 10;

export async function swipeLeft(page: Page, row: Locator) {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) throw new Error('The row to swipe is not visible');
  const x = box.x + box.width / 2;
  const y = box.y + box.height / 2;
  await page.mouse.down();
  await page.mouse.move(x - SWIPE_DISTANCE, y, { steps: MOVE_STEP_COUNT });
  await page.mouse.up();
}
