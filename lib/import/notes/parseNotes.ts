import { ImportError } from '../errors';
import type { TextPage } from '../pdf/types';
import { readFuturesNote } from './futuresNote';
import { NoteError } from './NoteError';
import { dividePage, groupPagesByNote, type NotePage } from './notePages';
import { readSpotNote } from './spotNote';
import type { NoteLayout, NoteLine, ParsedNote, SkippedNoteLine } from './types';

export interface NoteReadResult {
  notes: ParsedNote[];
  /** One for each note or page that could not be read, in page order. */
  errors: ImportError[];
}

function readNote(pages: readonly NotePage[], layout: NoteLayout): ParsedNote {
  const header = pages[0]?.header;
  if (!header?.tradeDate) throw new NoteError('unreadableNote', 'The trade date is missing');
  const body = layout === 'futures' ? readFuturesNote(pages) : readSpotNote(pages);
  if (body.settlementDate !== null && body.settlementDate < header.tradeDate) {
    const reason = `Trade date ${header.tradeDate} is after settlement ${body.settlementDate}`;
    throw new NoteError('unreadableNote', reason);
  }

  const lines: NoteLine[] = [];
  const skippedLines: SkippedNoteLine[] = [];
  for (const { skipReason, ...line } of body.lines) {
    const { page, securityText, amount } = line;
    if (skipReason === null) lines.push(line);
    else skippedLines.push({ page, reason: skipReason, securityText, amount: amount ?? 0 });
  }
  return {
    ...body,
    brokerCnpj: header.brokerCnpj,
    brokerName: header.brokerName,
    noteNumber: header.noteNumber,
    tradeDate: header.tradeDate,
    pages: pages.map(({ pageNumber }) => pageNumber),
    lines,
    skippedLines,
  };
}

function readPageGroup(pages: readonly NotePage[]): ParsedNote | ImportError {
  const page = pages[0]?.pageNumber;
  const layout = pages[0]?.layout;
  if (!layout) return new ImportError('unknownLayout', { page });
  try {
    return readNote(pages, layout);
  } catch (error) {
    if (!(error instanceof NoteError)) throw error;
    return new ImportError(error.code, { page: error.page ?? page, layout }, error.message);
  }
}

/** Parses every note of a PDF's text. Throws `unknownLayout` when no page is part of a note. */
export function parseNotes(textPages: readonly TextPage[]): NoteReadResult {
  const pages = textPages.filter(({ items }) => items.length > 0).map(dividePage);
  if (pages.every(({ layout }) => layout === null)) throw new ImportError('unknownLayout');

  const notes: ParsedNote[] = [];
  const errors = textPages
    .filter(({ items }) => items.length === 0)
    .map(({ pageNumber }) => new ImportError('scannedPdf', { page: pageNumber }));
  for (const result of groupPagesByNote(pages).map(readPageGroup)) {
    if (result instanceof ImportError) errors.push(result);
    else notes.push(result);
  }
  errors.sort((first, second) => (first.details.page ?? 0) - (second.details.page ?? 0));
  return { notes, errors };
}
