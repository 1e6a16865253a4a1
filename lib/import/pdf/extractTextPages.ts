import type { PDFDocumentProxy } from 'pdfjs-dist';

import { ImportError, throwIfCancelled } from '../errors';
import { loadPdfjs } from './loadPdfjs';
import type { PdfReadOptions, TextItem, TextPage } from './types';

const MAX_PAGE_COUNT = 500;

const END_OF_FILE_MARKER = '%%EOF';
const END_OF_FILE_SEARCH_BYTE_COUNT = 4096;
/** Text that rises or falls more than this per point of advance is a watermark or a margin note. */
const MAX_TEXT_SLOPE = 0.1;
/** A delay that users still perceive as immediate. Each yield can cost a frame. */
const YIELD_INTERVAL_MS = 50;

/** pdf.js repairs a truncated file by omitting its lost pages, so the marker is checked here. */
function hasEndOfFileMarker(bytes: Uint8Array): boolean {
  let endIndex = bytes.length;
  while (bytes[endIndex - 1] === 0) endIndex -= 1;
  const tail = bytes.subarray(Math.max(0, endIndex - END_OF_FILE_SEARCH_BYTE_COUNT), endIndex);
  return new TextDecoder().decode(tail).includes(END_OF_FILE_MARKER);
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

async function extractPage(document: PDFDocumentProxy, pageNumber: number): Promise<TextPage> {
  const page = await document.getPage(pageNumber);
  const viewport = page.getViewport({ scale: 1 });
  const content = await page.getTextContent();
  page.cleanup();

  const items: TextItem[] = [];
  for (const item of content.items) {
    if (!('str' in item) || item.str.trim() === '') continue;
    const [advanceX, advanceY, , , x, y] = item.transform;
    const [left, baseline] = viewport.convertToViewportPoint(x, y);
    const [nextLeft, nextBaseline] = viewport.convertToViewportPoint(x + advanceX, y + advanceY);
    if (Math.abs(nextBaseline - baseline) > (nextLeft - left) * MAX_TEXT_SLOPE) continue;
    items.push({ text: item.str.trim(), left, right: left + item.width, baseline });
  }
  return { pageNumber, items };
}

async function extractPages(
  document: PDFDocumentProxy,
  { signal, onProgress }: PdfReadOptions,
): Promise<TextPage[]> {
  const pageCount = document.numPages;
  if (pageCount > MAX_PAGE_COUNT) throw new ImportError('tooManyPages', { limit: MAX_PAGE_COUNT });

  const pages: TextPage[] = [];
  let lastYieldTime = performance.now();
  for (let pageNumber = 1; pageNumber <= pageCount; pageNumber += 1) {
    pages.push(await extractPage(document, pageNumber));
    onProgress?.({ page: pageNumber, pageCount });
    // pdf.js blocks the JavaScript thread, which must render the progress and handle a cancel.
    if (performance.now() - lastYieldTime >= YIELD_INTERVAL_MS) {
      await yieldToEventLoop();
      lastYieldTime = performance.now();
    }
    throwIfCancelled(signal);
  }
  if (pages.every((page) => page.items.length === 0)) throw new ImportError('scannedPdf');
  return pages;
}

function toImportError(error: unknown, password: string | undefined): ImportError {
  if (error instanceof ImportError) return error;
  if (error instanceof Object && 'name' in error && error.name === 'PasswordException') {
    return new ImportError(password ? 'wrongPassword' : 'passwordRequired');
  }
  return new ImportError('corruptFile', {}, String(error));
}

/** Returns the positioned text of every page, or throws an `ImportError` for the whole file. */
export async function extractTextPages(
  bytes: Uint8Array,
  options: PdfReadOptions = {},
): Promise<TextPage[]> {
  throwIfCancelled(options.signal);
  if (!hasEndOfFileMarker(bytes)) {
    throw new ImportError('corruptFile', {}, `${END_OF_FILE_MARKER} is missing`);
  }

  const pdfjs = await loadPdfjs();
  const loadingTask = pdfjs.getDocument({
    // pdf.js detaches the buffer, and the caller needs `bytes` for another password attempt.
    data: new Uint8Array(bytes),
    password: options.password,
    isEvalSupported: false,
    disableFontFace: true,
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  });
  try {
    return await extractPages(await loadingTask.promise, options);
  } catch (error) {
    throw toImportError(error, options.password);
  } finally {
    await loadingTask.destroy();
  }
}
