export interface LedgerProfile {
  tickers: readonly string[];
  yearCount: number;
  minDailyTrades: number;
  lotSize: number;
  /** Probabilities that an order is a same-day round trip, and that any other one is a sale. */
  dayTradeShare: number;
  saleShare: number;
  /** Probability that a day's trades come from a note. */
  noteShare: number;
  /** Lets a sale exceed the holding, as in a history that lacks its opening balances. */
  allowsShortSales?: boolean;
}

const STOCKS = ['PETR4', 'VALE3', 'ITUB4', 'BBAS3', 'WEGE3', 'ABEV3', 'B3SA3', 'ITSA4'];
const FUNDS_AND_RECEIPTS = ['HGLG11', 'KNRI11', 'BOVA11', 'TAEE11', 'AAPL34'];

/** Returns `count` distinct invented stock tickers: ZAAA3, ZAAB3 and so on. */
function createStockTickers(count: number): string[] {
  const letters = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
  const getLetter = (index: number, power: number) =>
    letters.charAt(Math.floor(index / letters.length ** power) % letters.length);
  return Array.from(
    { length: count },
    (_, index) => `Z${getLetter(index, 2)}${getLetter(index, 1)}${getLetter(index, 0)}3`,
  );
}

const MIXED: LedgerProfile = {
  tickers: [...STOCKS, ...FUNDS_AND_RECEIPTS],
  yearCount: 3,
  minDailyTrades: 2,
  lotSize: 100,
  dayTradeShare: 0.2,
  saleShare: 0.45,
  noteShare: 0.5,
};

export const LEDGER_PROFILES = {
  mixed: MIXED,
  buyAndHold: {
    ...MIXED,
    yearCount: 10,
    minDailyTrades: 1,
    lotSize: 17,
    dayTradeShare: 0,
    saleShare: 0.1,
  },
  dayTrader: { ...MIXED, tickers: STOCKS, yearCount: 5, minDailyTrades: 20, dayTradeShare: 0.9 },
  singleTicker: { ...MIXED, tickers: ['PETR4'], yearCount: 10 },
  manyTickers: { ...MIXED, tickers: createStockTickers(2_000), yearCount: 10 },
  manual: { ...MIXED, tickers: createStockTickers(60), yearCount: 8, noteShare: 0 },
  shortSeller: {
    ...MIXED,
    tickers: createStockTickers(60),
    yearCount: 8,
    saleShare: 0.5,
    allowsShortSales: true,
  },
} satisfies Record<string, LedgerProfile>;

export type LedgerProfileName = keyof typeof LEDGER_PROFILES;
