import { isValidTicker, normalizeTicker } from '@/lib/domain/instruments/ticker';

import type { Cell } from './grid';

export function parseTicker(cell: Cell): string | undefined {
  if (typeof cell !== 'string') {
    return undefined;
  }
  const ticker = normalizeTicker(cell.normalize('NFKC'));
  return isValidTicker(ticker) ? ticker : undefined;
}

/** Movimentação writes a product as `TICKER - NAME`. */
export function parseProductTicker(cell: Cell): string | undefined {
  const [code = ''] = String(cell ?? '').split(/[\s\-–—\uFFFD]/, 1);
  const ticker = parseTicker(code);
  return ticker !== undefined && /\d/.test(ticker) ? ticker : undefined;
}
