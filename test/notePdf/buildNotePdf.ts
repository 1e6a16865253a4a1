import { PageSizes, PDFDocument, StandardFonts } from '@cantoo/pdf-lib';

import { FUTURES_LAYOUTS, layOutFuturesNote } from './layOutFuturesNote';
import { layOutSpotNote } from './layOutSpotNote';
import { FONT_SIZE, getLeft } from './printedText';
import { SPOT_LAYOUTS } from './spotLayouts';
import type { NoteFixture, PlacedPage } from './types';

export type { NoteFixture } from './types';

interface RenderOptions {
  password?: string;
}

/** Returns the note's text by page, for a test that alters it before `renderPdf`. */
export function layOutNote(note: NoteFixture): PlacedPage[] {
  const { layout = 'xp' } = note;
  const pages =
    layout === 'xpFutures' || layout === 'btgFutures'
      ? layOutFuturesNote(note, FUTURES_LAYOUTS[layout])
      : layOutSpotNote(note, SPOT_LAYOUTS[layout]);
  return pages.map((page) => page.filter(({ text }) => text !== ''));
}

export async function renderPdf(pages: PlacedPage[], { password }: RenderOptions = {}) {
  const document = await PDFDocument.create({ updateMetadata: false });
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (const placedTexts of pages) {
    const page = document.addPage(PageSizes.A4);
    page.setFont(font);
    page.setFontSize(FONT_SIZE);
    for (const placedText of placedTexts) {
      page.drawText(placedText.text, {
        x: getLeft(placedText),
        y: page.getHeight() - placedText.y,
      });
    }
  }
  if (password !== undefined) document.encrypt({ userPassword: password, ownerPassword: password });
  return document.save();
}

/** Builds one PDF of brokerage notes whose printed totals agree with their lines and fees. */
export function buildNotePdf(notes: NoteFixture[], options: RenderOptions = {}) {
  return renderPdf(notes.flatMap(layOutNote), options);
}
