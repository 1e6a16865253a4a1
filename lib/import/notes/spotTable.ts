import type { TextItem } from '../pdf/types';
import { findLabel } from './labels';
import { NoteError } from './NoteError';
import type { NotePage } from './notePages';
import { AMOUNT, INTEGER, PRICE } from './printedValues';
import { findNearestRow, joinText, splitWords, type TextRow } from './textRows';

const COLUMN_TOLERANCE = 8;
/** A cell can be printed this far from the baseline of its row. */
const MAX_CELL_OFFSET = 4;
const MAX_WRAPPED_LINE_DISTANCE = 11;

/** The venue can touch the side (`B3 RV LISTADOC`). */
const KNOWN_VENUE_AND_SIDE = /^(.{0,12}(?:BOVESPA|LISTADO)) ?([CV]) /i;
const OTHER_VENUE_AND_SIDE = /^(.{1,24}?) ([CV]) /;
const FIGURES = new RegExp(
  String.raw` (${INTEGER}) (?:R\$ )?(${PRICE}) (?:([CD]) )?(?:R\$ )?(${AMOUNT}) ?([CD])?$`,
);
const ANY_AMOUNT = new RegExp(AMOUNT);
/** `CI`, a fund's specification, is also a valid combination of flags. */
const FLAGS = /^(?!CI$)[#@*28ABCDFHILPTXY]+$/;

interface SpotColumns {
  marketLeft: number;
  securityLeft: number;
  flagsLeft: number;
}

/** The cells of one row of the trade table, as printed. */
export interface SpotRow {
  page: number;
  venue: string;
  sideMark: string;
  /** Market, term and security. */
  description: string;
  flags: string;
  quantity: string;
  price: string;
  amount: string;
  directionMark: string | null;
}

function readColumns(tableHeader: TextRow): SpotColumns {
  const getLeft = (label: RegExp) => findLabel(tableHeader, label)?.left ?? Infinity;
  return {
    marketLeft: getLeft(/tipo(?:de)?mercado/) - COLUMN_TOLERANCE,
    securityLeft: getLeft(/especificacao/) - COLUMN_TOLERANCE,
    flagsLeft: getLeft(/obs|quantidade|qtd/) - COLUMN_TOLERANCE,
  };
}

function isTradeRow({ text }: TextRow): boolean {
  return KNOWN_VENUE_AND_SIDE.test(text) || (OTHER_VENUE_AND_SIDE.test(text) && FIGURES.test(text));
}

function isWrappedText({ items, text }: TextRow, columns: SpotColumns): boolean {
  const isInTextColumns = ({ left }: TextItem) =>
    left >= columns.marketLeft && left < columns.flagsLeft;
  return items.every(isInTextColumns) && !ANY_AMOUNT.test(text);
}

/** Orders the lines of a wrapped market or security cell top to bottom, and cells left to right. */
function sortByCell(rows: readonly TextRow[], columns: SpotColumns): TextItem[] {
  const getCellLeft = ({ left }: TextItem) => {
    if (left < columns.marketLeft || left >= columns.flagsLeft) return left;
    return left < columns.securityLeft ? columns.marketLeft : columns.securityLeft;
  };
  return [...rows]
    .sort((first, second) => first.baseline - second.baseline)
    .flatMap(({ items }) => items)
    .sort((first, second) => getCellLeft(first) - getCellLeft(second));
}

/** Returns the items of each trade, including its wrapped text and its offset cells. */
function collectTradeItems(rows: readonly TextRow[], columns: SpotColumns): TextItem[][] {
  const tradeRows = rows.filter(isTradeRow);
  const rowsByTrade = new Map(tradeRows.map((row) => [row, [row]]));
  for (const row of rows) {
    if (rowsByTrade.has(row)) continue;
    const maxDistance = isWrappedText(row, columns) ? MAX_WRAPPED_LINE_DISTANCE : MAX_CELL_OFFSET;
    const tradeRow = findNearestRow(tradeRows, row.baseline, maxDistance);
    if (tradeRow) rowsByTrade.get(tradeRow)?.push(row);
  }
  return [...rowsByTrade.values()].map((rowGroup) => sortByCell(rowGroup, columns));
}

function countFlagWords(words: readonly TextItem[], columns: SpotColumns): number {
  const isFlagWord = ({ text, right }: TextItem) =>
    FLAGS.test(text) && (right > columns.flagsLeft || /[#@]/.test(text));
  return words.length - 1 - words.findLastIndex((word) => !isFlagWord(word));
}

function readRow(items: readonly TextItem[], columns: SpotColumns, page: number): SpotRow {
  const words = splitWords(items);
  const text = joinText(words);
  const figures = FIGURES.exec(text);
  if (!figures) throw new NoteError('unreadableNote', `No figures in row "${text}"`, page);
  const [figuresText, quantity = '', price = '', leadingMark, amount = '', trailingMark] = figures;

  const textWords = words.slice(0, -figuresText.trim().split(' ').length);
  const flagsIndex = textWords.length - countFlagWords(textWords, columns);
  const leftText = joinText(textWords.slice(0, flagsIndex));
  const start = KNOWN_VENUE_AND_SIDE.exec(leftText) ?? OTHER_VENUE_AND_SIDE.exec(leftText);
  if (!start) throw new NoteError('unreadableNote', `No side in row "${text}"`, page);
  const [startText, venue = '', sideMark = ''] = start;

  return {
    page,
    venue,
    sideMark,
    description: leftText.slice(startText.length),
    flags: joinText(textWords.slice(flagsIndex)),
    quantity,
    price,
    amount,
    directionMark: trailingMark ?? leadingMark ?? null,
  };
}

/** Reads the trade rows of a note. A page with no table header uses the previous page's columns. */
export function readSpotTable(pages: readonly NotePage[]): SpotRow[] {
  const spotRows: SpotRow[] = [];
  let columns: SpotColumns | null = null;
  for (const { tableHeader, tableRows, pageNumber } of pages) {
    if (tableHeader) columns = readColumns(tableHeader);
    if (columns === null) continue;
    for (const items of collectTradeItems(tableRows, columns)) {
      spotRows.push(readRow(items, columns, pageNumber));
    }
  }
  return spotRows;
}
