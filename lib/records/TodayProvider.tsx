import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';

import { addDays, getSaoPauloInstant, getToday } from '@/lib/domain/dates';
import { useServices } from '@/lib/services/ServicesContext';

import { useForegroundEffect } from './useForegroundEffect';
import { TodayContext } from './useToday';

/** A timer can fire slightly early, which would leave the date unchanged. */
const MIDNIGHT_MARGIN_MS = 1000;

export function TodayProvider({ children }: { children: ReactNode }): ReactElement {
  const { clock } = useServices();
  const [today, setToday] = useState(() => getToday(clock.now()));
  const refreshToday = useCallback(() => setToday(getToday(clock.now())), [clock]);

  // Timers do not run while the app is suspended.
  useForegroundEffect(refreshToday);

  useEffect(() => {
    const midnight = getSaoPauloInstant(addDays(today, 1), 0);
    const delayMs = midnight.getTime() - clock.now().getTime() + MIDNIGHT_MARGIN_MS;
    const timeoutId = setTimeout(refreshToday, delayMs);
    return () => clearTimeout(timeoutId);
  }, [clock, today, refreshToday]);

  return <TodayContext value={today}>{children}</TodayContext>;
}
