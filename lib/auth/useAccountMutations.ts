import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { toApiError, type ApiError } from '@/lib/api/apiError';
import type { Credentials, ResetConfirmation } from '@/lib/api/types';
import { useServices } from '@/lib/services/ServicesContext';

import { resetPassword } from './resetPassword';
import { useSessionManager } from './SessionManagerContext';

export type AccountMutation<Variables = void> = UseMutationResult<void, ApiError, Variables>;

function useAccountMutation<Variables = void>(
  mutate: (variables: Variables) => Promise<void>,
): AccountMutation<Variables> {
  return useMutation({
    async mutationFn(variables: Variables) {
      try {
        await mutate(variables);
      } catch (error) {
        throw toApiError(error);
      }
    },
  });
}

export function useSignIn(): AccountMutation<Credentials> {
  const { api } = useServices();
  const sessionManager = useSessionManager();
  return useAccountMutation(async (credentials) =>
    sessionManager.startSession(await api.login(credentials)),
  );
}

export function useRegister(): AccountMutation<Credentials> {
  const { api } = useServices();
  const sessionManager = useSessionManager();
  return useAccountMutation(async (credentials) =>
    sessionManager.startSession(await api.register(credentials)),
  );
}

/** Takes the e-mail address. */
export function useRequestReset(): AccountMutation<string> {
  const { api } = useServices();
  return useAccountMutation((email) => api.requestReset(email));
}

/** Sets the new password and signs in with it. */
export function useConfirmReset(): AccountMutation<ResetConfirmation> {
  const { api } = useServices();
  const sessionManager = useSessionManager();
  return useAccountMutation(async (confirmation) =>
    sessionManager.startSession(await resetPassword(api, confirmation)),
  );
}

export function useSignOut(): AccountMutation {
  const sessionManager = useSessionManager();
  return useAccountMutation(() => sessionManager.signOut());
}

export function useDeleteAllData(): AccountMutation {
  const sessionManager = useSessionManager();
  return useAccountMutation(() => sessionManager.deleteAllData());
}

export function useDeleteAccount(): AccountMutation {
  const sessionManager = useSessionManager();
  return useAccountMutation(() => sessionManager.deleteAccount());
}
