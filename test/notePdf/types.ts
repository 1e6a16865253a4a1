/** All amounts are integer centavos, and dates are `YYYY-MM-DD`. */

export type SpotLayoutName =
  'xp' | 'classic' | 'btg' | 'bb' | 'listed' | 'inter' | 'interWeb' | 'nubank';
export type FuturesLayoutName = 'xpFutures' | 'btgFutures';

export interface LineFixture {
  side: 'buy' | 'sell';
  /** As printed. Two spaces separate items, as a note separates name and specification. */
  security: string;
  quantity: number;
  /** Can have a fraction of a centavo. */
  unitPrice: number;
  /** Defaults to the layout's spot market, or to `NORMAL` on a futures note. */
  market?: string;
  term?: string;
  flags?: string;
  venue?: string;
  /** Defaults to `quantity * unitPrice`. On a futures note, the signed settlement value. */
  amount?: number;
  /** Futures only. */
  expiryDate?: string;
}

export interface NoteFixture {
  layout?: SpotLayoutName | FuturesLayoutName;
  broker?: { name: string; cnpj: string };
  noteNumber?: string;
  tradeDate?: string;
  settlementDate?: string;
  lines: LineFixture[];
  /** By printed label. A label that the layout lacks is added to its last block. */
  fees?: Record<string, number>;
  withheldTax?: number;
  dayTradeWithheldTax?: number;
  /** The taxes that the net amount deducts. Defaults to the day-trade tax on a futures note. */
  deductedTaxes?: ('withheldTax' | 'dayTradeWithheldTax')[];
}

/** `x` and `y` are points from the top-left corner. */
export interface PlacedText {
  text: string;
  x: number;
  y: number;
  isRightAligned?: boolean;
}

export type PlacedPage = PlacedText[];
