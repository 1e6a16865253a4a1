import { expect, type Page } from '@playwright/test';

/** A string must equal the whole name. */
type AccessibleName = string | RegExp;

export async function pressButton(page: Page, name: AccessibleName) {
  await page.getByRole('button', { name, exact: true }).click();
}

export async function selectOption(page: Page, name: AccessibleName) {
  await page.getByRole('radio', { name, exact: true }).click();
}

export async function fillField(page: Page, name: AccessibleName, text: string) {
  await page.getByRole('textbox', { name, exact: true }).fill(text);
}

/** `label` is the start of the tab's name, which can also describe its dot. */
export async function openTab(page: Page, label: string) {
  await page.getByRole('tab', { name: label }).click();
}

/** `date` is `DD/MM/YYYY`. Resolves after the date picker has closed. */
export async function selectDate(page: Page, fieldName: AccessibleName, date: string) {
  await pressButton(page, fieldName);
  await fillField(page, 'Digite a data', date);
  await expect(page.getByLabel('Digite a data')).toHaveCount(0);
}

export async function waitForSheetToClose(page: Page) {
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

export async function closeSheet(page: Page) {
  await page.keyboard.press('Escape');
  await waitForSheetToClose(page);
}
