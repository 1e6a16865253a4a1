import type { TextPage } from '../pdf/types';
import { readPageHeader, type PageHeader } from './pageHeader';
import { AMOUNT } from './printedValues';
import { groupRows, type TextRow } from './textRows';
import type { NoteLayout } from './types';

export const TRADE_SUMMARY_TITLE = /resumod(?:os|e)negocios/;
export const FINANCIAL_SUMMARY_TITLE = /resumofinanceiro/;
const FUTURES_SUMMARY_START = /vendadisponivel|valordosnegocios/;
export const SPOT_NET_AMOUNT_LABEL = /liquido(?:ab)?para/;
export const FUTURES_NET_AMOUNT_LABEL = /totalliquidodanota/;

const SPOT_TABLE_HEADER = /cv.*especificacao.*(?:quantidade|qtd)/;
const FUTURES_TABLE_HEADER = /cvmercadoria.*(?:quantidade|qtd)/;
const SUMMARY_STARTS = [TRADE_SUMMARY_TITLE, FINANCIAL_SUMMARY_TITLE, FUTURES_SUMMARY_START];
const NET_AMOUNT_LABELS = [SPOT_NET_AMOUNT_LABEL, FUTURES_NET_AMOUNT_LABEL];
const CONTINUATION_MARK = /continua(?![a-z]{2})/;
const ANY_AMOUNT = new RegExp(String.raw`${AMOUNT}(?!\d| ?%)`);

/** A page divided into its header, its trade table and its summary. Any of them can be absent. */
export interface NotePage {
  pageNumber: number;
  header: PageHeader | null;
  layout: NoteLayout | null;
  tableHeader: TextRow | null;
  /** The rows below the table header, or from the top of the page, down to the summary. */
  tableRows: TextRow[];
  summaryRows: TextRow[];
  isLastOfNote: boolean;
}

function matchesAny({ key }: TextRow, patterns: readonly RegExp[]): boolean {
  return patterns.some((pattern) => pattern.test(key));
}

function getLayout(firstRow: TextRow | undefined): NoteLayout | null {
  if (!firstRow) return null;
  return matchesAny(firstRow, [FUTURES_TABLE_HEADER, FUTURES_SUMMARY_START]) ? 'futures' : 'spot';
}

export function dividePage({ pageNumber, items }: TextPage): NotePage {
  const rows = groupRows(items);
  const summaryIndex = rows.findIndex((row) => matchesAny(row, SUMMARY_STARTS));
  const upperRows = summaryIndex < 0 ? rows : rows.slice(0, summaryIndex);
  const summaryRows = rows.slice(upperRows.length);
  const tableHeaderIndex = upperRows.findIndex((row) =>
    matchesAny(row, [SPOT_TABLE_HEADER, FUTURES_TABLE_HEADER]),
  );
  const tableHeader = upperRows[tableHeaderIndex];

  return {
    pageNumber,
    header: readPageHeader(tableHeader ? upperRows.slice(0, tableHeaderIndex) : upperRows),
    layout: getLayout(tableHeader ?? summaryRows[0]),
    tableHeader: tableHeader ?? null,
    tableRows: upperRows.slice(tableHeaderIndex + 1),
    summaryRows,
    isLastOfNote:
      rows.some((row) => matchesAny(row, NET_AMOUNT_LABELS)) &&
      !summaryRows.some(({ key }) => CONTINUATION_MARK.test(key)),
  };
}

/** True for a page to which only a note's legend or legal footer overflowed. */
function isFooterPage(page: NotePage): boolean {
  return page.layout === null && !page.tableRows.some(({ text }) => ANY_AMOUNT.test(text));
}

function continuesNote(notePages: readonly NotePage[], page: NotePage): boolean {
  const noteLayout = notePages.find(({ layout }) => layout !== null)?.layout;
  const noteHeader = notePages.findLast(({ header }) => header !== null)?.header;
  if (!noteLayout || !noteHeader || (page.layout ?? noteLayout) !== noteLayout) return false;

  const isOpen = !notePages.some(({ isLastOfNote }) => isLastOfNote);
  if (page.header === null) return isOpen || isFooterPage(page);

  const { noteNumber, tradeDate, brokerCnpj, sheetNumber } = page.header;
  const isSameNote =
    noteNumber === noteHeader.noteNumber &&
    tradeDate === noteHeader.tradeDate &&
    (brokerCnpj === null || brokerCnpj === noteHeader.brokerCnpj);
  const isLaterSheet = (sheetNumber ?? 0) > (noteHeader.sheetNumber ?? Infinity);
  return isSameNote && (isOpen || isLaterSheet || isFooterPage(page));
}

/** Partitions consecutive pages by note. A page that belongs to no note is a group of its own. */
export function groupPagesByNote(pages: readonly NotePage[]): NotePage[][] {
  const groups: NotePage[][] = [];
  for (const page of pages) {
    const group = groups.at(-1);
    if (group && continuesNote(group, page)) group.push(page);
    else groups.push([page]);
  }
  return groups;
}
