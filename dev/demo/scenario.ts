// The demo investor's history. Tickers are real; prices, payouts and the split are illustrative.
// Dates are relative to today, so the account looks current whenever it is seeded.
import type { Centavos } from '@/lib/domain/money';
import type { IncomeType } from '@/lib/domain/records';

export const HISTORY_MONTH_COUNT = 36;

/** `dayOfMonth` is at most 22, so that the next trading day is in the same month. */
export type RelativeDate = [monthsAgo: number, dayOfMonth: number];

export interface LongTermHolding {
  ticker: string;
  /** Evenly spaced from the first month to today, adjusted for `SPLIT`. */
  prices: Centavos[];
  purchase: { quantity: number; intervalMonths: number };
  income?: { incomeType: IncomeType; perShare: Centavos; intervalMonths: number };
}

export const LONG_TERM_STOCKS: LongTermHolding[] = [
  {
    ticker: 'PETR4',
    prices: [36_80, 38_10, 35_90, 31_60, 30_80, 36_40, 39_20],
    purchase: { quantity: 100, intervalMonths: 4 },
    income: { incomeType: 'dividend', perShare: 82, intervalMonths: 3 },
  },
  {
    ticker: 'ITUB4',
    prices: [32_60, 33_10, 31_40, 36_20, 38_90, 40_10, 42_35],
    purchase: { quantity: 100, intervalMonths: 5 },
    income: { incomeType: 'interestOnEquity', perShare: 54, intervalMonths: 6 },
  },
  {
    ticker: 'WEGE3',
    prices: [34_20, 44_50, 52_80, 41_30, 45_60, 47_20, 51_08],
    purchase: { quantity: 100, intervalMonths: 9 },
    income: { incomeType: 'dividend', perShare: 31, intervalMonths: 6 },
  },
  {
    ticker: 'BBAS3',
    prices: [27_90, 26_80, 25_10, 21_40, 22_30, 23_10, 24_16],
    purchase: { quantity: 100, intervalMonths: 7 },
    income: { incomeType: 'interestOnEquity', perShare: 29, intervalMonths: 6 },
  },
  {
    ticker: 'BOVA11',
    prices: [124_30, 122_80, 118_40, 133_50, 152_70, 158_20, 163_42],
    purchase: { quantity: 10, intervalMonths: 3 },
  },
];

export const LONG_TERM_FUNDS: LongTermHolding[] = [
  {
    ticker: 'HGLG11',
    prices: [163_20, 160_40, 153_10, 156_80, 157_50, 160_90, 164_30],
    purchase: { quantity: 10, intervalMonths: 3 },
    income: { incomeType: 'fundIncome', perShare: 1_10, intervalMonths: 1 },
  },
  {
    ticker: 'KNRI11',
    prices: [160_10, 152_60, 134_90, 143_70, 149_20, 153_40, 155_85],
    purchase: { quantity: 12, intervalMonths: 4 },
    income: { incomeType: 'fundIncome', perShare: 1_00, intervalMonths: 1 },
  },
];

export const SPLIT = { ticker: 'BBAS3', date: [33, 16] satisfies RelativeDate, ratio: 2 };

/** The last two put the current month partly through the exemption limit. */
export const PARTIAL_SALES: [ticker: string, quantity: number, date: RelativeDate][] = [
  ['WEGE3', 100, [23, 12]],
  ['PETR4', 100, [6, 9]],
  ['PETR4', 200, [0, 4]],
  ['ITUB4', 100, [0, 7]],
];

export const WATCHED_TICKER = { ticker: 'EGIE3', lastPrice: 32_74 };

export type RoundTrip = [
  ticker: string,
  quantity: number,
  purchaseDate: RelativeDate,
  purchasePrice: Centavos,
  saleDate: RelativeDate,
  salePrice: Centavos,
];

export const SWING_TRADES: RoundTrip[] = [
  ['SUZB3', 200, [35, 6], 51_20, [34, 14], 56_85],
  ['RENT3', 200, [34, 5], 53_40, [32, 9], 49_10],
  ['PRIO3', 600, [32, 20], 43_15, [30, 17], 46_90],
  ['RADL3', 300, [30, 3], 25_60, [29, 21], 28_45],
  ['LREN3', 500, [28, 10], 17_30, [27, 8], 18_72],
  ['VALE3', 400, [27, 15], 61_40, [25, 11], 57_95],
  ['CSAN3', 600, [26, 4], 11_10, [24, 16], 9_05],
  ['ABEV3', 800, [24, 20], 11_25, [22, 12], 13_30],
  ['SBSP3', 300, [23, 5], 95_60, [21, 15], 110_80],
  ['GGBR4', 500, [20, 7], 15_20, [19, 18], 16_35],
  ['RAIL3', 400, [19, 3], 19_10, [17, 13], 16_95],
  ['B3SA3', 900, [17, 5], 12_65, [15, 21], 13_48],
  ['BBDC4', 1500, [16, 9], 16_70, [14, 12], 18_65],
  ['VALE3', 200, [14, 4], 64_80, [12, 15], 71_40],
  ['MGLU3', 700, [12, 8], 9_85, [11, 19], 8_90],
  ['PRIO3', 300, [11, 4], 44_30, [9, 14], 49_75],
  ['SUZB3', 200, [9, 7], 53_90, [8, 18], 50_35],
  ['RENT3', 600, [8, 6], 43_80, [5, 11], 47_95],
  ['LREN3', 600, [5, 3], 15_40, [4, 16], 16_62],
  ['GGBR4', 400, [4, 8], 21_35, [3, 14], 20_60],
  ['VALE3', 400, [3, 6], 72_15, [1, 10], 78_40],
];

/** The first gives a month whose tax is below the minimum; the second leaves a loss to offset. */
export const FUND_TRADES: RoundTrip[] = [
  ['MXRF11', 100, [10, 6], 9_42, [7, 13], 9_78],
  ['XPML11', 60, [13, 10], 108_40, [4, 9], 103_15],
];

/** A call on PETR4 whose series expires in the month after the purchase. */
export const OPTION_TRADE = {
  root: 'PETR',
  strikeCode: '340',
  monthsAgo: 13,
  purchaseDay: 6,
  saleDay: 19,
  quantity: 1000,
  purchasePrice: 62,
  salePrice: 1_14,
};

export type DayTrade = [
  ticker: string,
  quantity: number,
  date: RelativeDate,
  purchasePrice: Centavos,
  salePrice: Centavos,
];

export const DAY_TRADES: DayTrade[] = [
  ['MGLU3', 1000, [31, 11], 11_62, 11_94],
  ['PRIO3', 400, [29, 7], 45_10, 44_48],
  ['VALE3', 300, [28, 19], 57_80, 59_35],
  ['BBDC4', 1000, [25, 5], 12_44, 12_09],
  ['PRIO3', 400, [22, 20], 38_20, 39_65],
  ['VALE3', 300, [18, 8], 54_30, 55_42],
  ['MGLU3', 1500, [18, 17], 7_86, 7_64],
  ['B3SA3', 1000, [16, 16], 13_02, 13_41],
  ['PRIO3', 300, [10, 12], 46_85, 48_10],
  ['BBDC4', 800, [6, 21], 18_90, 18_61],
  ['SUZB3', 300, [2, 5], 51_20, 52_95],
  ['B3SA3', 1000, [2, 18], 15_34, 15_58],
  ['MGLU3', 1000, [1, 3], 9_41, 9_12],
  ['PRIO3', 200, [1, 16], 50_60, 51_15],
];
