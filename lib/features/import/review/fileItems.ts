import type { FilePreview, NotePreview, TradePreview } from '@/lib/import/preview/types';
import { SKIP_REASONS } from '@/lib/import/sheets/types';

import { collapseRows, createCard, createItems } from './itemGroups';
import type { ExpandedKeys, ItemContent, ReviewItem } from './itemTypes';

function toTradeRows(trades: readonly TradePreview[], hasDate: boolean): ItemContent[] {
  return trades.map((trade) => ({ type: 'trade', trade, hasDate }));
}

function buildNoteCard(
  { note, trades, skippedLines, unallocatedFees }: NotePreview,
  key: string,
  expandedKeys: ExpandedKeys,
): ReviewItem[] {
  return createCard(key, [
    { type: 'noteHeader', note },
    ...collapseRows(key, toTradeRows(trades, false), expandedKeys),
    ...skippedLines.map((line) => ({ type: 'skippedLine', line }) as const),
    { type: 'noteTotals', note, hasUnallocatedFees: unallocatedFees > 0 },
  ]);
}

function listSkippedRows(
  file: FilePreview,
  key: string,
  expandedKeys: ExpandedKeys,
): ItemContent[] {
  return SKIP_REASONS.flatMap((reason): ItemContent[] => {
    const rows = file.skippedRows.filter((row) => row.reason === reason);
    if (rows.length === 0) return [];
    const groupKey = `${key}/${reason}`;
    const isExpanded = expandedKeys.has(groupKey);
    return [
      { type: 'skipReason', groupKey, reason, rowCount: rows.length, isExpanded },
      ...(isExpanded ? rows : []).map((row) => ({ type: 'skippedRow', row }) as const),
    ];
  });
}

function buildFileCards(file: FilePreview, key: string, expandedKeys: ExpandedKeys): ReviewItem[] {
  if (file.restore) return createCard(key, [{ type: 'restore', restore: file.restore }]);
  if (file.layout === 'notes') {
    return file.notes.flatMap((note, index) =>
      buildNoteCard(note, `${key}/${index}`, expandedKeys),
    );
  }
  // A spreadsheet with a failure imports no row.
  if (file.failures.length > 0) return [];
  return createCard(key, [
    { type: 'sheetHeader', file },
    ...collapseRows(key, toTradeRows(file.sheetTrades, true), expandedKeys),
    ...listSkippedRows(file, key, expandedKeys),
  ]);
}

/** The file's name and its cards, or nothing when no part of it was read. */
export function buildFileItems(
  file: FilePreview,
  fileIndex: number,
  expandedKeys: ExpandedKeys,
): ReviewItem[] {
  const cards = buildFileCards(file, `file/${fileIndex}`, expandedKeys);
  if (cards.length === 0) return [];
  return createItems(`fileName/${fileIndex}`, [{ type: 'fileName', file }]).concat(cards);
}
