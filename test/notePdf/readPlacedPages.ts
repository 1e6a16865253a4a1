import { parseNotes } from '@/lib/import/notes/parseNotes';

import { getLeft, measureText } from './printedText';
import type { PlacedPage, PlacedText } from './types';

function toTextItem(placedText: PlacedText) {
  const left = getLeft(placedText);
  const { text, y } = placedText;
  return { text, left, right: left + measureText(text), baseline: y };
}

/** Parses laid-out pages without rendering a PDF, for tests that run many variants. */
export function readPlacedPages(pages: PlacedPage[]) {
  const { notes, errors } = parseNotes(
    pages.map((page, index) => ({ pageNumber: index + 1, items: page.map(toTextItem) })),
  );
  return { notes, failures: errors.map((error) => error.toFailure()) };
}
