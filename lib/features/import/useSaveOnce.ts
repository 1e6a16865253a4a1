import { useRef, useState } from 'react';

import { playHaptic } from '@/lib/components/haptics';
import type { RecordDraft } from '@/lib/domain/records';
import { useSaveRecords } from '@/lib/records/useSaveRecords';

export type SaveStatus = 'idle' | 'saving' | 'failed';

interface SingleSave {
  status: SaveStatus;
  /** Ignored while an earlier call is in progress. */
  saveDrafts(drafts: readonly RecordDraft[], onSaved: () => void): void;
  resetStatus(): void;
}

export function useSaveOnce(): SingleSave {
  const { saveRecords } = useSaveRecords();
  const [status, setStatus] = useState<SaveStatus>('idle');
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  async function saveDrafts(drafts: readonly RecordDraft[], onSaved: () => void): Promise<void> {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    setStatus('saving');
    try {
      await saveRecords(drafts);
      setStatus('idle');
      onSaved();
    } catch {
      playHaptic('error');
      setStatus('failed');
    } finally {
      isSavingRef.current = false;
    }
  }

  return {
    status,
    saveDrafts: (drafts, onSaved) => void saveDrafts(drafts, onSaved),
    resetStatus: () => setStatus('idle'),
  };
}
