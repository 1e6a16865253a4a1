import { resolveBroker } from '@/lib/domain/brokers';
import { getFirstDayOfMonth, type IsoDate } from '@/lib/domain/dates';
import {
  getFutureAmount,
  getFutureExpiry,
  getOptionExpiry,
} from '@/lib/domain/instruments/derivatives';
import { allocateByLargestRemainder, type Centavos, sumBy } from '@/lib/domain/money';
import { getNoteId, getNoteTradeId } from '@/lib/domain/recordIds';
import { MAX_NAME_LENGTH } from '@/lib/domain/recordLimits';
import type { RecordDraft } from '@/lib/domain/records';
import { getImportTime } from '@/lib/import/importId';
import type { NoteLine, ParsedNote, SkippedNoteLine } from '@/lib/import/notes/types';

import { resolveExercise, resolveName, type Security, type SecurityContext } from './securities';
import type { TradeRow } from './tradeRows';

export interface NoteDrafts {
  note: RecordDraft<'note'>;
  /** Their `sequence` is not assigned yet. */
  rows: TradeRow[];
  skippedLines: SkippedNoteLine[];
  unallocatedFees: Centavos;
}

interface ResolvedLine {
  line: NoteLine;
  lineIndex: number;
  security: Security;
  amount: Centavos;
}

/** The broker of a note that prints neither a name nor a CNPJ. */
const UNKNOWN_BROKER = { id: 'unknown', name: '?' };

export function buildNoteDrafts(parsedNote: ParsedNote, context: SecurityContext): NoteDrafts {
  const note = buildNote(parsedNote, context.importId);
  const resolvedLines: ResolvedLine[] = [];
  const skippedLines = [...parsedNote.skippedLines];

  for (const [lineIndex, line] of parsedNote.lines.entries()) {
    const { page, securityText, market } = line;
    const isExercise = market === 'callExercise' || market === 'putExercise';
    const resolve = isExercise ? resolveExercise : resolveName;
    const security = resolve(securityText, note.tradeDate, context);
    const amount =
      line.amount ?? getFutureAmount(security.ticker ?? '', line.unitPrice, line.quantity);
    if (amount !== null) resolvedLines.push({ line, lineIndex, security, amount });
    else skippedLines.push({ page, reason: 'unsupportedMarket', securityText, amount: 0 });
  }

  const amounts = resolvedLines.map(({ amount }) => amount);
  // A futures note prints daily settlements, which are not trade values and so take no fees.
  const excludedLines = skippedLines.filter(
    ({ reason }) => reason === 'forward' || reason === 'fixedIncome',
  );
  const weights = [...amounts, ...excludedLines.map(({ amount }) => amount)];
  const fees = amounts.length === 0 ? [] : allocateByLargestRemainder(note.fees, weights);
  const rows = resolvedLines.map((resolvedLine, index) =>
    buildRow(resolvedLine, { note, fees: fees[index] ?? 0, portfolioId: context.portfolioId }),
  );
  const unallocatedFees = note.fees - sumBy(rows, ({ draft }) => draft.fees);
  return { note, rows, skippedLines, unallocatedFees };
}

function buildNote(parsedNote: ParsedNote, importId: string): RecordDraft<'note'> {
  const { noteNumber, tradeDate, settlementDate, fees, withheldTax, dayTradeWithheldTax } =
    parsedNote;
  const broker =
    resolveBroker(parsedNote.brokerName ?? '', parsedNote.brokerCnpj) ?? UNKNOWN_BROKER;
  const importedAt = getImportTime(importId);
  if (importedAt === null) throw new Error(`importId "${importId}" is not from createImportId`);

  return {
    recordType: 'note',
    id: getNoteId({ brokerId: broker.id, noteNumber, tradeDate }, parsedNote.lines.map(getLineKey)),
    deleted: false,
    brokerId: broker.id,
    brokerName: broker.name.slice(0, MAX_NAME_LENGTH),
    noteNumber,
    tradeDate,
    settlementDate,
    fees,
    withheldTax,
    dayTradeWithheldTax,
    importId,
    importedAt,
  };
}

/** Uses the printed text, not the ticker, so that the id does not depend on the user's answers. */
function getLineKey({ securityText, side, quantity, unitPrice }: NoteLine): string {
  return [securityText.replace(/\s/g, ''), side, quantity, unitPrice].join(' ');
}

function buildRow(
  { line, lineIndex, security, amount }: ResolvedLine,
  { note, fees, portfolioId }: { note: RecordDraft<'note'>; fees: Centavos; portfolioId: string },
): TradeRow {
  const ticker = security.ticker ?? '';
  const draft: RecordDraft<'trade'> = {
    recordType: 'trade',
    id: getNoteTradeId(note.id, lineIndex),
    deleted: false,
    portfolioId,
    source: 'pdf',
    noteId: note.id,
    importId: note.importId,
    replacedByNoteId: null,
    brokerId: note.brokerId,
    date: note.tradeDate,
    sequence: 0,
    ticker,
    tradeType: security.exercisedTicker === null ? 'regular' : 'exercise',
    side: line.side,
    quantity: line.quantity,
    unitPrice: line.unitPrice,
    amount,
    fees,
    expiryDate: getExpiryDate(line, ticker, note.tradeDate),
    exercisedTicker: security.exercisedTicker,
    isMarkedDayTrade: line.isMarkedDayTrade,
  };
  return { draft, security, securityText: line.securityText };
}

function getExpiryDate(line: NoteLine, ticker: string, tradeDate: IsoDate): IsoDate | null {
  if (line.market === 'future') return line.expiryDate ?? getFutureExpiry(ticker);
  // An option's code names no year, so the printed month selects a series over a year away.
  const earliestExpiry = line.expiryMonthId ? getFirstDayOfMonth(line.expiryMonthId) : tradeDate;
  return getOptionExpiry(ticker, earliestExpiry);
}
