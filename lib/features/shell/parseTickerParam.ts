import { isValidTicker, normalizeTicker } from '@/lib/domain/instruments/ticker';

/** Returns null unless the route parameter `param` is one valid ticker. */
export function parseTickerParam(param: string | string[] | undefined): string | null {
  const ticker = typeof param === 'string' ? normalizeTicker(param) : '';
  return isValidTicker(ticker) ? ticker : null;
}
