import type { Note, RecordDraft, RecordSet, Trade } from '../records';
import { toTombstone } from '../recordSet';
import { buildCoveredRowDrafts } from './coveredRows';

interface NoteTrades {
  deletedTrades: Trade[];
  keptTrades: Trade[];
}

/** Deletes `trades`, and the notes and withheld tax that exist only through them. */
export function buildBulkDeletionDrafts(
  records: RecordSet,
  trades: readonly Trade[],
): RecordDraft[] {
  const tradesByNoteId = groupAffectedTrades(records, trades);
  const noteDrafts = records.note.flatMap((note) => {
    const noteTrades = tradesByNoteId.get(note.id);
    return noteTrades ? buildNoteDrafts(note, noteTrades) : [];
  });
  return [...trades.map(toTombstone), ...noteDrafts];
}

/** Also deletes the spreadsheet rows and manual trades that repeat `trade` and would replace it. */
export function buildTradeDeletionDrafts(records: RecordSet, trade: Trade): RecordDraft[] {
  return [
    ...buildBulkDeletionDrafts(records, [trade]),
    ...buildCoveredRowDrafts(records, { ...trade, deleted: true }),
    ...listReplacedTrades(records, trade).map(toTombstone),
  ];
}

function groupAffectedTrades(
  records: RecordSet,
  deletedTrades: readonly Trade[],
): Map<string | null, NoteTrades> {
  const deletedIds = new Set(deletedTrades.map(({ id }) => id));
  const groups = new Map<string | null, NoteTrades>();
  for (const { noteId } of deletedTrades) {
    if (noteId !== null) groups.set(noteId, { deletedTrades: [], keptTrades: [] });
  }
  for (const trade of records.trade) {
    const group = groups.get(trade.noteId);
    if (deletedIds.has(trade.id)) group?.deletedTrades.push(trade);
    else group?.keptTrades.push(trade);
  }
  return groups;
}

/** A note states its withheld tax as totals, so each stays until its last source is deleted. */
function buildNoteDrafts(note: Note, { deletedTrades, keptTrades }: NoteTrades): RecordDraft[] {
  if (keptTrades.length === 0) return [toTombstone(note)];

  const deletesLast = (hasSource: (trades: readonly Trade[]) => boolean): boolean =>
    hasSource([...deletedTrades, ...keptTrades]) && !hasSource(keptTrades);
  const withheldTax = deletesLast(hasSale) ? 0 : note.withheldTax;
  const dayTradeWithheldTax = deletesLast(hasDayTrade) ? 0 : note.dayTradeWithheldTax;
  const isUnchanged =
    withheldTax === note.withheldTax && dayTradeWithheldTax === note.dayTradeWithheldTax;
  return isUnchanged ? [] : [{ ...note, withheldTax, dayTradeWithheldTax }];
}

function hasSale(trades: readonly Trade[]): boolean {
  return trades.some(({ side }) => side === 'sell');
}

function hasDayTrade(trades: readonly Trade[]): boolean {
  const purchases = trades.filter(({ side }) => side === 'buy');
  const purchasedTickers = new Set(purchases.map(({ ticker }) => ticker));
  return trades.some(({ side, ticker }) => side === 'sell' && purchasedTickers.has(ticker));
}

/** Returns the replaced manual trades for which `deletedTrade` is the last line of its note. */
function listReplacedTrades(records: RecordSet, deletedTrade: Trade): Trade[] {
  const { id, noteId, ticker, side } = deletedTrade;
  if (noteId === null) return [];
  const replacedTrades = records.trade.filter((trade) => trade.replacedByNoteId === noteId);
  const keptTrades = records.trade.filter((trade) => trade.noteId === noteId && trade.id !== id);
  if (keptTrades.length === 0) return replacedTrades;

  const isSameOrder = (trade: Trade): boolean => trade.ticker === ticker && trade.side === side;
  return keptTrades.some(isSameOrder) ? [] : replacedTrades.filter(isSameOrder);
}
