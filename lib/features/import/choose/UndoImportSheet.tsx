import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, SaveErrorBanner } from '@/lib/components/Banner';
import { Card } from '@/lib/components/Card';
import { ConfirmSheet } from '@/lib/components/sheet/ConfirmSheet';
import { Text } from '@/lib/components/Text';
import { useFormat } from '@/lib/components/useFormat';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { formatDateRange } from '@/lib/i18n/formatDate';
import { buildUndoDrafts, hasLaterImport, type ImportEntry } from '@/lib/import/history';
import { useRecords } from '@/lib/records/useRecords';

import { describeEntry } from './describeEntry';

interface UndoImportSheetProps {
  /** The sheet is closed while this is `null`. */
  entry: ImportEntry | null;
  onClose: () => void;
}

export function UndoImportSheet({ entry, onClose }: UndoImportSheetProps): ReactElement {
  const { t } = useTranslation('import');
  const { formatMonthYear } = useFormat();
  const records = useRecords();
  const { status, saveDrafts, resetStatus } = useSaveAction();

  async function undoImport(): Promise<void> {
    if (!entry) return;
    const drafts = buildUndoDrafts(records, entry.importId);
    if (await saveDrafts(drafts, t('history.undone'))) onClose();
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
      onConfirm={() => void undoImport()}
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
