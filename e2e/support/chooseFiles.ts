import type { Page } from '@playwright/test';

/** Presses the button `sourceName` on the Import screen and picks `files`, given by name. */
export async function chooseFiles(
  page: Page,
  sourceName: string,
  files: Record<string, Uint8Array | string>,
) {
  const fileChooserPromise = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: sourceName }).click();
  const fileChooser = await fileChooserPromise;
  await fileChooser.setFiles(
    Object.entries(files).map(([name, content]) => ({
      name,
      mimeType: 'application/octet-stream',
      buffer: Buffer.from(content),
    })),
  );
}
