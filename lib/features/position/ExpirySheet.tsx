import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { DatePicker } from '@/lib/components/fields/DatePicker';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import type { IsoDate } from '@/lib/domain/dates';
import { buildExpiryDrafts, type ExpiringSeries } from '@/lib/domain/position/expiringSeries';
import { MAX_DATE } from '@/lib/domain/recordLimits';
import { useSaveAction } from '@/lib/features/shell/useSaveAction';
import { useRecords } from '@/lib/records/useRecords';
import { useToday } from '@/lib/records/useToday';

interface ExpirySheetProps {
  series: ExpiringSeries;
  isOpen: boolean;
  onClose: () => void;
}

export function ExpirySheet({ series, isOpen, onClose }: ExpirySheetProps): ReactElement {
  const { t } = useTranslation('position');
  const { trade: trades } = useRecords();
  const today = useToday();
  const { status, saveDrafts, resetStatus } = useSaveAction();

  async function saveExpiry(expiryDate: IsoDate): Promise<void> {
    const drafts = buildExpiryDrafts(trades, series, expiryDate);
    if (await saveDrafts(drafts, t('expiry.saved'))) onClose();
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      onClosed={resetStatus}
      title={t('expiry.title', { ticker: series.ticker })}
    >
      <Text color="textSupporting">{t('expiry.message')}</Text>
      {status === 'failed' && <SaveErrorBanner />}
      <DatePicker
        value={series.expiryDate}
        today={today}
        minDate={series.lastEntryDate}
        maxDate={MAX_DATE}
        onSelect={(date) => void saveExpiry(date)}
      />
    </Sheet>
  );
}
