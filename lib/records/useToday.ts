import { createContext, useContext } from 'react';

import type { IsoDate } from '@/lib/domain/dates';

export const TodayContext = createContext<IsoDate | null>(null);

/** The date in São Paulo. It changes at midnight and on returning to the foreground. */
export function useToday(): IsoDate {
  const today = useContext(TodayContext);
  if (today === null) throw new Error('useToday was called outside DataProvider');
  return today;
}
