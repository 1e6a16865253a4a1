import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, type ListRowProps } from '@/lib/components/ListRow';
import { Sheet } from '@/lib/components/sheet/Sheet';
import { Text } from '@/lib/components/Text';
import { TaxpayerSheet } from '@/lib/features/darf/TaxpayerSheet';
import { PORTFOLIOS_PATH, STARTING_POINT_PATH } from '@/lib/features/shell/routes';
import { DayTradeSalesSwitch } from '@/lib/features/tax/DayTradeSalesSwitch';
import { useRecords } from '@/lib/records/useRecords';
import { useRecordsStatus } from '@/lib/records/useRecordsStatus';

import { SettingsGroup } from './SettingsGroup';
import { useExportAction } from './useExportAction';

/** Saving the taxpayer record before it is downloaded would overwrite the server's version. */
function TaxpayerRow({ subtitle, ...rowProps }: ListRowProps): ReactElement {
  const { t } = useTranslation('settings');
  const { status, isIncomplete } = useRecordsStatus();
  const isDownloaded = status === 'ready' && !isIncomplete;
  return (
    <ListRow
      {...rowProps}
      subtitle={isDownloaded ? subtitle : t('requiresSync')}
      isDisabled={!isDownloaded}
    />
  );
}

export function DataSection(): ReactElement {
  const { t } = useTranslation('settings');
  const [taxpayer] = useRecords().taxpayer;
  const { status, isIncomplete } = useRecordsStatus();
  const { isExporting, exportData } = useExportAction();
  const [openSheet, setOpenSheet] = useState<'taxpayer' | 'dayTradeSales' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <>
      <SettingsGroup title={t('data.title')}>
        <ListRow
          icon="briefcase"
          title={t('data.portfolios')}
          onPress={() => router.push(PORTFOLIOS_PATH)}
        />
        <TaxpayerRow
          icon="flag"
          title={t('data.startingPoint')}
          subtitle={t('data.startingPointHint')}
          onPress={() => router.push(STARTING_POINT_PATH)}
        />
        <TaxpayerRow
          icon="file-text"
          title={t('data.taxpayer')}
          subtitle={taxpayer?.name ?? t('data.taxpayerHint')}
          onPress={() => setOpenSheet('taxpayer')}
        />
        <TaxpayerRow
          icon="shield"
          title={t('data.dayTradeSales')}
          subtitle={t(
            taxpayer?.countsDayTradeSales ? 'data.dayTradeSalesOn' : 'data.dayTradeSalesOff',
          )}
          onPress={() => setOpenSheet('dayTradeSales')}
        />
        <ListRow
          icon="download"
          title={t('export.label')}
          subtitle={isIncomplete ? t('export.incomplete') : undefined}
          trailing={null}
          isDisabled={status !== 'ready' || isExporting}
          onPress={exportData}
        />
      </SettingsGroup>
      <TaxpayerSheet isOpen={openSheet === 'taxpayer'} onClose={closeSheet} />
      <Sheet
        isOpen={openSheet === 'dayTradeSales'}
        onClose={closeSheet}
        title={t('data.dayTradeSales')}
      >
        <Text color="textSupporting">{t('data.dayTradeSalesMessage')}</Text>
        <DayTradeSalesSwitch />
      </Sheet>
    </>
  );
}
