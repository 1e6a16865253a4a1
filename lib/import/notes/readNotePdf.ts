import { extractTextPages } from '../pdf/extractTextPages';
import type { PdfReadOptions } from '../pdf/types';
import { parseNotes, type NoteReadResult } from './parseNotes';

/**
 * Reads every brokerage note of a PDF. A failure of the whole file throws an `ImportError`; an
 * unreadable note is returned in `errors` beside the readable ones.
 */
export async function readNotePdf(
  bytes: Uint8Array,
  options: PdfReadOptions = {},
): Promise<NoteReadResult> {
  return parseNotes(await extractTextPages(bytes, options));
}
