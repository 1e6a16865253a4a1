import { readNotePdf } from '@/lib/import/notes/readNotePdf';

import { layOutNote, renderPdf } from './buildNotePdf';
import type { LineFixture, NoteFixture, PlacedPage } from './types';

/** Defaults to a purchase of 100 PETROBRAS PN at R$ 10.00. */
export function buildLine(overrides: Partial<LineFixture> = {}): LineFixture {
  return {
    side: 'buy',
    security: 'PETROBRAS  PN N2',
    quantity: 100,
    unitPrice: 1000,
    ...overrides,
  };
}

export function buildLines(lineCount: number) {
  return Array.from({ length: lineCount }, () => buildLine());
}

/** Replaces `searchValue` in every text of `pages`. */
export function replaceText(
  pages: PlacedPage[],
  searchValue: string | RegExp,
  replacement: string,
) {
  return pages.map((page) =>
    page.map((item) => ({ ...item, text: item.text.replace(searchValue, replacement) })),
  );
}

/** Renders `pages` to a PDF and reads it as the app does. */
export async function readPages(pages: PlacedPage[]) {
  const { notes, errors } = await readNotePdf(await renderPdf(pages));
  return { notes, failures: errors.map((error) => error.toFailure()) };
}

/** Returns the only note of `pages`, and throws unless there is exactly one and no error. */
export async function readOnlyNote(pages: PlacedPage[]) {
  const { notes, errors } = await readNotePdf(await renderPdf(pages));
  if (errors[0]) throw errors[0];
  if (!notes[0] || notes.length > 1) throw new Error(`Expected 1 note, read ${notes.length}`);
  return notes[0];
}

export function readGeneratedNote(note: NoteFixture) {
  return readOnlyNote(layOutNote(note));
}
