import { useRef } from 'react';

import { playHaptic } from '@/lib/components/haptics';
import { useToast } from '@/lib/components/OverlayProvider';
import type { RecordDraft } from '@/lib/domain/records';
import { useSaveStatus, type TrackedSave } from '@/lib/records/useSaveStatus';

export interface SaveAction extends Omit<TrackedSave, 'saveDrafts'> {
  /** Resolves to false when the save fails, or when an earlier call is still in progress. */
  saveDrafts(drafts: readonly RecordDraft[], successMessage?: string): Promise<boolean>;
}

/** A save that a button starts: a toast on success, a haptic on failure, and no double submit. */
export function useSaveAction(): SaveAction {
  const trackedSave = useSaveStatus();
  const { showToast } = useToast();
  // A second tap can arrive before the render that disables the button.
  const isSavingRef = useRef(false);

  return {
    ...trackedSave,
    async saveDrafts(drafts, successMessage) {
      if (isSavingRef.current) return false;
      isSavingRef.current = true;
      const isSaved = await trackedSave.saveDrafts(drafts);
      isSavingRef.current = false;
      if (!isSaved) playHaptic('error');
      else if (successMessage) showToast(successMessage);
      return isSaved;
    },
  };
}
