import { playHaptic } from '@/lib/components/haptics';
import { useToast } from '@/lib/components/OverlayProvider';
import type { RecordDraft } from '@/lib/domain/records';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

interface TaxSave {
  save: (drafts: RecordDraft[], successMessage: string) => Promise<void>;
  isSaving: boolean;
  hasFailed: boolean;
}

/** Saves a sheet's records and announces it. `onSaved` runs only after a save that succeeded. */
export function useTaxSave(onSaved: () => void): TaxSave {
  const { status, saveDrafts } = useSaveStatus();
  const { showToast } = useToast();

  async function save(drafts: RecordDraft[], successMessage: string): Promise<void> {
    const isSaved = await saveDrafts(drafts);
    playHaptic(isSaved ? 'success' : 'error');
    if (!isSaved) return;
    showToast(successMessage);
    onSaved();
  }

  return { save, isSaving: status === 'saving', hasFailed: status === 'failed' };
}
