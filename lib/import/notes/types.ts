import type { IsoDate, MonthId } from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import type { Side } from '@/lib/domain/records';

/** `spot` includes odd lots and auctions. */
export type NoteMarket =
  'spot' | 'callOption' | 'putOption' | 'callExercise' | 'putExercise' | 'future';

export interface NoteLine {
  /** 1-based page of the PDF. */
  page: number;
  side: Side;
  market: NoteMarket;
  /** As printed, left to right, with single spaces: `PETROBRAS PN N2`, `PN N1 ITAUSA`, `CCM H24`. */
  securityText: string;
  quantity: number;
  /** The printed price times 100, rounded half up. */
  unitPrice: Centavos;
  /** The printed gross value. Null for a future, whose note prints the daily settlement instead. */
  amount: Centavos | null;
  /** An option's printed expiry month. */
  expiryMonthId: MonthId | null;
  /** A future's printed expiry date. */
  expiryDate: IsoDate | null;
  isMarkedDayTrade: boolean;
}

/** `dailySettlement` is a BM&F `AJUPOS` line, which restates an open position and is not a trade. */
export type SkippedLineReason = 'forward' | 'fixedIncome' | 'dailySettlement' | 'unsupportedMarket';

/** A line that counts in the note's totals but that the app does not import. */
export interface SkippedNoteLine {
  page: number;
  reason: SkippedLineReason;
  securityText: string;
  /** The printed value, without sign. */
  amount: Centavos;
}

/** A note that reconciles with its printed totals. */
export interface ParsedNote {
  /** The first CNPJ of the header as 14 digits. */
  brokerCnpj: string | null;
  /** The broker's name as printed. */
  brokerName: string | null;
  /** Digits with no separators or leading zeros. Null when absent or `0`. */
  noteNumber: string | null;
  tradeDate: IsoDate;
  settlementDate: IsoDate | null;
  pages: number[];
  /** In printed order. Empty when every line was skipped; `fees` can still be positive. */
  lines: NoteLine[];
  skippedLines: SkippedNoteLine[];
  /** All costs of the note. Withheld tax is never included. */
  fees: Centavos;
  withheldTax: Centavos;
  dayTradeWithheldTax: Centavos;
  /** Positive when credited to the investor. */
  netAmount: Centavos;
}

/** `spot` is the B3 equities note, which includes options; `futures` is the BM&F note. */
export type NoteLayout = 'spot' | 'futures';

/** A line before it is assigned to `lines` or `skippedLines`. */
export interface PrintedLine extends NoteLine {
  skipReason: SkippedLineReason | null;
}

/** The part of a note that depends on its layout. */
export interface NoteBody extends Pick<
  ParsedNote,
  'settlementDate' | 'fees' | 'withheldTax' | 'dayTradeWithheldTax' | 'netAmount'
> {
  lines: PrintedLine[];
}
