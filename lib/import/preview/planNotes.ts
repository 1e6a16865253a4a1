import type { RecordDraft } from '@/lib/domain/records';
import { createSequenceAllocator } from '@/lib/domain/sequence';
import type { ParsedNote } from '@/lib/import/notes/types';

import { type FilePlan, isBlocked, setQuestions } from './filePlan';
import { buildNoteDrafts, type NoteDrafts } from './noteDrafts';
import type { SecurityContext } from './securities';
import { isWithinRecordLimits } from './tradeLimits';
import { createTradePool, takeTypedTrades } from './tradeMatching';
import { toTradePreview } from './tradeRows';
import type { NotePreview, TradeStatus } from './types';

interface NewNote extends NoteDrafts {
  preview: NotePreview;
}

/** Fills in the plans of all PDF files and returns their drafts. */
export function planNotes(plans: readonly FilePlan[], context: SecurityContext): RecordDraft[] {
  const knownKeys = new Set(context.records.note.map(getDuplicateKey));
  const newNotes = plans.flatMap((plan) => {
    const { content } = plan.file;
    return content?.layout === 'notes' ? planFile(plan, content.notes, knownKeys, context) : [];
  });
  if (newNotes.length === 0) return [];

  newNotes.sort((first, second) => Number(first.note.noteNumber) - Number(second.note.noteNumber));
  const allocateSequence = createSequenceAllocator(context.records.trade);
  const trades = newNotes
    .flatMap(({ rows }) => rows)
    .map(({ draft }) => ({ ...draft, sequence: allocateSequence(draft.date) }));
  return [...newNotes.map(({ note }) => note), ...trades, ...replaceTypedTrades(newNotes, context)];
}

/** The id of a note with no number derives from its lines. */
function getDuplicateKey({ id, brokerId, noteNumber, tradeDate }: RecordDraft<'note'>): string {
  return noteNumber === null ? id : `${brokerId} ${noteNumber} ${tradeDate}`;
}

/** Adds the keys of the notes that it returns to `knownKeys`. */
function planFile(
  plan: FilePlan,
  parsedNotes: readonly ParsedNote[],
  knownKeys: Set<string>,
  context: SecurityContext,
): NewNote[] {
  const validNotes = parsedNotes.flatMap((parsedNote) => {
    const drafts = buildNoteDrafts(parsedNote, context);
    if (drafts.rows.every(({ draft }) => isWithinRecordLimits(draft))) return [drafts];
    plan.preview.failures.push({ code: 'unreadableNote', page: parsedNote.pages[0] });
    return [];
  });
  const unsavedNotes = validNotes.filter(({ note }) => !knownKeys.has(getDuplicateKey(note)));
  const unsavedRows = unsavedNotes.flatMap(({ rows }) => rows);
  setQuestions(
    plan,
    unsavedRows.flatMap(({ security }) => security.questions),
  );

  const newNotes: NewNote[] = [];
  for (const drafts of validNotes) {
    const key = getDuplicateKey(drafts.note);
    const statusIfUnsaved = isBlocked(plan) ? 'blocked' : 'new';
    const status = knownKeys.has(key) ? 'duplicate' : statusIfUnsaved;
    const preview = toNotePreview(drafts, status);
    plan.preview.notes.push(preview);
    if (status === 'new') {
      knownKeys.add(key);
      newNotes.push({ ...drafts, preview });
    }
  }
  return newNotes;
}

function toNotePreview({ note, rows, skippedLines }: NoteDrafts, status: TradeStatus): NotePreview {
  const trades = rows.map((row) => toTradePreview(row, status));
  const unallocatedFees = rows.length === 0 ? note.fees : 0;
  return {
    note,
    isDuplicate: status === 'duplicate',
    trades,
    skippedLines,
    unallocatedFees,
    replacements: [],
  };
}

function replaceTypedTrades(
  newNotes: readonly NewNote[],
  { records, answers }: SecurityContext,
): RecordDraft<'trade'>[] {
  const noteIds = new Set(records.note.map(({ id }) => id));
  const pool = createTradePool(
    records.trade.filter(
      ({ source, replacedByNoteId }) => source === 'manual' && !noteIds.has(replacedByNoteId ?? ''),
    ),
  );

  return newNotes.flatMap(({ note, rows, preview }) => {
    const lines = rows.map(({ draft }) => draft);
    preview.replacements = takeTypedTrades(pool, lines).map((typedTrade) => ({
      typedTrade,
      isEnabled: !answers.keptTradeIds.includes(typedTrade.id),
    }));
    return preview.replacements.flatMap(({ typedTrade, isEnabled }) => {
      const replacedByNoteId = isEnabled ? note.id : null;
      const isUnchanged = replacedByNoteId === typedTrade.replacedByNoteId;
      return isUnchanged ? [] : [{ ...typedTrade, replacedByNoteId }];
    });
  });
}
