import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionManager } from '@/lib/auth/SessionManagerContext';
import { getToday } from '@/lib/domain/dates';
import { serializeExport } from '@/lib/domain/export/exportFile';
import { useServices } from '@/lib/services/ServicesContext';

/** Shares the local records, pending ones included, as JSON. It makes no request. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { clock, errorReporter, fileSharing } = useServices();
  const sessionManager = useSessionManager();

  return useMutation({
    async mutationFn() {
      const now = clock.now();
      const { records } = sessionManager.getUserData().store.getSnapshot();
      await fileSharing.shareJson(`darfeito-${getToday(now)}.json`, serializeExport(records, now));
    },
    onError: () => errorReporter.reportError({ area: 'sharing', code: 'exportFailed' }),
  });
}
