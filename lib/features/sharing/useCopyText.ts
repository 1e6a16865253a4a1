import { setStringAsync } from 'expo-clipboard';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';

/** Returns a function that copies `text` and then shows `confirmation`. */
export function useCopyText(): (text: string, confirmation: string) => Promise<void> {
  const { t } = useTranslation();
  const { showToast } = useToast();
  return useCallback(
    async (text, confirmation) => {
      const isCopied = await setStringAsync(text).catch(() => false);
      if (isCopied) showToast(confirmation);
      else showToast(t('states.copyError'), 'loss');
    },
    [showToast, t],
  );
}
