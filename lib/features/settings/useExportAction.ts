import { useTranslation } from 'react-i18next';

import { useToast } from '@/lib/components/OverlayProvider';
import { useExportData } from '@/lib/records/useExportData';

interface ExportAction {
  isExporting: boolean;
  /** `onShared` runs after the share dialog closes. A failure shows a toast instead. */
  exportData(onShared?: () => void): void;
}

export function useExportAction(): ExportAction {
  const { t } = useTranslation('settings');
  const { showToast } = useToast();
  const { mutate, isPending } = useExportData();
  return {
    isExporting: isPending,
    exportData: (onShared) =>
      mutate(undefined, {
        onSuccess: onShared,
        onError: () => showToast(t('export.failed'), 'loss'),
      }),
  };
}
