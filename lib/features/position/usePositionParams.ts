import { useLocalSearchParams } from 'expo-router';

import { parseTickerParam } from '@/lib/features/shell/parseTickerParam';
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
  const ticker = parseTickerParam(params.ticker);
  if (ticker === null) return null;
  if (params.portfolioId === undefined) return { ticker, portfolioId: null };
  const portfolio = portfolios.find(({ id }) => id === params.portfolioId);
  return portfolio ? { ticker, portfolioId: portfolio.id } : null;
}
