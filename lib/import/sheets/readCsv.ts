import Papa from 'papaparse';

import { ImportError } from '@/lib/import/errors';

import { assertRowLimit, hasValue, MAX_HEADER_ROW_COUNT, toTextCell, type Grid } from './grid';

const DELIMITERS = [';', ',', '\t', '|'];

/**
 * Expo's `TextDecoder` supports only UTF-8. Figures and tickers are ASCII and labels tolerate U+FFFD,
 * so Windows-1252 needs nothing more, and UTF-16 only the removal of its byte-order mark and NULs.
 */
function decodeText(bytes: Uint8Array): string {
  return new TextDecoder()
    .decode(bytes)
    .replace(/^\uFFFD+|\0/g, '')
    .replace(/\r\n?/g, '\n');
}

/** Papa's own detection is misled by title rows and decimal commas; the widest row is not. */
function findDelimiter(text: string): string | undefined {
  const columnCounts = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, {
      delimiter,
      preview: MAX_HEADER_ROW_COUNT,
      fastMode: true,
    });
    return Math.max(0, ...data.map((fields) => fields.length));
  });
  return DELIMITERS[columnCounts.indexOf(Math.max(...columnCounts))];
}

/** Every cell stays text, because its meaning depends on the column and on the other rows. */
export function readCsv(bytes: Uint8Array): Grid {
  const text = decodeText(bytes);
  const { data, errors } = Papa.parse<string[]>(text, { delimiter: findDelimiter(text) });

  // An unclosed quote joins all later rows into one field.
  const quoteError = errors.find((error) => error.code === 'MissingQuotes');
  if (quoteError) {
    throw new ImportError('malformedRow', { row: (quoteError.row ?? 0) + 1 }, quoteError.message);
  }

  const rows = data
    .map((fields, rowIndex) => ({ rowNumber: rowIndex + 1, cells: fields.map(toTextCell) }))
    .filter(hasValue);
  assertRowLimit(rows.length - MAX_HEADER_ROW_COUNT);
  return { rows, isCsv: true, uses1904Epoch: false };
}
