import { readFile } from 'node:fs/promises';

import type { Download, Page } from '@playwright/test';

/** Presses the button `name` and returns the file that a phone would have shared. */
export async function downloadFile(page: Page, name: string | RegExp): Promise<Download> {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name }).click();
  return download;
}

export async function readDownload(download: Download): Promise<string> {
  return readFile(await download.path(), 'utf8');
}

/** The browser stand-in downloads a PDF's HTML. This prints it, as the phone does. */
export async function printDownload(page: Page, download: Download, outputPath: string) {
  const printPage = await page.context().newPage();
  await printPage.setContent(await readDownload(download));
  await printPage.pdf({ path: outputPath, preferCSSPageSize: true });
  await printPage.close();
}
