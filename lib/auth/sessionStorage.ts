import type { Session } from '@/lib/api/types';
import type { TokenStorage } from '@/lib/services/types';

/**
 * Stores the token and its user as one value. Stored apart, a crash between the two writes could
 * upload one user's records with another's token.
 */
export function saveSession(tokenStorage: TokenStorage, session: Session): Promise<void> {
  return tokenStorage.setToken(JSON.stringify(session));
}

export async function loadSession(tokenStorage: TokenStorage): Promise<Session | null> {
  const json = await tokenStorage.getToken();
  return json === null ? null : JSON.parse(json);
}
