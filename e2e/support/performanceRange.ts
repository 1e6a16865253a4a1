import type { Page } from '@playwright/test';

import { selectDate, waitForSheetToClose } from './pageActions';

/** The dates are `DD/MM/YYYY`. */
export async function applyCustomRange(page: Page, startDate: string, endDate: string) {
  await page.getByRole('radio', { name: 'Escolher período' }).click();
  await selectDate(page, /^De,/, startDate);
  await selectDate(page, /^Até,/, endDate);
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await waitForSheetToClose(page);
}
