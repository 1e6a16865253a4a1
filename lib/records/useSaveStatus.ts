import { useState } from 'react';

import type { RecordDraft } from '@/lib/domain/records';

import { useSaveRecords } from './useSaveRecords';

export type SaveStatus = 'idle' | 'saving' | 'failed' | 'saved';

export interface TrackedSave {
  status: SaveStatus;
  /** Resolves to false, and sets `status` to `failed`, when nothing was saved. */
  saveDrafts(drafts: readonly RecordDraft[]): Promise<boolean>;
  resetStatus(): void;
}

/** `saveRecords` with the status that a form or a sheet displays. */
export function useSaveStatus(): TrackedSave {
  const { saveRecords } = useSaveRecords();
  const [status, setStatus] = useState<SaveStatus>('idle');

  async function saveDrafts(drafts: readonly RecordDraft[]): Promise<boolean> {
    setStatus('saving');
    try {
      await saveRecords(drafts);
    } catch {
      setStatus('failed');
      return false;
    }
    setStatus('saved');
    return true;
  }

  return { status, saveDrafts, resetStatus: () => setStatus('idle') };
}
