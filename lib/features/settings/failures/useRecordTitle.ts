import { useTranslation } from 'react-i18next';

import { useFormat } from '@/lib/components/useFormat';
import type { SyncRecord } from '@/lib/domain/records';
import { usePortfolioName } from '@/lib/features/shell/usePortfolioName';
import { formatDate } from '@/lib/i18n/formatDate';
import { formatQuantity } from '@/lib/i18n/formatNumber';
import { joinFacts } from '@/lib/i18n/joinFacts';

/** Returns a function that names any record in the user's words. */
export function useRecordTitle(): (record: SyncRecord) => string {
  const { t } = useTranslation(['settings', 'common']);
  const { formatMonthYear } = useFormat();
  const getPortfolioName = usePortfolioName();

  function listFacts(record: SyncRecord): string[] {
    switch (record.recordType) {
      case 'trade': {
        const holding = `${formatQuantity(record.quantity)} ${record.ticker}`;
        return [t(`common:sides.${record.side}`), holding, formatDate(record.date)];
      }
      case 'corporateAction':
        return [
          t(`common:actionTypes.${record.actionType}`),
          record.ticker,
          formatDate(record.date),
        ];
      case 'income':
        return [
          t(`common:incomeTypes.${record.incomeType}`),
          record.ticker,
          formatDate(record.date),
        ];
      case 'note':
        return [t('recordTypes.note'), record.brokerName, formatDate(record.tradeDate)];
      case 'portfolio':
        return [t('recordTypes.portfolio'), getPortfolioName(record)];
      case 'watch':
        return [t('recordTypes.watch'), record.ticker];
      case 'instrument':
        return [t('recordTypes.instrument'), record.id];
      case 'taxMonth':
        return [t('recordTypes.taxMonth'), formatMonthYear(record.id)];
      case 'payment':
      case 'darf':
        return [t(`recordTypes.${record.recordType}`), formatMonthYear(record.taxMonthId)];
      case 'taxpayer':
        return [t('recordTypes.taxpayer')];
    }
  }

  return (record) => {
    const title = joinFacts(...listFacts(record));
    return record.deleted ? t('failures.deletionOf', { title }) : title;
  };
}
