import { getFuturePointValue } from '@/lib/domain/instruments/derivatives';
import { CENTAVOS_PER_REAL, sumBy, type Centavos } from '@/lib/domain/money';

import { NoteError } from './NoteError';
import type { NotePage } from './notePages';
import {
  AMOUNT,
  DATE,
  findDate,
  INTEGER,
  parseDigits,
  parseFractionalCentavos,
  parseSide,
  PRICE,
} from './printedValues';
import { toLabelKey } from './textRows';
import type { PrintedLine, SkippedLineReason } from './types';

const ROW_START = new RegExp(`^[CV] .*${DATE}`);
/** Side, contract, expiry, quantity, price, kind, settlement value and its mark. */
const ROW = new RegExp(
  String.raw`^([CV]) (.+?) ?[@*#]* ?(${DATE}) -?(${INTEGER}) (${PRICE}) ?(\D+?) ?(${AMOUNT})[ |]*([CD])?`,
);
const DAY_TRADE_KIND = 'daytrade';
const REGULAR_KIND = 'normal';
const DAILY_SETTLEMENT_KIND = 'ajupos';
/** Every supported contract settles in whole centavos, so this only absorbs float division. */
const CONTRACT_VALUE_TOLERANCE = 0.001;

export interface FuturesLine {
  line: PrintedLine;
  ticker: string;
  /** The day's gain on the line at the settlement price; a loss is negative. */
  settlementValue: Centavos;
}

function getSkipReason(kind: string, ticker: string): SkippedLineReason | null {
  if (kind === DAILY_SETTLEMENT_KIND) return 'dailySettlement';
  const isTrade = kind === DAY_TRADE_KIND || kind === REGULAR_KIND;
  return isTrade && getFuturePointValue(ticker) !== null ? null : 'unsupportedMarket';
}

function parseLine(text: string, page: number): FuturesLine {
  const [, sideMark, securityText, expiry, quantity, price, kindText, value, mark] =
    ROW.exec(text) ?? [];
  if (!sideMark || !securityText || !expiry || !quantity || !price || !kindText || !value) {
    throw new NoteError('unreadableNote', `Futures row "${text}" has a missing cell`, page);
  }

  const kind = toLabelKey(kindText);
  const ticker = securityText.replace(/ /g, '');
  const skipReason = getSkipReason(kind, ticker);
  const magnitude = parseDigits(value);
  return {
    ticker,
    settlementValue: mark === 'D' ? 0 - magnitude : magnitude,
    line: {
      page,
      side: parseSide(sideMark),
      market: 'future',
      securityText,
      quantity: parseDigits(quantity),
      unitPrice: Math.round(parseFractionalCentavos(price)),
      amount: skipReason === null ? null : magnitude,
      expiryMonthId: null,
      expiryDate: findDate(expiry),
      isMarkedDayTrade: kind === DAY_TRADE_KIND,
      skipReason,
    },
  };
}

function getSignedQuantity({ line }: FuturesLine): number {
  return line.side === 'buy' ? line.quantity : -line.quantity;
}

/** Solves `settlementValue = (settlementPrice - price) * pointValue * signedQuantity`. */
function getImpliedContractValue(futuresLine: FuturesLine): number {
  const { line, ticker, settlementValue } = futuresLine;
  const tradedValue = (line.unitPrice * (getFuturePointValue(ticker) ?? 0)) / CENTAVOS_PER_REAL;
  return tradedValue + settlementValue / getSignedQuantity(futuresLine);
}

/**
 * No printed total covers a future's price, quantity or side. They are checked against each
 * other: a contract has one settlement price a day, and its day trades net to zero.
 */
function verifyContract(ticker: string, trades: readonly FuturesLine[]): void {
  const contractValues = trades.map(getImpliedContractValue);
  const spread = Math.max(...contractValues) - Math.min(...contractValues);
  if (!Number.isFinite(spread) || spread > CONTRACT_VALUE_TOLERANCE) {
    throw new NoteError('totalsMismatch', `Lines of ${ticker} imply different settlement prices`);
  }
  const dayTrades = trades.filter(({ line }) => line.isMarkedDayTrade);
  const openQuantity = sumBy(dayTrades, getSignedQuantity);
  if (openQuantity !== 0) {
    throw new NoteError('totalsMismatch', `Day trades of ${ticker} leave ${openQuantity} open`);
  }
}

export function readFuturesLines(pages: readonly NotePage[]): FuturesLine[] {
  const lines = pages.flatMap(({ tableRows, pageNumber }) =>
    tableRows
      .filter(({ text }) => ROW_START.test(text))
      .map(({ text }) => parseLine(text, pageNumber)),
  );
  const trades = lines.filter(({ line }) => line.skipReason === null);
  for (const ticker of new Set(trades.map((trade) => trade.ticker))) {
    verifyContract(
      ticker,
      trades.filter((trade) => trade.ticker === ticker),
    );
  }
  return lines;
}
