import type { IsoDate, MonthId, Timestamp } from './dates';
import type { Centavos } from './money';

export const ASSET_CLASSES = [
  'stock',
  'unit',
  'etf',
  'bdr',
  'subscriptionRight',
  'option',
  'future',
  'otherFund',
  'fii',
  'fiagro',
  'fixedIncomeEtf',
  'infrastructureFund',
] as const;
export const TRADE_SOURCES = ['pdf', 'b3sheet', 'manual'] as const;
export const TRADE_TYPES = ['regular', 'openingBalance', 'exercise'] as const;
export const SIDES = ['buy', 'sell'] as const;
export const ACTION_TYPES = [
  'split',
  'bonus',
  'conversion',
  'spinOff',
  'capitalReturn',
  'fractionSale',
] as const;
export const INCOME_TYPES = ['dividend', 'interestOnEquity', 'fundIncome'] as const;
export const LOSS_POOLS = ['swing', 'dayTrade', 'realEstateFund'] as const;

export type AssetClass = (typeof ASSET_CLASSES)[number];
export type TradeSource = (typeof TRADE_SOURCES)[number];
export type TradeType = (typeof TRADE_TYPES)[number];
export type Side = (typeof SIDES)[number];
export type ActionType = (typeof ACTION_TYPES)[number];
export type IncomeType = (typeof INCOME_TYPES)[number];
export type LossPool = (typeof LOSS_POOLS)[number];

/** A non-negative decimal with a dot separator, exactly as the company announced it: `"18.3412"`. */
export type DecimalString = string;

export const DEFAULT_PORTFOLIO_ID = '00000000-0000-4000-8000-000000000001';
export const TAXPAYER_ID = 'taxpayer';

interface RecordBase<Type extends string> {
  recordType: Type;
  id: string;
  updatedAt: Timestamp;
  deleted: boolean;
}

export interface Portfolio extends RecordBase<'portfolio'> {
  name: string;
  isDefault: boolean;
  createdAt: Timestamp;
}

export interface Watch extends RecordBase<'watch'> {
  portfolioId: string;
  ticker: string;
  lastPrice: Centavos | null;
  lastPriceAt: Timestamp | null;
}

export interface Note extends RecordBase<'note'> {
  brokerId: string;
  brokerName: string;
  noteNumber: string | null;
  tradeDate: IsoDate;
  settlementDate: IsoDate | null;
  fees: Centavos;
  withheldTax: Centavos;
  dayTradeWithheldTax: Centavos;
  importId: string;
  importedAt: Timestamp;
}

export interface Trade extends RecordBase<'trade'> {
  portfolioId: string;
  source: TradeSource;
  noteId: string | null;
  importId: string | null;
  /** A manual trade is left out of every figure while this note exists. */
  replacedByNoteId: string | null;
  brokerId: string | null;
  date: IsoDate;
  /** Order within the day and broker. */
  sequence: number;
  ticker: string;
  tradeType: TradeType;
  side: Side;
  quantity: number;
  /** For display and duplicate checks. A future's is its quoted price times 100. */
  unitPrice: Centavos;
  /** Gross value, which is what the ledger uses. A future's includes its point value. */
  amount: Centavos;
  fees: Centavos;
  expiryDate: IsoDate | null;
  /** The option or right that an `exercise` trade closes. */
  exercisedTicker: string | null;
  isMarkedDayTrade: boolean;
}

/** The withheld tax that the user confirmed for the month `id`. */
export interface TaxMonthRecord extends RecordBase<'taxMonth'> {
  withheldTax: Centavos | null;
  dayTradeWithheldTax: Centavos | null;
}

export interface Payment extends RecordBase<'payment'> {
  taxMonthId: MonthId;
  paidAt: IsoDate;
  principal: Centavos;
  fine: Centavos;
  interest: Centavos;
}

export interface Darf extends RecordBase<'darf'> {
  taxMonthId: MonthId;
  code: string;
  period: IsoDate;
  dueDate: IsoDate;
  principal: Centavos;
  fine: Centavos;
  interest: Centavos;
  total: Centavos;
  createdAt: Timestamp;
}

export interface Taxpayer extends RecordBase<'taxpayer'> {
  name: string | null;
  /** 11 digits with no punctuation. */
  cpf: string | null;
  phone: string | null;
  countsDayTradeSales: boolean;
  openingLosses: Record<LossPool, Centavos>;
}

/** The user's answers about the ticker `id`. They override the bundled instrument table. */
export interface Instrument extends RecordBase<'instrument'> {
  assetClass: AssetClass;
  tradingNames: string[];
  companyName: string | null;
  /** 14 characters with no punctuation. */
  cnpj: string | null;
}

export interface CorporateAction extends RecordBase<'corporateAction'> {
  /** The ex-date. */
  date: IsoDate;
  ticker: string;
  actionType: ActionType;
  /** `ratioFrom` and `ratioTo` are integers: 1 to 1.5 is stored as 2 to 3. */
  ratioFrom: number | null;
  ratioTo: number | null;
  targetTicker: string | null;
  /** Reais per share. */
  unitAmount: DecimalString | null;
  costPercent: DecimalString | null;
  amount: Centavos | null;
  importId: string | null;
}

export interface Income extends RecordBase<'income'> {
  date: IsoDate;
  ticker: string;
  incomeType: IncomeType;
  /** Net of any tax withheld at source. */
  amount: Centavos;
  brokerId: string | null;
  importId: string | null;
}

export type SyncRecord =
  | Portfolio
  | Watch
  | Note
  | Trade
  | TaxMonthRecord
  | Payment
  | Darf
  | Taxpayer
  | Instrument
  | CorporateAction
  | Income;

export type RecordType = SyncRecord['recordType'];
export type RecordOfType<Type extends RecordType> = Extract<SyncRecord, { recordType: Type }>;

/** A record to save. The repository assigns `updatedAt`; `deleted: true` writes a tombstone. */
export type RecordDraft<Type extends RecordType = RecordType> = Type extends RecordType
  ? Omit<RecordOfType<Type>, 'updatedAt'>
  : never;

/** One user's live records by type. `trade` is sorted by date, `brokerId`, `sequence` and `id`. */
export type RecordSet = { readonly [Type in RecordType]: readonly RecordOfType<Type>[] };
