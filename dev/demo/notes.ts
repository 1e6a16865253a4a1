import { getBrokerName } from '@/lib/domain/brokers';
import { getTradingDayOnOrAfter } from '@/lib/domain/calendar';
import { addDays, type IsoDate, type Timestamp } from '@/lib/domain/dates';
import { getOptionExpiry } from '@/lib/domain/instruments/derivatives';
import { applyRateTruncated, type Centavos, type Ratio, sumBy } from '@/lib/domain/money';
import { getNoteId, getNoteTradeId, getRowId } from '@/lib/domain/recordIds';
import type { Note, RecordDraft } from '@/lib/domain/records';
import { DAY_TRADE_WITHHOLDING_RATE, SALES_WITHHOLDING_RATE } from '@/lib/domain/tax/rules';

import type { Order } from './orders';

/** B3's trading and settlement fees; neither broker charges a commission. */
const FEE_RATE: Ratio = { numerator: 3, denominator: 10_000 };

type NoteKey = Pick<Note, 'brokerId' | 'tradeDate'>;

function getAmount({ quantity, unitPrice }: Order): Centavos {
  return quantity * unitPrice;
}

function getFees(order: Order): Centavos {
  return applyRateTruncated(getAmount(order), FEE_RATE);
}

function getCashFlow(order: Order): Centavos {
  return (order.side === 'sell' ? getAmount(order) : -getAmount(order)) - getFees(order);
}

function getNextTradingDay(date: IsoDate): IsoDate {
  return getTradingDayOnOrAfter(addDays(date, 1));
}

function buildNote(
  { brokerId, tradeDate }: NoteKey,
  orders: readonly Order[],
  importedAt: Timestamp,
): RecordDraft<'note'> {
  const noteNumber = tradeDate.replaceAll('-', '');
  const swingSales = orders.filter((order) => order.side === 'sell' && !order.isMarkedDayTrade);
  const dayTradeOrders = orders.filter((order) => order.isMarkedDayTrade);
  const dayTradeGain = Math.max(0, sumBy(dayTradeOrders, getCashFlow));
  return {
    recordType: 'note',
    id: getNoteId({ brokerId, noteNumber, tradeDate }),
    deleted: false,
    brokerId,
    brokerName: getBrokerName(brokerId),
    noteNumber,
    tradeDate,
    settlementDate: getNextTradingDay(getNextTradingDay(tradeDate)),
    fees: sumBy(orders, getFees),
    withheldTax: applyRateTruncated(sumBy(swingSales, getAmount), SALES_WITHHOLDING_RATE),
    dayTradeWithheldTax: applyRateTruncated(dayTradeGain, DAY_TRADE_WITHHOLDING_RATE),
    importId: getRowId('note', ['demo', brokerId], 0),
    importedAt,
  };
}

function buildTrade(
  order: Order,
  lineIndex: number,
  note: RecordDraft<'note'>,
): RecordDraft<'trade'> {
  return {
    ...order,
    recordType: 'trade',
    id: getNoteTradeId(note.id, lineIndex),
    deleted: false,
    source: 'pdf',
    noteId: note.id,
    importId: note.importId,
    replacedByNoteId: null,
    sequence: lineIndex,
    tradeType: 'regular',
    amount: getAmount(order),
    fees: getFees(order),
    expiryDate: getOptionExpiry(order.ticker, order.date),
    exercisedTicker: null,
    isMarkedDayTrade: order.isMarkedDayTrade ?? false,
  };
}

/** Returns one note for each broker and day of `orders`, followed by its trades. */
export function buildNotesAndTrades(
  orders: readonly Order[],
  importedAt: Timestamp,
): RecordDraft[] {
  const noteKeys = new Map<string, NoteKey>(
    orders.map(({ brokerId, date }) => [`${brokerId} ${date}`, { brokerId, tradeDate: date }]),
  );
  return [...noteKeys.values()].flatMap((key) => {
    const noteOrders = orders.filter(
      ({ brokerId, date }) => brokerId === key.brokerId && date === key.tradeDate,
    );
    const note = buildNote(key, noteOrders, importedAt);
    return [note, ...noteOrders.map((order, lineIndex) => buildTrade(order, lineIndex, note))];
  });
}
