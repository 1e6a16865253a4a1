import { degrees, PDFDocument } from '@cantoo/pdf-lib';
import * as fc from 'fast-check';

import { renderPdf } from '@/test/notePdf/buildNotePdf';

import { ImportError } from '../errors';
import { extractTextPages } from './extractTextPages';

const PAGE = [{ text: 'Data pregão', x: 40, y: 60 }];

describe('extractTextPages', () => {
  it('measures positions from the top-left corner', async () => {
    const pages = await extractTextPages(await renderPdf([PAGE]));

    expect(pages).toEqual([
      {
        pageNumber: 1,
        items: [
          {
            text: 'Data pregão',
            left: 40,
            right: expect.closeTo(73, 0),
            baseline: expect.closeTo(60),
          },
        ],
      },
    ]);
  });

  it('omits a diagonal watermark', async () => {
    const document = await PDFDocument.load(await renderPdf([PAGE]));
    document.getPage(0).drawText('Reemissão', { x: 100, y: 300, rotate: degrees(30) });

    const [page] = await extractTextPages(await document.save());

    expect(page.items.map(({ text }) => text)).toEqual(['Data pregão']);
  });

  it('reports progress after each page', async () => {
    const onProgress = jest.fn();

    await extractTextPages(await renderPdf([PAGE, PAGE]), { onProgress });

    expect(onProgress.mock.calls).toEqual([
      [{ page: 1, pageCount: 2 }],
      [{ page: 2, pageCount: 2 }],
    ]);
  });

  it('stops before the next page when the signal aborts', async () => {
    const controller = new AbortController();
    const onProgress = jest.fn(() => controller.abort());
    const bytes = await renderPdf([PAGE, PAGE, PAGE]);

    const result = extractTextPages(bytes, { signal: controller.signal, onProgress });

    await expect(result).rejects.toMatchObject({ code: 'cancelled' });
    expect(onProgress).toHaveBeenCalledTimes(1);
  });

  it('refuses 501 pages before reading any', async () => {
    const onProgress = jest.fn();
    const bytes = await renderPdf(Array.from({ length: 501 }, () => []));

    const result = extractTextPages(bytes, { onProgress });

    await expect(result).rejects.toMatchObject({ code: 'tooManyPages', details: { limit: 500 } });
    expect(onProgress).not.toHaveBeenCalled();
  });

  it('refuses a PDF with no text as scanned', async () => {
    await expect(extractTextPages(await renderPdf([[]]))).rejects.toMatchObject({
      code: 'scannedPdf',
    });
  });

  it('accepts zero padding after the end of the file', async () => {
    const bytes = new Uint8Array([...(await renderPdf([PAGE])), ...new Uint8Array(10_000)]);

    expect(await extractTextPages(bytes)).toHaveLength(1);
  });
});

describe('an encrypted PDF', () => {
  const encryptPage = () => renderPdf([PAGE], { password: '123' });

  it('requires a password', async () => {
    await expect(extractTextPages(await encryptPage())).rejects.toMatchObject({
      code: 'passwordRequired',
    });
  });

  it('refuses a wrong password', async () => {
    await expect(extractTextPages(await encryptPage(), { password: '999' })).rejects.toMatchObject({
      code: 'wrongPassword',
    });
  });

  it('opens from the same bytes after a failed attempt', async () => {
    const bytes = await encryptPage();
    await expect(extractTextPages(bytes)).rejects.toThrow(ImportError);

    const [page] = await extractTextPages(bytes, { password: '123' });

    expect(page.items[0].text).toBe('Data pregão');
  });
});

describe('damaged bytes', () => {
  const PROPERTY_OPTIONS = { seed: 20250310, numRuns: 40 };

  it('are refused when truncated at any length', async () => {
    const bytes = await renderPdf([PAGE, PAGE]);
    const lengths = fc.integer({ min: 0, max: bytes.length - '%%EOF'.length });

    await fc.assert(
      fc.asyncProperty(lengths, async (length) => {
        await expect(extractTextPages(bytes.slice(0, length))).rejects.toMatchObject({
          code: 'corruptFile',
        });
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('are refused when random between a PDF header and an end marker', async () => {
    await fc.assert(
      fc.asyncProperty(fc.uint8Array({ maxLength: 2000, size: 'max' }), async (body) => {
        const bytes = Buffer.concat([Buffer.from('%PDF-1.7\n'), body, Buffer.from('\n%%EOF')]);

        await expect(extractTextPages(bytes)).rejects.toMatchObject({ code: 'corruptFile' });
      }),
      PROPERTY_OPTIONS,
    );
  });
});
