import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { Card } from '@/lib/components/Card';
import { useToast } from '@/lib/components/OverlayProvider';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { buildUndoDrafts, hasLaterImport, type ImportEntry } from '@/lib/import/history';
import { useRecords } from '@/lib/records/useRecords';

import { formatDateRange } from '../factText';
import { useSaveOnce } from '../useSaveOnce';
import { describeEntry } from './describeEntry';

interface UndoImportSheetProps {
  /** The sheet is closed while this is `null`. */
  entry: ImportEntry | null;
  onClose: () => void;
}

export function UndoImportSheet({ entry, onClose }: UndoImportSheetProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatMonthYear } = useFormat();
  const { showToast } = useToast();
  const records = useRecords();
  const { status, saveDrafts, resetStatus } = useSaveOnce();

  function undoImport(): void {
    if (!entry) return;
    saveDrafts(buildUndoDrafts(records, entry.importId), () => {
      onClose();
      showToast(t('history.undone'));
    });
  }

  return (
    <ConfirmSheet
      isOpen={entry !== null}
      onClose={() => {
        resetStatus();
        onClose();
      }}
      title={t('history.undoTitle')}
      message={entry ? t('history.undoMessage', { month: formatMonthYear(entry.firstDate) }) : ''}
      confirmLabel={t('history.undo')}
      isLoading={status === 'saving'}
      onConfirm={undoImport}
    >
      {entry && (
        <Card variant="filled">
          <Text variant="bodyStrong">{describeEntry(entry, t)}</Text>
          <Text variant="caption" color="textSupporting">
            {formatDateRange(entry.firstDate, entry.lastDate)}
          </Text>
        </Card>
      )}
      {entry && hasLaterImport(records, entry) && (
        <Banner
          tone="due"
          title={t('history.overlapTitle')}
          message={t('history.overlapMessage')}
        />
      )}
      {status === 'failed' && <SaveErrorBanner />}
    </ConfirmSheet>
  );
}
