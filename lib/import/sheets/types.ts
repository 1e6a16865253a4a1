import type { IsoDate } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { Side } from '@/lib/domain/records';

/** `trades` is B3's Negociação, `movements` its Movimentação and `legacyTrades` the InfoCEI export. */
export type SheetLayout = 'trades' | 'legacyTrades' | 'movements';

/** `spot` includes the odd-lot and block markets. */
export type SheetMarket = 'spot' | 'option' | 'exercise' | 'future';

export interface SheetTradeRow {
  /** One-based, as a spreadsheet program shows it. */
  rowNumber: number;
  date: IsoDate;
  side: Side;
  market: SheetMarket;
  /** Upper case, without the odd-lot `F`. An exercise keeps the printed code (`PETRA300E`). */
  ticker: string;
  /** The broker's name as printed, or `null` when the file has none. */
  institution: string | null;
  quantity: number;
  unitPrice: Centavos;
  /** Gross value. A future's includes its point value. */
  amount: Centavos;
  /** The printed expiry of an option or a future. */
  expiryDate: IsoDate | null;
}

export type MovementKind =
  | 'dividend'
  | 'interestOnEquity'
  | 'yield'
  | 'split'
  | 'reverseSplit'
  | 'bonus'
  | 'fractionAuction'
  | 'capitalReturn'
  | 'positionUpdate'
  | 'merger'
  | 'spinOff'
  | 'subscriptionExercise';

/** A Movimentação row that can become a proposal. */
export interface MovementRow {
  rowNumber: number;
  date: IsoDate;
  kind: MovementKind;
  ticker: string;
  institution: string | null;
  /** The row's own words, for display. */
  description: string;
  /** Can be fractional. */
  quantity: number;
  /** Reais, with up to eight decimals. */
  unitPrice: number | null;
  amount: Centavos | null;
}

export const SKIP_REASONS = [
  'settlement',
  'custodyTransfer',
  'transferredIncome',
  'fixedIncome',
  'futureSettlement',
  'forward',
  'lending',
  'unsupportedFuture',
  'subscriptionStep',
  'fractionDebit',
  'redemption',
  'fee',
  'debitedEvent',
  'unknownMovement',
  'positionRestated',
  'taxableYield',
  'noAmount',
] as const;
export type SkipReason = (typeof SKIP_REASONS)[number];

/** A row that is left out of the import and shown to the user with its reason. */
export interface SkippedRow {
  rowNumber: number;
  reason: SkipReason;
  /** The row's own words, for display: `Transferência - Liquidação · WEGE3`. */
  description: string;
}

export interface ParsedTradesSheet {
  layout: 'trades' | 'legacyTrades';
  /** Oldest first, so the index gives the order within a day. */
  trades: SheetTradeRow[];
  skippedRows: SkippedRow[];
}

export interface ParsedMovementsSheet {
  layout: 'movements';
  /** Oldest first. */
  movements: MovementRow[];
  skippedRows: SkippedRow[];
}

export type ParsedSheet = ParsedTradesSheet | ParsedMovementsSheet;
