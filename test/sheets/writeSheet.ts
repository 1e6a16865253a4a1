import Papa from 'papaparse';
import { utils, write } from 'xlsx';

export type SheetCell = string | number | null;

export interface SheetOptions {
  format?: 'xlsx' | 'xls' | 'ods' | 'csv';
  /** CSV only, as are `decimalMark` and `encoding`. The defaults are Brazilian Excel's. */
  delimiter?: string;
  decimalMark?: ',' | '.';
  encoding?: 'utf8' | 'latin1' | 'utf16le';
}

export function writeWorkbook(
  cellsBySheetName: Record<string, SheetCell[][]>,
  bookType: 'xlsx' | 'xls' | 'ods' = 'xlsx',
) {
  const workbook = utils.book_new();
  for (const [sheetName, cells] of Object.entries(cellsBySheetName)) {
    utils.book_append_sheet(workbook, utils.aoa_to_sheet(cells), sheetName);
  }
  return new Uint8Array(
    write(workbook, { type: 'array', bookType, bookSST: true, compression: true }),
  );
}

function writeCsv(cells: SheetCell[][], options: SheetOptions) {
  const { delimiter = ';', decimalMark = ',', encoding = 'utf8' } = options;
  const formatCell = (cell: SheetCell) =>
    typeof cell === 'number' ? String(cell).replace('.', decimalMark) : cell;
  const text = Papa.unparse(
    cells.map((row) => row.map(formatCell)),
    { delimiter },
  );
  const byteOrderMark = encoding === 'latin1' ? '' : '\uFEFF';
  return new Uint8Array(Buffer.from(byteOrderMark + text, encoding));
}

export function writeSheet(cells: SheetCell[][], options: SheetOptions = {}, name = 'Planilha1') {
  return options.format === 'csv'
    ? writeCsv(cells, options)
    : writeWorkbook({ [name]: cells }, options.format);
}
