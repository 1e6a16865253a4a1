import type { RecordDraft } from '@/lib/domain/records';
import { createSequenceAllocator } from '@/lib/domain/trades/sequence';
import type { ParsedNote } from '@/lib/import/notes/types';

import { createDeletedLineFinder, type DeletedLineFinder } from './deletedLines';
import { type FilePlan, isBlocked, setQuestions } from './filePlan';
import { buildNoteDrafts, type NoteDrafts } from './noteDrafts';
import { inheritPortfolios } from './notePortfolios';
import type { SecurityContext } from './securities';
import { isWithinRecordLimits } from './tradeLimits';
import { createTradePool, takeManualTrades } from './tradeMatching';
import { toTradePreview } from './tradeRows';
import type { NotePreview, TradeStatus } from './types';

/** A new note, or the deleted lines of a saved one, which keep their `sequence`. */
interface UnsavedPart extends Pick<NoteDrafts, 'note' | 'rows'> {
  isSaved: boolean;
}

interface PlannedNote extends UnsavedPart {
  preview: NotePreview;
}

interface KnownNotes {
  savedKeys: ReadonlySet<string>;
  plannedKeys: Set<string>;
  findDeletedLines: DeletedLineFinder;
}

/** Fills in the plans of all PDF files and returns their drafts. */
export function planNotes(plans: readonly FilePlan[], context: SecurityContext): RecordDraft[] {
  const knownNotes: KnownNotes = {
    savedKeys: new Set(context.records.note.map(getDuplicateKey)),
    plannedKeys: new Set(),
    findDeletedLines: createDeletedLineFinder(context.records),
  };
  const notes = plans.flatMap((plan) => {
    const { content } = plan.file;
    return content?.layout === 'notes' ? planFile(plan, content.notes, knownNotes, context) : [];
  });
  if (notes.length === 0) return [];

  notes.sort((first, second) => Number(first.note.noteNumber) - Number(second.note.noteNumber));
  const allocateSequence = createSequenceAllocator(context.records.trade);
  const trades = notes.flatMap(({ rows, isSaved }) =>
    rows.map(({ draft }) =>
      isSaved ? draft : { ...draft, sequence: allocateSequence(draft.date) },
    ),
  );
  const manualTradeDrafts = replaceManualTrades(notes, context);
  const replacedTrades = [
    ...notes
      .flatMap(({ preview }) => preview.replacements)
      .flatMap(({ manualTrade, isEnabled }) => (isEnabled ? [manualTrade] : [])),
    ...context.records.trade.filter(({ source }) => source === 'b3sheet'),
  ];
  return [
    ...notes.map(({ note }) => note),
    ...inheritPortfolios(trades, replacedTrades),
    ...manualTradeDrafts,
  ];
}

/** The id of a note with no number derives from its lines. */
function getDuplicateKey({ id, brokerId, noteNumber, tradeDate }: RecordDraft<'note'>): string {
  return noteNumber === null ? id : `${brokerId} ${noteNumber} ${tradeDate}`;
}

/** Adds the keys of the notes that it returns to `knownNotes.plannedKeys`. */
function planFile(
  plan: FilePlan,
  parsedNotes: readonly ParsedNote[],
  knownNotes: KnownNotes,
  context: SecurityContext,
): PlannedNote[] {
  const validNotes = parsedNotes.flatMap((parsedNote) => {
    const drafts = buildNoteDrafts(parsedNote, context);
    if (drafts.rows.every(({ draft }) => isWithinRecordLimits(draft))) return [drafts];
    plan.preview.failures.push({ code: 'unreadableNote', page: parsedNote.pages[0] });
    return [];
  });
  const unsavedRows = validNotes.flatMap(
    (drafts) => selectUnsavedPart(drafts, knownNotes)?.rows ?? [],
  );
  setQuestions(
    plan,
    unsavedRows.flatMap(({ security }) => security.questions),
  );

  const status = isBlocked(plan) ? 'blocked' : 'new';
  return validNotes.flatMap((drafts) => {
    const unsavedPart = selectUnsavedPart(drafts, knownNotes);
    const preview = toNotePreview(drafts, unsavedPart, status);
    plan.preview.notes.push(preview);
    if (unsavedPart === null || status === 'blocked') return [];
    knownNotes.plannedKeys.add(getDuplicateKey(drafts.note));
    return [{ ...unsavedPart, preview }];
  });
}

/** Returns null for a duplicate. */
function selectUnsavedPart(drafts: NoteDrafts, knownNotes: KnownNotes): UnsavedPart | null {
  const key = getDuplicateKey(drafts.note);
  if (knownNotes.plannedKeys.has(key)) return null;
  if (!knownNotes.savedKeys.has(key)) return { ...drafts, isSaved: false };
  const deletedLines = knownNotes.findDeletedLines(drafts);
  return deletedLines && { ...deletedLines, isSaved: true };
}

function toNotePreview(
  { note, rows, skippedLines, unallocatedFees }: NoteDrafts,
  unsavedPart: UnsavedPart | null,
  statusIfUnsaved: TradeStatus,
): NotePreview {
  const unsavedIds = new Set(unsavedPart?.rows.map(({ draft }) => draft.id));
  return {
    note,
    isDuplicate: unsavedPart === null,
    trades: rows.map((row) =>
      toTradePreview(row, unsavedIds.has(row.draft.id) ? statusIfUnsaved : 'duplicate'),
    ),
    skippedLines,
    unallocatedFees,
    replacements: [],
  };
}

function replaceManualTrades(
  plannedNotes: readonly PlannedNote[],
  { records, answers }: SecurityContext,
): RecordDraft<'trade'>[] {
  const noteIds = new Set(records.note.map(({ id }) => id));
  const pool = createTradePool(
    records.trade.filter(
      ({ source, replacedByNoteId }) => source === 'manual' && !noteIds.has(replacedByNoteId ?? ''),
    ),
  );

  return plannedNotes.flatMap(({ note, rows, preview }) => {
    const lines = rows.map(({ draft }) => draft);
    preview.replacements = takeManualTrades(pool, lines).map((manualTrade) => ({
      manualTrade,
      isEnabled: !answers.keptTradeIds.includes(manualTrade.id),
    }));
    return preview.replacements.flatMap(({ manualTrade, isEnabled }) => {
      const replacedByNoteId = isEnabled ? note.id : null;
      const isUnchanged = replacedByNoteId === manualTrade.replacedByNoteId;
      return isUnchanged ? [] : [{ ...manualTrade, replacedByNoteId }];
    });
  });
}
