import { createContext, useContext } from 'react';

import type { SessionManager } from './sessionManager';

export const SessionManagerContext = createContext<SessionManager | null>(null);

export function useSessionManager(): SessionManager {
  const sessionManager = useContext(SessionManagerContext);
  if (!sessionManager) throw new Error('useSessionManager was called outside DataProvider');
  return sessionManager;
}
