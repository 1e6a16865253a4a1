import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SaveErrorBanner } from '@/lib/components/Banner';
import { Switch } from '@/lib/components/Switch';
import { buildTaxpayerDraft } from '@/lib/domain/tax/taxpayer';
import { DownloadGate } from '@/lib/features/shell/DownloadGate';
import { useRecords } from '@/lib/records/useRecords';
import { useSaveStatus } from '@/lib/records/useSaveStatus';

export function DayTradeSalesSwitch(): ReactElement {
  const { t } = useTranslation('tax');
  const records = useRecords();
  const { status, saveDrafts } = useSaveStatus();
  return (
    <DownloadGate>
      <Switch
        isFlush
        label={t('dayTradeSales.switchLabel')}
        hint={t('dayTradeSales.switchHint')}
        value={records.taxpayer[0]?.countsDayTradeSales ?? false}
        onChange={(countsDayTradeSales) =>
          void saveDrafts([buildTaxpayerDraft(records, { countsDayTradeSales })])
        }
      />
      {status === 'failed' && <SaveErrorBanner />}
    </DownloadGate>
  );
}
