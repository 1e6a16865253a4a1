import type { TextItem } from '../pdf/types';
import { findFirstLabel } from './labels';
import { FINANCIAL_SUMMARY_TITLE, TRADE_SUMMARY_TITLE, type NotePage } from './notePages';
import { SIGNED_AMOUNT } from './printedValues';
import { createRow, findNearestRow, groupRows, splitWords, type TextRow } from './textRows';

export const NET_OPERATIONS_LABEL = /valorliquidodasoperacoes/;

const BOX_EDGE_TOLERANCE = 2;
const MAX_AMOUNT_OFFSET = 5;
const UNLABELLED_VALUE = new RegExp(
  String.raw`^(?:[\d/]{10} ?)?(?:${SIGNED_AMOUNT} ?)*[ |]*[CD]?$`,
);

export interface SummaryBoxes {
  /** `Resumo dos Negócios` and `Especificações diversas`. */
  leftRows: TextRow[];
  /** `Resumo Financeiro`. */
  rightRows: TextRow[];
}

/** Groups a box's items into rows, joining an amount off the baseline to the nearest label. */
function groupBoxRows(items: readonly TextItem[]): TextRow[] {
  const rows = groupRows(items);
  const labelledRows = rows.filter(({ text }) => !UNLABELLED_VALUE.test(text));
  if (labelledRows.length === rows.length) return rows;

  const itemsByRow = new Map(labelledRows.map((row) => [row, [...row.items]]));
  for (const row of rows) {
    if (itemsByRow.has(row)) continue;
    const labelledRow = findNearestRow(labelledRows, row.baseline, MAX_AMOUNT_OFFSET);
    if (labelledRow) itemsByRow.get(labelledRow)?.push(...row.items);
  }
  return [...itemsByRow].map(([row, rowItems]) => createRow(row.baseline, rowItems));
}

function splitBoxes(rows: readonly TextRow[], boundary: number): SummaryBoxes {
  const leftItems: TextItem[] = [];
  const rightItems: TextItem[] = [];
  for (const row of rows) {
    for (const item of row.items) {
      const crossesBoundary = item.left < boundary && item.right > boundary;
      for (const part of crossesBoundary ? splitWords([item]) : [item]) {
        const center = (part.left + part.right) / 2;
        (center < boundary ? leftItems : rightItems).push(part);
      }
    }
  }
  return { leftRows: groupBoxRows(leftItems), rightRows: groupBoxRows(rightItems) };
}

/**
 * Returns the rows of the note's last summary, which can overflow to later pages. Earlier pages
 * print the same labels without totals. The boxes share baselines, so they are split first.
 */
export function readSummaryBoxes(pages: readonly NotePage[]): SummaryBoxes {
  const startIndex = pages.findLastIndex(({ summaryRows }) =>
    summaryRows.some(({ key }) => TRADE_SUMMARY_TITLE.test(key)),
  );
  const rowsByPage = pages
    .slice(startIndex)
    .map((page, index) =>
      index === 0 ? page.summaryRows : [...page.tableRows, ...page.summaryRows],
    );

  const rightBoxLefts = [FINANCIAL_SUMMARY_TITLE, NET_OPERATIONS_LABEL].map(
    (label) => findFirstLabel(rowsByPage.flat(), label)?.left ?? Infinity,
  );
  const boundary = Math.min(...rightBoxLefts) - BOX_EDGE_TOLERANCE;
  const boxes = rowsByPage.map((rows) => splitBoxes(rows, boundary));
  return {
    leftRows: boxes.flatMap(({ leftRows }) => leftRows),
    rightRows: boxes.flatMap(({ rightRows }) => rightRows),
  };
}
