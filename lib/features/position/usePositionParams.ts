import { useLocalSearchParams } from 'expo-router';

import { isValidTicker, normalizeTicker } from '@/lib/domain/instruments/ticker';
import { useRecords } from '@/lib/records/useRecords';

export interface PositionParams {
  ticker: string;
  /** Null selects every portfolio. */
  portfolioId: string | null;
}

/** Returns null when the route's `ticker` is malformed or its `portfolioId` names no portfolio. */
export function usePositionParams(): PositionParams | null {
  const params = useLocalSearchParams();
  const { portfolio: portfolios } = useRecords();
  const ticker = typeof params.ticker === 'string' ? normalizeTicker(params.ticker) : '';
  if (!isValidTicker(ticker)) return null;
  if (params.portfolioId === undefined) return { ticker, portfolioId: null };
  const portfolio = portfolios.find(({ id }) => id === params.portfolioId);
  return portfolio ? { ticker, portfolioId: portfolio.id } : null;
}
