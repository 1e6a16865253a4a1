import { useMemo } from 'react';

import { useSessionManager } from '@/lib/auth/SessionManagerContext';
import { InvalidRecordError } from '@/lib/domain/recordSchema';
import type { RecordDraft } from '@/lib/domain/records';
import { useServices } from '@/lib/services/ServicesContext';

/** Each call is one transaction. When it rejects, nothing was saved. */
export interface RecordWriter {
  saveRecords(drafts: readonly RecordDraft[]): Promise<void>;
}

export function useSaveRecords(): RecordWriter {
  const { errorReporter } = useServices();
  const sessionManager = useSessionManager();

  return useMemo(() => {
    async function saveRecords(drafts: readonly RecordDraft[]): Promise<void> {
      try {
        await sessionManager.getUserData().syncEngine.saveRecords(drafts);
      } catch (error) {
        const code = error instanceof InvalidRecordError ? 'invalidRecord' : 'saveFailed';
        errorReporter.reportError({ area: 'database', code });
        throw error;
      }
    }
    return { saveRecords };
  }, [errorReporter, sessionManager]);
}
