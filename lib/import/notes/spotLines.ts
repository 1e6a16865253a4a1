import { removeAccents } from '@/lib/domain/accents';
import { isValidMonthId, type MonthId } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';

import { NoteError } from './NoteError';
import { parseDigits, parseFractionalCentavos, parseSide } from './printedValues';
import type { SpotRow } from './spotTable';
import type { NoteMarket, PrintedLine, SkippedLineReason } from './types';

/** The first matching pattern wins. The three-letter codes are Inter's. */
const MARKET_PATTERNS: readonly [RegExp, NoteMarket | 'forward'][] = [
  [/^(?:(?:MERCADO )?(?:A )?(?:VISTA|FRACIONARIO)|LEILAO|(?:VIS|FRAC?)\b)/i, 'spot'],
  [/^(?:EXERC\S* ?(?:DE )?OPC\S* ?(?:DE ?)?COMPRA|EOC\b)/i, 'callExercise'],
  [/^(?:EXERC\S* ?(?:DE )?OPC\S* ?(?:DE ?)?VENDA|EOV\b)/i, 'putExercise'],
  [/^(?:OPC\S* ?(?:DE ?)?VENDA|OPV\b)/i, 'putOption'],
  [/^(?:OPC\S* ?(?:DE ?)?COMPRA|OPC\b)/i, 'callOption'],
  [/^TER(?:MO)?\b(?: \d{1,3}\b)?/i, 'forward'],
];
const TERM = /(?:\d{2}\/)?(\d{2})\/(?:20)?(\d{2}) ?/;
const FIXED_INCOME_SPECIFICATION = /\b(?:DEB|CRI|CRA)\b/;
/** Some securities are quoted per lot of 10, 100 or 1,000 units. */
const QUOTATION_FACTORS = [1, 10, 100, 1000];

export interface SpotLine extends PrintedLine {
  amount: Centavos;
}

function verifyFigures(row: SpotRow, { side, quantity, amount }: SpotLine): void {
  const exactAmount = quantity * parseFractionalCentavos(row.price);
  const isProduct = QUOTATION_FACTORS.some(
    (factor) =>
      amount === Math.round(exactAmount / factor) || amount === Math.floor(exactAmount / factor),
  );
  if (quantity === 0 || !isProduct) {
    const reason = `Quantity ${row.quantity} at price ${row.price} is not amount ${row.amount}`;
    throw new NoteError('totalsMismatch', reason, row.page);
  }
  if (row.directionMark === (side === 'buy' ? 'C' : 'D')) {
    const reason = `Side ${side} contradicts the mark ${row.directionMark}`;
    throw new NoteError('totalsMismatch', reason, row.page);
  }
}

/** The fixed-income venue also lists fixed-income ETFs, which are imported. */
function isFixedIncome({ venue, flags, description }: SpotRow): boolean {
  if (flags.includes('B') || /FIX/i.test(venue)) return true;
  return venue.includes('RF') && FIXED_INCOME_SPECIFICATION.test(description);
}

function getSkipReason(row: SpotRow, market?: NoteMarket | 'forward'): SkippedLineReason | null {
  if (market === undefined) return 'unsupportedMarket';
  if (market === 'forward') return 'forward';
  return isFixedIncome(row) ? 'fixedIncome' : null;
}

function readExpiryMonthId(description: string): MonthId | null {
  const [, month = '', year = ''] = TERM.exec(description) ?? [];
  const monthId = `20${year}-${month}`;
  return isValidMonthId(monthId) ? monthId : null;
}

export function parseSpotLine(row: SpotRow): SpotLine {
  const description = removeAccents(row.description).replace(TERM, '');
  const [marketPattern, market] =
    MARKET_PATTERNS.find(([pattern]) => pattern.test(description)) ?? [];
  const securityText = description.replace(marketPattern ?? '', '').trim();
  if (securityText === '') {
    throw new NoteError('unreadableNote', `No security in "${row.description}"`, row.page);
  }

  const isOption = market === 'callOption' || market === 'putOption';
  const line: SpotLine = {
    page: row.page,
    side: parseSide(row.sideMark),
    market: market === undefined || market === 'forward' ? 'spot' : market,
    securityText,
    quantity: parseDigits(row.quantity),
    unitPrice: Math.round(parseFractionalCentavos(row.price)),
    amount: parseDigits(row.amount),
    expiryMonthId: isOption ? readExpiryMonthId(row.description) : null,
    expiryDate: null,
    isMarkedDayTrade: row.flags.includes('D'),
    skipReason: getSkipReason(row, market),
  };
  verifyFigures(row, line);
  return line;
}
