import { playHaptic } from '@/lib/components/haptics';
import { useToast } from '@/lib/components/OverlayProvider';
import type { RecordDraft } from '@/lib/domain/records';
import { useSaveStatus, type SaveStatus } from '@/lib/records/useSaveStatus';

export interface FormSave {
  status: SaveStatus;
  saveDraft(draft: RecordDraft, successMessage: string): Promise<void>;
}

export function useFormSave(): FormSave {
  const { status, saveDrafts } = useSaveStatus();
  const { showToast } = useToast();

  async function saveDraft(draft: RecordDraft, successMessage: string): Promise<void> {
    const isSaved = await saveDrafts([draft]);
    playHaptic(isSaved ? 'success' : 'error');
    if (isSaved) showToast(successMessage);
  }

  return { status, saveDraft };
}
