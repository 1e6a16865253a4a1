import type { SessionState } from '@/lib/store/sessionSlice';
import { useAppSelector } from '@/lib/store/useAppSelector';

export function useSession(): Pick<SessionState, 'status' | 'user' | 'expiredEmail'> {
  return useAppSelector((state) => state.session);
}
