import {
  addMonths,
  getMonthId,
  getMonthNumber,
  type IsoDate,
  type MonthId,
} from '@/lib/domain/dates';
import type { Centavos } from '@/lib/domain/money';
import { getRowId } from '@/lib/domain/recordIds';
import { DEFAULT_PORTFOLIO_ID, type Side } from '@/lib/domain/records';

import {
  DAY_TRADES,
  FUND_TRADES,
  HISTORY_MONTH_COUNT,
  LONG_TERM_FUNDS,
  LONG_TERM_STOCKS,
  OPTION_TRADE,
  PARTIAL_SALES,
  SPLIT,
  SWING_TRADES,
  type LongTermHolding,
  type RelativeDate,
  type RoundTrip,
} from './scenario';
import { listMonthsAgo, resolveDate } from './timeline';

export const FUND_PORTFOLIO_ID = getRowId('portfolio', ['demo'], 0);
export const LONG_TERM_BROKER_ID = 'xp';

const STOCK_ACCOUNT = { portfolioId: DEFAULT_PORTFOLIO_ID, brokerId: LONG_TERM_BROKER_ID };
const FUND_ACCOUNT = { portfolioId: FUND_PORTFOLIO_ID, brokerId: LONG_TERM_BROKER_ID };
const TRADING_ACCOUNT = { portfolioId: DEFAULT_PORTFOLIO_ID, brokerId: 'clear' };
const PURCHASE_DAY = 6;
const CALL_SERIES_LETTERS = 'ABCDEFGHIJKL';

interface Account {
  portfolioId: string;
  brokerId: string;
}

interface PlannedOrder extends Account {
  relativeDate: RelativeDate;
  ticker: string;
  side: Side;
  quantity: number;
  unitPrice: Centavos;
  isMarkedDayTrade?: boolean;
}

export interface Order extends Omit<PlannedOrder, 'relativeDate'> {
  date: IsoDate;
}

/** Interpolates `holding.prices`, and gives the unadjusted price before the split. */
export function getPrice({ ticker, prices }: LongTermHolding, monthsAgo: number): Centavos {
  const position = (1 - monthsAgo / HISTORY_MONTH_COUNT) * (prices.length - 1);
  const [previousPrice = 0, nextPrice = previousPrice] = prices.slice(Math.floor(position));
  const price = Math.round(previousPrice + (nextPrice - previousPrice) * (position % 1));
  const [splitMonthsAgo] = SPLIT.date;
  return ticker === SPLIT.ticker && monthsAgo >= splitMonthsAgo ? price * SPLIT.ratio : price;
}

function planLongTermOrders(holding: LongTermHolding, account: Account): PlannedOrder[] {
  const { ticker, purchase } = holding;
  const planOrder = (side: Side, quantity: number, relativeDate: RelativeDate): PlannedOrder => {
    const [monthsAgo] = relativeDate;
    const unitPrice = getPrice(holding, monthsAgo);
    return { ...account, ticker, side, quantity, relativeDate, unitPrice };
  };
  const purchases = listMonthsAgo(purchase.intervalMonths).map((monthsAgo) =>
    planOrder('buy', purchase.quantity, [monthsAgo, PURCHASE_DAY]),
  );
  const sales = PARTIAL_SALES.filter(([soldTicker]) => soldTicker === ticker).map(
    ([, quantity, relativeDate]) => planOrder('sell', quantity, relativeDate),
  );
  return [...purchases, ...sales];
}

function planRoundTrip(roundTrip: RoundTrip, account: Account): PlannedOrder[] {
  const [ticker, quantity, purchaseDate, purchasePrice, saleDate, salePrice] = roundTrip;
  const order = { ...account, ticker, quantity };
  return [
    { ...order, side: 'buy', relativeDate: purchaseDate, unitPrice: purchasePrice },
    { ...order, side: 'sell', relativeDate: saleDate, unitPrice: salePrice },
  ];
}

function planDayTrades(): PlannedOrder[] {
  return DAY_TRADES.flatMap(([ticker, quantity, date, purchasePrice, salePrice]) =>
    planRoundTrip([ticker, quantity, date, purchasePrice, date, salePrice], TRADING_ACCOUNT),
  ).map((order) => ({ ...order, isMarkedDayTrade: true }));
}

function planOptionTrade(currentMonthId: MonthId): PlannedOrder[] {
  const { root, strikeCode, monthsAgo, quantity, purchasePrice, salePrice } = OPTION_TRADE;
  const expiryMonthId = addMonths(currentMonthId, 1 - monthsAgo);
  const ticker = root + CALL_SERIES_LETTERS.charAt(getMonthNumber(expiryMonthId) - 1) + strikeCode;
  const purchaseDate: RelativeDate = [monthsAgo, OPTION_TRADE.purchaseDay];
  const saleDate: RelativeDate = [monthsAgo, OPTION_TRADE.saleDay];
  return planRoundTrip(
    [ticker, quantity, purchaseDate, purchasePrice, saleDate, salePrice],
    TRADING_ACCOUNT,
  );
}

export function listOrders(today: IsoDate): Order[] {
  const plannedOrders = [
    ...LONG_TERM_STOCKS.flatMap((holding) => planLongTermOrders(holding, STOCK_ACCOUNT)),
    ...LONG_TERM_FUNDS.flatMap((holding) => planLongTermOrders(holding, FUND_ACCOUNT)),
    ...SWING_TRADES.flatMap((roundTrip) => planRoundTrip(roundTrip, TRADING_ACCOUNT)),
    ...FUND_TRADES.flatMap((roundTrip) => planRoundTrip(roundTrip, FUND_ACCOUNT)),
    ...planDayTrades(),
    ...planOptionTrade(getMonthId(today)),
  ];
  return plannedOrders.flatMap(({ relativeDate, ...order }) => {
    const date = resolveDate(relativeDate, today);
    return date ? [{ ...order, date }] : [];
  });
}
