import { compareStrings } from '../ordering';
import { TICKER_PATTERN } from '../recordLimits';

const ROOT_LENGTH = 4;

/** An `F` after the class number, or after the `B` of an over-the-counter ticker. */
const ODD_LOT_PATTERN = /^([A-Z0-9]{4}\d{1,2}B?)F$/;

/** Returns `text` in upper case, without whitespace and without the odd-lot `F`. */
export function normalizeTicker(text: string): string {
  return text.replace(/\s/g, '').toUpperCase().replace(ODD_LOT_PATTERN, '$1');
}

/** Checks the format of a normalized `ticker`, not whether it is listed. */
export function isValidTicker(ticker: string): boolean {
  return TICKER_PATTERN.test(ticker);
}

/** Returns the issuer's code: `PETR` for both `PETR4` and `PETRA300`. */
export function getTickerRoot(ticker: string): string {
  return ticker.slice(0, ROOT_LENGTH);
}

/** Returns a spot ticker's class number (`11` for `ANCR11B`), `''` for none, or null for another format. */
export function getTickerSuffix(ticker: string): string | null {
  return /^[A-Z]*(\d*)B?$/.exec(ticker.slice(ROOT_LENGTH))?.[1] ?? null;
}

export function compareTickers(first: { ticker: string }, second: { ticker: string }): number {
  return compareStrings(first.ticker, second.ticker);
}
