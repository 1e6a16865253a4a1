import { useState } from 'react';

import { playHaptic } from '@/lib/components/haptics';
import { useToast } from '@/lib/components/OverlayProvider';
import type { RecordDraft } from '@/lib/domain/records';
import { useSaveRecords } from '@/lib/records/useSaveRecords';

interface TaxSave {
  save: (drafts: RecordDraft[], successMessage: string) => Promise<void>;
  isSaving: boolean;
  hasFailed: boolean;
}

/** Saves a sheet's records. `onSaved` runs only after a save that succeeded. */
export function useTaxSave(onSaved: () => void): TaxSave {
  const { saveRecords } = useSaveRecords();
  const { showToast } = useToast();
  const [status, setStatus] = useState<'idle' | 'saving' | 'failed'>('idle');

  async function save(drafts: RecordDraft[], successMessage: string): Promise<void> {
    setStatus('saving');
    try {
      await saveRecords(drafts);
    } catch {
      setStatus('failed');
      playHaptic('error');
      return;
    }
    setStatus('idle');
    playHaptic('success');
    showToast(successMessage);
    onSaved();
  }

  return { save, isSaving: status === 'saving', hasFailed: status === 'failed' };
}
