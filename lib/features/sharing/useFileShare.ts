import { useState } from 'react';

import { useServices } from '@/lib/services/ServicesContext';
import type { FileSharing } from '@/lib/services/types';

export type ShareStatus = 'idle' | 'sharing' | 'failed';

interface FileShare {
  status: ShareStatus;
  /** Resolves to false, and sets `status` to `failed`, when `writeFile` rejects. */
  shareFile(writeFile: (fileSharing: FileSharing) => Promise<void>): Promise<boolean>;
}

export function useFileShare(errorCode: string): FileShare {
  const { fileSharing, errorReporter } = useServices();
  const [status, setStatus] = useState<ShareStatus>('idle');

  return {
    status,
    async shareFile(writeFile) {
      setStatus('sharing');
      try {
        await writeFile(fileSharing);
      } catch {
        errorReporter.reportError({ area: 'sharing', code: errorCode });
        setStatus('failed');
        return false;
      }
      setStatus('idle');
      return true;
    },
  };
}
