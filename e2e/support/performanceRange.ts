import { expect, type Page } from '@playwright/test';

async function typeDate(page: Page, fieldName: RegExp, date: string) {
  await page.getByRole('button', { name: fieldName }).click();
  await page.getByLabel('Digite a data').fill(date);
  await expect(page.getByLabel('Digite a data')).toHaveCount(0);
}

/** The dates are `DD/MM/YYYY`. */
export async function applyCustomRange(page: Page, startDate: string, endDate: string) {
  await page.getByRole('radio', { name: 'Escolher período' }).click();
  await typeDate(page, /^De,/, startDate);
  await typeDate(page, /^Até,/, endDate);
  await page.getByRole('button', { name: 'Aplicar' }).click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
}
