import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

import { useForegroundEffect } from '@/lib/records/useForegroundEffect';
import { useServices } from '@/lib/services/ServicesContext';
import type { NotificationPermission } from '@/lib/services/types';

interface PermissionState {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  /** Shows the system prompt. Resolves to whether notifications are allowed. */
  requestPermission(): Promise<boolean>;
}

const PermissionContext = createContext<PermissionState | null>(null);

export function NotificationPermissionProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { notifications, errorReporter } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);

  const reportFailure = useCallback(
    () => errorReporter.reportError({ area: 'notifications', code: 'permissionFailed' }),
    [errorReporter],
  );
  const readPermission = useCallback(() => {
    notifications.getPermission().then(setPermission, reportFailure);
  }, [notifications, reportFailure]);

  useEffect(readPermission, [readPermission]);
  // The user can change the permission in the system settings at any time.
  useForegroundEffect(readPermission);

  const state = useMemo<PermissionState>(
    () => ({
      permission,
      async requestPermission() {
        const answer = await notifications.requestPermission().catch(reportFailure);
        if (answer) setPermission(answer);
        return answer === 'granted';
      },
    }),
    [permission, notifications, reportFailure],
  );

  return <PermissionContext value={state}>{children}</PermissionContext>;
}

export function useNotificationPermission(): PermissionState {
  const state = useContext(PermissionContext);
  if (!state) throw new Error('useNotificationPermission requires NotificationPermissionProvider');
  return state;
}
