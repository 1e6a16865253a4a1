import { ASSET_CLASSES, type AssetClass, type Instrument } from '../records';
import { TICKERS_BY_ASSET_CLASS, UNCLASSIFIED_TICKERS } from './assetClasses.generated';
import { isFutureTicker, isOptionTicker } from './derivatives';
import { getTickerSuffix } from './ticker';

/** Returns null when the user has to be asked. */
export type AssetClassResolver = (ticker: string) => AssetClass | null;

const STOCK_SUFFIX = /^[3-8]?$/;
const SUBSCRIPTION_RIGHT_SUFFIX = /^(1|2|9|10|1[2-5])$/;
const BDR_SUFFIX = /^3[1-59]$/;

const listedAssetClasses = new Map<string, AssetClass | null>();
for (const ticker of UNCLASSIFIED_TICKERS) listedAssetClasses.set(ticker, null);
for (const assetClass of ASSET_CLASSES) {
  for (const ticker of TICKERS_BY_ASSET_CLASS[assetClass]) {
    listedAssetClasses.set(ticker, assetClass);
  }
}

/** The user's `instruments` take precedence over the bundled table and the ticker's format. */
export function createAssetClassResolver(instruments: readonly Instrument[]): AssetClassResolver {
  const assetClasses = new Map<string, AssetClass | null>(
    instruments.map(({ id, assetClass }) => [id, assetClass]),
  );
  return (ticker) => {
    let assetClass = assetClasses.get(ticker);
    if (assetClass === undefined) {
      assetClass = getDefaultAssetClass(ticker);
      assetClasses.set(ticker, assetClass);
    }
    return assetClass;
  };
}

/** Returns the class from the bundled table or, for an unlisted `ticker`, from its format. */
export function getDefaultAssetClass(ticker: string): AssetClass | null {
  const listedAssetClass = listedAssetClasses.get(ticker);
  return listedAssetClass === undefined ? inferAssetClass(ticker) : listedAssetClass;
}

export function isListedTicker(ticker: string): boolean {
  return listedAssetClasses.has(ticker);
}

/** Returns the bundled tickers that start with `prefix`, in alphabetical order. */
export function findListedTickers(prefix: string): string[] {
  return [...listedAssetClasses.keys()].filter((ticker) => ticker.startsWith(prefix)).sort();
}

function inferAssetClass(ticker: string): AssetClass | null {
  if (isFutureTicker(ticker)) return 'future';
  if (isOptionTicker(ticker)) return 'option';
  const suffix = getTickerSuffix(ticker);
  if (suffix === null) return null;
  if (STOCK_SUFFIX.test(suffix)) return 'stock';
  if (SUBSCRIPTION_RIGHT_SUFFIX.test(suffix)) return 'subscriptionRight';
  if (BDR_SUFFIX.test(suffix)) return 'bdr';
  return null;
}

export function isDerivativeClass(assetClass: AssetClass | null): boolean {
  return assetClass === 'option' || assetClass === 'future';
}
