import type { IsoDate, MonthId } from '../dates';
import type { Centavos } from '../money';
import type { AssetClass, CorporateAction, LossPool, Trade } from '../records';

export type TradeKind = 'swing' | 'dayTrade';
export type Market = 'spot' | 'options' | 'futures';

/** Centavos with up to two decimals, which is reais with up to four: 1100.5 is R$ 11.005. */
export type AveragePrice = number;

export interface Holding {
  ticker: string;
  /** Null when unknown. Such a ticker is taxed at the swing and day-trade rates, never exempt. */
  assetClass: AssetClass | null;
  /** Negative for a short position. */
  quantity: number;
  /** Remaining cost, fees included. For a short position, its net proceeds as a negative amount. */
  investedAmount: Centavos;
  /** 0 when `quantity` is 0. A future's is on the scale of its quoted price. */
  averagePrice: AveragePrice;
}

export interface Position extends Holding {
  /** Sum of the ticker's closed trades of both kinds. */
  realizedResult: Centavos;
  /** Of an open option, right or future. */
  expiryDate: IsoDate | null;
  /** Cost set aside with a share fraction that awaits its auction; null when there is none. */
  fractionCost: Centavos | null;
}

/** The `Holding` fields are the running figures after the entry. */
interface EntryBase<Type extends string> extends Holding {
  entryType: Type;
  date: IsoDate;
  /** Realised result of both kinds; null when the entry closes nothing. */
  result: Centavos | null;
}

export interface TradeEntry extends EntryBase<'trade'> {
  trade: Trade;
  /** Quantity matched as a day trade, on the opening and on the closing trade. */
  dayTradeQuantity: number;
  /** Gross value of `dayTradeQuantity`. */
  dayTradeAmount: Centavos;
  /** Null except on the later trade of a match. */
  dayTradeResult: Centavos | null;
  /** Null when the trade closes no overnight position. */
  swingResult: Centavos | null;
}

export type ActionRefusal =
  | 'noPosition'
  | 'noFraction'
  | 'invalidRatio'
  | 'invalidAmount'
  | 'invalidCostPercent'
  | 'invalidTargetTicker'
  | 'oppositeTargetPosition';

/** A conversion or spin-off has one entry for its ticker and one for its `targetTicker`. */
export interface ActionEntry extends EntryBase<'corporateAction'> {
  action: CorporateAction;
  /** Why the action changed nothing; null when it applied. */
  refusal: ActionRefusal | null;
  /** Attributed cost of bonus shares. */
  exemptIncome: Centavos;
  /** Cost of the ticker's share fraction that awaits its auction; null when there is none. */
  fractionCost: Centavos | null;
}

/** The option's or right's side of an exercise. `trade` is the trade in the underlying asset. */
export interface ExerciseEntry extends EntryBase<'exercise'> {
  trade: Trade;
  closedQuantity: number;
}

export interface ExpiryEntry extends EntryBase<'expiry'> {
  closedQuantity: number;
}

export type LedgerEntry = TradeEntry | ActionEntry | ExerciseEntry | ExpiryEntry;

/** The part of a short position that was sold in one month. */
export interface ShortLot {
  /** The month whose stock sales decide the exemption. Null is never exempt. */
  readonly saleMonthId: MonthId | null;
  /** As of the position's last increase. A buy-back shrinks all lots alike, so it can be fractional. */
  readonly quantity: number;
}

export interface ClosedTrade {
  ticker: string;
  assetClass: AssetClass | null;
  date: IsoDate;
  kind: TradeKind;
  /** Positive, except 0 for the auction of a share fraction. */
  quantity: number;
  result: Centavos;
  /** Null for the asset classes that need no DARF. */
  pool: LossPool | null;
  market: Market;
  /** The closing trade; null for an expiry or a fraction auction. */
  trade: Trade | null;
  /** Null unless this is the buy-back of a short position. */
  shortLots: readonly ShortLot[] | null;
}

interface WarningBase<Code extends string> {
  code: Code;
  ticker: string;
  date: IsoDate;
  /** Id of the trade, or of the corporate action for `actionRefused`. */
  recordId: string;
}

/** One for each spot ticker and month in which a short position is opened, raised or bought back. */
export interface ShortPositionWarning extends WarningBase<'shortPosition'> {
  /** The largest short quantity of the month, as a positive number. */
  quantity: number;
  /** The day on which the position became short: an opening balance must not be later. */
  shortSince: IsoDate;
}

export interface ActionRefusedWarning extends WarningBase<'actionRefused'> {
  refusal: ActionRefusal;
}

export type LedgerWarning =
  | ShortPositionWarning
  | ActionRefusedWarning
  | WarningBase<'exerciseWithoutPosition'>
  | WarningBase<'futurePastExpiry'>
  | WarningBase<'saleBeforeRates'>
  | WarningBase<'unknownAssetClass'>;

export interface Ledger {
  /** In the order of application, so by date. */
  entries: readonly LedgerEntry[];
  /** By date. */
  closedTrades: readonly ClosedTrade[];
  /** By ticker, closed positions included. */
  positions: readonly Position[];
  /** By date. */
  warnings: readonly LedgerWarning[];
  /** Corporate actions whose ex-date is still to come. They change no figure yet. */
  scheduledActions: readonly CorporateAction[];
}
