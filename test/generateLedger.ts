import { isTradingDay } from '@/lib/domain/calendar';
import { addDays } from '@/lib/domain/dates';
import type { SyncRecord, Trade } from '@/lib/domain/records';

import { buildCorporateAction, buildNote, buildTrade } from './builders';
import { LEDGER_PROFILES, type LedgerProfile, type LedgerProfileName } from './ledgerProfiles';

/** Every generated record is dated before this day. */
export const GENERATED_LEDGER_TODAY = '2027-01-11';

const LAST_DATE = '2027-01-08';
const BROKER_IDS = ['clear', 'xp'];
const FEE_RATE = 0.0003;
const MAX_PRICE_CHANGE = 0.02;
const MAX_LOT_COUNT = 5;
const SPLIT_PROBABILITY = 0.01;

export interface LedgerOptions {
  profile: LedgerProfileName;
  tradeCount: number;
  seed: number;
}

interface GeneratorState {
  profile: LedgerProfile;
  random: () => number;
  prices: Map<string, number>;
  quantities: Map<string, number>;
  recordCount: number;
}

/** Returns exactly `tradeCount` trades, with their notes and some splits. One seed, one result. */
export function generateLedger({ profile, tradeCount, seed }: LedgerOptions): SyncRecord[] {
  const generator: GeneratorState = {
    profile: LEDGER_PROFILES[profile],
    random: createRandom(seed),
    prices: new Map(),
    quantities: new Map(),
    recordCount: 0,
  };
  const dates = listTradingDays(generator.profile.yearCount);
  const dayCount = Math.min(dates.length, Math.ceil(tradeCount / generator.profile.minDailyTrades));
  return Array.from({ length: dayCount }).flatMap((_, index) => {
    const date = dates[Math.floor(((index + 1) * dates.length) / dayCount) - 1] ?? LAST_DATE;
    const dailyTradeCount =
      Math.floor(((index + 1) * tradeCount) / dayCount) -
      Math.floor((index * tradeCount) / dayCount);
    return [...generateSplit(generator, date), ...generateDay(generator, date, dailyTradeCount)];
  });
}

export function generateTrades(options: LedgerOptions): Trade[] {
  return generateLedger(options).filter((record) => record.recordType === 'trade');
}

/** The Park-Miller generator. Returns numbers in (0, 1). */
function createRandom(seed: number): () => number {
  const modulus = 2 ** 31 - 1;
  const multiplier = 48_271;
  let state = (((Math.abs(seed) % modulus) * multiplier) % (modulus - 1)) + 1;
  return () => {
    state = (state * multiplier) % modulus;
    return state / modulus;
  };
}

function pickItem<Item>({ random }: GeneratorState, items: readonly Item[]): Item {
  return items[Math.floor(random() * items.length)] as Item;
}

function createId(generator: GeneratorState): string {
  generator.recordCount += 1;
  return `20000000-0000-4000-8000-${String(generator.recordCount).padStart(12, '0')}`;
}

function listTradingDays(yearCount: number): string[] {
  const dayCount = yearCount * 365;
  const dates = Array.from({ length: dayCount }, (_, index) => addDays(LAST_DATE, -index));
  return dates.filter(isTradingDay).reverse();
}

function generateSplit(generator: GeneratorState, date: string): SyncRecord[] {
  const ticker = pickItem(generator, generator.profile.tickers);
  const quantity = generator.quantities.get(ticker) ?? 0;
  const price = generator.prices.get(ticker) ?? 0;
  const isExpensive = price > 20_00;
  if (generator.random() > SPLIT_PROBABILITY || quantity === 0 || !isExpensive) {
    return [];
  }
  generator.quantities.set(ticker, quantity * 2);
  generator.prices.set(ticker, Math.round(price / 2));
  return [buildCorporateAction({ id: createId(generator), date, ticker })];
}

function generateDay(generator: GeneratorState, date: string, tradeCount: number): SyncRecord[] {
  const orders: Partial<Trade>[] = [];
  while (orders.length < tradeCount) {
    const isRoundTrip =
      tradeCount - orders.length >= 2 && generator.random() < generator.profile.dayTradeShare;
    orders.push(...(isRoundTrip ? generateRoundTrip(generator) : [generateSwingOrder(generator)]));
  }

  const brokerId = pickItem(generator, BROKER_IDS);
  const noteId = generator.random() < generator.profile.noteShare ? createId(generator) : null;
  const origin = noteId === null ? {} : { source: 'pdf' as const, noteId, importId: noteId };
  const trades = orders.map((order, sequence) =>
    buildTrade({ ...order, ...origin, id: createId(generator), date, brokerId, sequence }),
  );
  if (noteId === null) {
    return trades;
  }
  const note = buildNote({
    id: noteId,
    importId: noteId,
    brokerId,
    brokerName: brokerId.toUpperCase(),
    noteNumber: String(generator.recordCount),
    tradeDate: date,
    fees: trades.reduce((sum, trade) => sum + trade.fees, 0),
    withheldTax: trades.some((trade) => trade.side === 'sell') ? 40 : 0,
  });
  return [note, ...trades];
}

function generateSwingOrder(generator: GeneratorState): Partial<Trade> {
  const ticker = pickItem(generator, generator.profile.tickers);
  const heldQuantity = generator.quantities.get(ticker) ?? 0;
  const sellableQuantity = generator.profile.allowsShortSales ? Infinity : heldQuantity;
  const isSale = sellableQuantity > 0 && generator.random() < generator.profile.saleShare;
  const lotQuantity = generateQuantity(generator);
  const quantity = isSale ? Math.min(lotQuantity, sellableQuantity) : lotQuantity;
  generator.quantities.set(ticker, heldQuantity + (isSale ? -quantity : quantity));
  return generateOrder(generator, ticker, isSale ? 'sell' : 'buy', quantity);
}

function generateRoundTrip(generator: GeneratorState): Partial<Trade>[] {
  const ticker = pickItem(generator, generator.profile.tickers);
  const quantity = generateQuantity(generator);
  const sides = generator.random() < 0.5 ? (['buy', 'sell'] as const) : (['sell', 'buy'] as const);
  return sides.map((side) => generateOrder(generator, ticker, side, quantity));
}

function generateQuantity({ profile, random }: GeneratorState): number {
  return profile.lotSize * Math.ceil(random() * MAX_LOT_COUNT);
}

function generateOrder(
  generator: GeneratorState,
  ticker: string,
  side: Trade['side'],
  quantity: number,
): Partial<Trade> {
  const previousPrice = generator.prices.get(ticker) ?? 10_00 + generator.random() * 50_00;
  const change = (generator.random() * 2 - 1) * MAX_PRICE_CHANGE;
  const unitPrice = Math.min(500_00, Math.max(2_00, Math.round(previousPrice * (1 + change))));
  generator.prices.set(ticker, unitPrice);
  const amount = unitPrice * quantity;
  return { ticker, side, quantity, unitPrice, amount, fees: Math.round(amount * FEE_RATE) };
}
