import { toApiError } from '@/lib/api/apiError';
import type { Api, ResetConfirmation, Session } from '@/lib/api/types';

/**
 * Sets the new password and logs in with it. Safe to repeat after a lost response: the code is then
 * invalid, but the password already works.
 */
export async function resetPassword(
  api: Api,
  { email, code, password }: ResetConfirmation,
): Promise<Session> {
  const credentials = { email, password };
  try {
    await api.confirmReset({ email, code, password });
  } catch (resetError) {
    if (toApiError(resetError).code !== 'invalidCode') throw resetError;
    return api.login(credentials).catch((loginError: unknown) => {
      throw toApiError(loginError).code === 'network' ? loginError : resetError;
    });
  }
  return api.login(credentials);
}
