import type { Timestamp } from '../dates';
import type { Centavos } from '../money';
import { getWatchId } from '../recordIds';
import type { AssetClass, Instrument, RecordDraft } from '../records';

/** Keeps the other answers that `instruments` already holds about `ticker`. */
export function buildAssetClassDraft(
  instruments: readonly Instrument[],
  ticker: string,
  assetClass: AssetClass,
): RecordDraft<'instrument'> {
  const storedInstrument = instruments.find(({ id }) => id === ticker);
  return {
    recordType: 'instrument',
    id: ticker,
    deleted: false,
    tradingNames: [],
    companyName: null,
    cnpj: null,
    ...storedInstrument,
    assetClass,
  };
}

/** A null `lastPrice` clears the price and keeps the ticker watched. */
export function buildLastPriceDraft(
  portfolioId: string,
  ticker: string,
  lastPrice: Centavos | null,
  pricedAt: Timestamp | null,
): RecordDraft<'watch'> {
  return {
    recordType: 'watch',
    id: getWatchId(portfolioId, ticker),
    deleted: false,
    portfolioId,
    ticker,
    lastPrice,
    lastPriceAt: lastPrice === null ? null : pricedAt,
  };
}
