import type { RecordDraft, RecordSet, Trade } from '@/lib/domain/records';

import type { NoteDrafts } from './noteDrafts';
import type { TradeRow } from './tradeRows';

/** Takes a note that is already saved and returns the part of it that the user deleted, if any. */
export type DeletedLineFinder = (drafts: NoteDrafts) => Pick<NoteDrafts, 'note' | 'rows'> | null;

function isUnedited(trade: Trade, draft: RecordDraft<'trade'>): boolean {
  const fields = ['ticker', 'side', 'quantity', 'amount', 'fees'] as const;
  return fields.every((field) => trade[field] === draft[field]);
}

export function createDeletedLineFinder(records: RecordSet): DeletedLineFinder {
  const notesById = new Map(records.note.map((note) => [note.id, note]));
  const noteTrades = records.trade.filter(({ noteId }) => noteId !== null);
  const tradesById = new Map(noteTrades.map((trade) => [trade.id, trade]));

  /**
   * A note's trades have consecutive sequences, and their order decides day-trade matching. Returns
   * null when no line is saved as printed, since another edition of the note can list other lines.
   */
  function findFirstSequence(rows: readonly TradeRow[]): number | null {
    for (const [index, { draft }] of rows.entries()) {
      const trade = tradesById.get(draft.id);
      if (trade && isUnedited(trade, draft)) return Math.max(0, trade.sequence - index);
    }
    return null;
  }

  return ({ note, rows }) => {
    const savedNote = notesById.get(note.id);
    const firstSequence = findFirstSequence(rows);
    if (savedNote === undefined || firstSequence === null) return null;

    const deletedRows = rows
      .map((row, index) => ({ ...row, draft: { ...row.draft, sequence: firstSequence + index } }))
      .filter(({ draft }) => !tradesById.has(draft.id));
    if (deletedRows.length === 0) return null;
    const { importId, importedAt } = savedNote;
    return { note: { ...note, importId, importedAt }, rows: deletedRows };
  };
}
